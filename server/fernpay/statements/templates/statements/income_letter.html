{% extends "core/document.html" %}
{% load money %}

{% block content %}
  <div class="secondary">{{ summary.issued_on|date:"j F Y" }}</div>
  <p>{% if addressee %}To: {{ addressee }}{% else %}To whom it may concern,{% endif %}</p>
  <p>
    Fernpay processes payroll for remote teams. At their request, we confirm the following from our
    records of <strong>{{ worker_name }}</strong>.
  </p>

  <h2>Contract{{ summary.compensations|pluralize }}</h2>
  <table class="fixed compact">
    <thead>
      <tr><th>Employer and role</th><th>Dates</th><th class="amount">Monthly pay</th></tr>
    </thead>
    {% for compensation in summary.compensations %}
      {% with contract=compensation.contract %}
        <tr>
          <td>{{ contract.employer.name }}<div class="secondary">{{ contract.role }}</div></td>
          <td>
            From {{ contract.start_date|date:"j F Y" }}{% if contract.end_date %} to {{ contract.end_date|date:"j F Y" }}{% endif %}
            <div class="secondary">{% if contract.status == "active" %}Active{% else %}Ended{% endif %}, {{ contract.get_type_display|lower }} contract</div>
          </td>
          <td class="amount">{% if contract.type == "milestone" %}By milestone{% else %}{{ compensation.total_monthly_minor|money:contract.pay_currency }}{% endif %}</td>
        </tr>
      {% endwith %}
    {% endfor %}
  </table>

  <h2>Income received</h2>
  {% if summary.months %}
    <table class="fixed compact">
      {% for month in summary.months %}
        <tr><td>{{ month.month|date:"F Y" }}</td><td class="amount">{{ month.income_cents|money }}</td></tr>
      {% endfor %}
      <tr class="total"><th>Total for {{ summary.month_count }} month{{ summary.month_count|pluralize }}</th><td class="amount">{{ summary.total_cents|money }}</td></tr>
      <tr class="total"><th>Monthly average</th><td class="amount">{{ summary.average_cents|money }}</td></tr>
    </table>
  {% else %}
    <p>No pay has been received through Fernpay yet.</p>
  {% endif %}

  <p class="secondary">
    Income is in US dollars and excludes reimbursed expenses. No tax was withheld. This letter is
    not a guarantee of future income. To check it, write to {{ support_email }}.
  </p>
  <p>Yours faithfully,<br><strong>Fernpay</strong></p>
{% endblock %}
