{% extends "core/document.html" %}
{% load money %}

{% block content %}
  <p class="secondary">Between {{ contract.employer.name }} and {{ contract.full_name }}</p>

  <div class="panel">
    <div class="secondary">{{ contract.role }}</div>
    {% if contract.type == "milestone" %}
      <div class="figure">Paid by milestone</div>
    {% else %}
      <span class="figure">{{ contract.base_salary_minor|money:contract.pay_currency }}</span>
      {% if contract.pay_frequency == "monthly" %}a month{% elif contract.pay_frequency == "biweekly" %}every two weeks{% else %}a week{% endif %}
    {% endif %}
  </div>

  <h2>Terms</h2>
  <table style="table-layout: fixed">
    <tr><th style="width: 30%">Employer</th><td>{{ contract.employer.name }}</td></tr>
    <tr><th>Worker</th><td>{{ contract.full_name }}<br><span class="secondary">{{ contract.email }}</span></td></tr>
    <tr><th>Type</th><td>{{ contract.get_type_display }}</td></tr>
    <tr><th>First day</th><td>{{ contract.start_date|date:"j F Y" }}</td></tr>
    <tr><th>Last day</th><td>{{ contract.end_date|date:"j F Y"|default:"No end date" }}</td></tr>
    <tr><th>Pay currency</th><td>{{ contract.pay_currency }}</td></tr>
    <tr><th>Annual leave</th><td>{{ contract.annual_leave_days|floatformat }} working day{{ contract.annual_leave_days|pluralize }} per calendar year</td></tr>
    {% for change in contract.salary_changes.all %}
      <tr><th>Salary from {{ change.effective_date|date:"j M Y" }}</th><td>{{ change.base_salary_minor|money:contract.pay_currency }}</td></tr>
    {% endfor %}
  </table>

  {% with allowances=contract.allowances.all %}
    {% if allowances %}
      <h2>Allowances</h2>
      <table style="table-layout: fixed">
        {% for allowance in allowances %}
          <tr>
            <td style="width: 30%">{{ allowance.name }}</td>
            <td class="secondary">
              {% if allowance.frequency == "monthly" %}
                Monthly from {{ allowance.start_date|date:"j F Y" }}{% if allowance.end_date %} to {{ allowance.end_date|date:"j F Y" }}{% endif %}
              {% else %}
                Paid once
              {% endif %}
            </td>
            <td class="amount">{{ allowance.amount_minor|money:contract.pay_currency }}</td>
          </tr>
        {% endfor %}
      </table>
    {% endif %}
  {% endwith %}

  <h2>How the worker is paid</h2>
  <p>
    {% if contract.type == "milestone" %}
      Each milestone is paid once, in the first payroll run after the employer records it.
    {% else %}
      Payday is the last working day of each pay period. A part period and unpaid leave are prorated by working days, Monday to Friday.
    {% endif %}
    Pay and approved expenses are credited to the worker’s Fernpay balance in US dollars, without a fee.
    {% if contract.pay_currency != "USD" %}{{ contract.pay_currency }} is converted at the rate of each payroll run, without markup.{% endif %}
    No tax is withheld.
  </p>

  <h2>Signature</h2>
  <p>
    {% if contract.signed_at %}
      {{ contract.employer.name }} recorded this contract as signed outside Fernpay. This document summarizes its terms.
    {% else %}
      The worker accepts these terms by typing their name in the Fernpay app and confirming on their phone.
      Fernpay records the time and the SHA-256 fingerprint of this document.
    {% endif %}
  </p>
  <p class="secondary">Reference {{ contract.id }}, revision {{ contract.revision }}</p>
{% endblock %}
