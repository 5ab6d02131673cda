{% extends "dev/base.html" %}
{% load money %}

{% block content %}
  <section>
    <h2>Payouts</h2>
    <p>Answer as the bank or payout service would.</p>
    <table>
      {% for payout in payouts %}
        <tr>
          <td>{{ payout.reference }}</td>
          <td>{{ payout.user }}</td>
          <td>{{ payout.source_cents|money }} to {{ payout.get_destination_type_display }}</td>
          <td>{{ payout.get_state_display }}</td>
          <td>
            <form method="post">
              {% csrf_token %}
              <input type="hidden" name="reference" value="{{ payout.reference }}">
              {% if payout.state in open_states %}
                <button name="outcome" value="paid">Pay</button>
                <button name="outcome" value="failed">Fail</button>
              {% elif payout.state == "paid" %}
                <button name="outcome" value="returned">Return</button>
              {% endif %}
            </form>
          </td>
        </tr>
      {% empty %}
        <tr><th>Withdraw in the app to see a payout here.</th></tr>
      {% endfor %}
    </table>
  </section>
{% endblock %}
