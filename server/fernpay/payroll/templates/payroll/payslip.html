{% extends "core/document.html" %}
{% load money %}

{% block content %}
  <div class="secondary">{{ payslip.run }}</div>
  <div class="panel">
    <div class="secondary">Net pay</div>
    <div class="figure">{{ payslip.net_cents|money }}</div>
    {% if payslip.transaction %}
      Paid to the worker’s Fernpay balance on {{ payslip.transaction.created_at|date:"j F Y" }}, with no fee.
    {% elif payslip.net_cents > 0 %}
      On its way to the worker’s Fernpay balance.
    {% elif payslip.net_cents < 0 %}
      Nothing was paid. This amount carries forward to the next payslip.
    {% else %}
      Nothing was due after deductions.
    {% endif %}
  </div>

  <table class="facts">
    <tr><th>Worker</th><td>{{ payslip.contract.full_name }}</td></tr>
    <tr><th>Role</th><td>{{ payslip.contract.role }}</td></tr>
    <tr><th>Employer</th><td>{{ payslip.run.employer.name }}</td></tr>
    {% if payslip.start_date %}
      <tr><th>Days paid</th><td>{{ payslip.start_date|date:"j F Y" }} to {{ payslip.end_date|date:"j F Y" }}</td></tr>
    {% endif %}
    <tr><th>Reference</th><td>{{ payslip.id }}</td></tr>
  </table>

  <h2>Pay and deductions</h2>
  <table class="fixed">
    <thead>
      <tr><th>Description</th><th class="amount">Amount (USD)</th></tr>
    </thead>
    {% for line in payslip.lines.all %}
      <tr>
        <td>
          {{ line.description }}
          <div class="secondary">{{ line.detail }}</div>
          <div class="secondary">{{ line.conversion_text }}</div>
        </td>
        <td class="amount">{{ line.usd_cents|money }}</td>
      </tr>
    {% endfor %}
    <tr class="total"><th>Net pay</th><td class="amount">{{ payslip.net_cents|money }}</td></tr>
  </table>

  <p class="secondary">
    No tax was withheld from this pay. The worker is responsible for any tax due on it.
    Amounts in other currencies are converted at the rate shown, without markup.
  </p>
{% endblock %}
