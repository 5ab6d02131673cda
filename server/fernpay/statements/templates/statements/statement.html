{% extends "core/document.html" %}
{% load money %}

{% block content %}
  <div class="secondary">{{ statement.start_date|date:"j F Y" }} to {{ statement.end_date|date:"j F Y" }}</div>
  <p><strong>{{ worker_name }}</strong><br>Fernpay balance in US dollars</p>

  <div class="panel">
    <table class="fixed compact">
      <tr><th>Opening balance</th><td class="amount">{{ statement.opening_cents|money }}</td></tr>
      <tr><th>Money in</th><td class="amount">{{ statement.inflow_cents|money }}</td></tr>
      <tr><th>Money out</th><td class="amount">{{ statement.outflow_cents|money }}</td></tr>
      <tr class="total"><th>Closing balance</th><td class="amount">{{ statement.closing_cents|money }}</td></tr>
    </table>
  </div>

  <h2>Activity</h2>
  {% if statement.entries %}
    <table class="fixed compact">
      <thead>
        <tr>
          <th style="width: 60pt">Date</th><th style="width: 88pt">Type</th><th>From or to</th>
          <th class="amount">Amount</th><th class="amount">Balance</th>
        </tr>
      </thead>
      {% for entry in statement.entries %}
        <tr>
          <td>{{ entry.day|date:"j M Y" }}</td><td>{{ entry.description }}</td><td>{{ entry.counterparty }}</td>
          <td class="amount">{{ entry.amount_cents|money }}</td><td class="amount">{{ entry.balance_cents|money }}</td>
        </tr>
      {% endfor %}
    </table>
  {% else %}
    <p>No money moved in this period.</p>
  {% endif %}

  <p class="secondary">
    Issued on {% now "j F Y" %}. Dates are in the {{ time_zone }} time zone. A withdrawal or card
    payment leaves the balance on the day it is made, even if it settles later.
  </p>
{% endblock %}
