{% extends "core/document.html" %}
{% load money %}

{% block content %}
  {% with transaction=withdrawal.transaction %}
    <div class="secondary">Reference {{ withdrawal.reference }}</div>
    <div class="panel">
      <div class="secondary">{{ transaction.get_status_display }}</div>
      <div class="figure">{{ withdrawal.target_amount_minor|money:withdrawal.target_currency }}</div>
      {{ status_text }}.{% if transaction.failure_reason %} {{ transaction.failure_reason }}.{% endif %}
    </div>

    <table class="facts">
      <tr><th>From</th><td>{{ worker_name }}<div class="secondary">Fernpay balance</div></td></tr>
      <tr>
        <th>To</th>
        <td>
          {% firstof withdrawal.destination_details.holder_name transaction.counterparty %}
          <div class="secondary">{% if withdrawal.destination_details.holder_name %}{{ transaction.counterparty }} · {% endif %}{{ withdrawal.destination_summary }}</div>
        </td>
      </tr>
      <tr><th>Requested</th><td>{{ transaction.created_at|date:"j F Y, H:i" }}</td></tr>
      {% if transaction.settled_at %}
        <tr><th>{{ withdrawal.get_state_display }}</th><td>{{ transaction.settled_at|date:"j F Y, H:i" }}</td></tr>
      {% else %}
        <tr><th>Expected by</th><td>{{ withdrawal.expected_on|date:"j F Y" }}</td></tr>
      {% endif %}
      {% if withdrawal.payout_reference %}<tr><th>Payout reference</th><td>{{ withdrawal.payout_reference }}</td></tr>{% endif %}
    </table>

    <h2>Amounts</h2>
    <table>
      <tr><th>Taken from the balance</th><td class="amount">{{ withdrawal.source_cents|money }}</td></tr>
      <tr><th>Fee, included above</th><td class="amount">{{ withdrawal.fee_cents|money }}</td></tr>
      <tr><th>Exchange rate, without markup</th><td class="amount">{{ rate }}</td></tr>
      <tr class="total"><th>Payout amount</th><td class="amount">{{ withdrawal.target_amount_minor|money:withdrawal.target_currency }}</td></tr>
      {% for refund in transaction.refunds.all %}
        <tr class="total"><th>Returned to the balance</th><td class="amount">{{ refund.amount_cents|money }}</td></tr>
      {% endfor %}
    </table>

    <p class="secondary">
      Status as of {% now "j F Y, H:i" %}. Times are in the {{ time_zone }} time zone.
      For help, write to {{ support_email }} and quote the reference.
    </p>
  {% endwith %}
{% endblock %}
