{% extends "dev/base.html" %}
{% load money %}

{% block content %}
  <style>
    .fields { display: flex; flex-wrap: wrap; gap: 12px; align-items: end; }
    .fields label { display: grid; gap: 4px; }
    td form { white-space: nowrap; }
  </style>
  <section>
    <h2>Card terminal</h2>
    <p>
      Each button sends a signed request to <code>/card-network/</code>. With a PIN the payment is
      in a shop; without one it is online. The sample physical card’s PIN is {{ sample_pin }}.
      The card list also shows the last 4 digits that activate a new physical card.
    </p>
    <form class="fields" method="post" action="/dev/terminal/authorize">
      {% csrf_token %}
      <label>Card
        <select name="card_id" required>
          {% for card in cards %}
            <option value="{{ card.id }}"{% if card.id|stringformat:"s" == selected_card_id %} selected{% endif %}>{{ card.user.email }} · {{ card.kind }} {{ card.last4 }} · {{ card.state }}</option>
          {% endfor %}
        </select>
      </label>
      <label>Merchant <input name="merchant" value="Café Lumen" required></label>
      <label>Amount <input name="amount" value="12.40" size="8" inputmode="decimal" required></label>
      <label>Currency
        <select name="currency">
          {% for code in currencies %}<option{% if code == "USD" %} selected{% endif %}>{{ code }}</option>{% endfor %}
        </select>
      </label>
      <label>PIN <input name="pin" size="6" inputmode="numeric" autocomplete="off"></label>
      <label>Security code <input name="security_code" size="12" placeholder="The right one" autocomplete="off"></label>
      <button>Authorize</button>
    </form>
  </section>
  <section>
    <h2>Recent payments</h2>
    <table>
      {% for spend, open_amount in spends %}
        <tr>
          <td>{{ spend.transaction.counterparty }}</td>
          <td>{{ spend.card.last4 }}</td>
          <td>{{ spend.authorized_minor|money:spend.currency }}</td>
          <td>{{ spend.get_state_display }}</td>
          <td>
            {% if spend.decline_code %}
              {{ spend.get_decline_code_display }}
            {% else %}
              <form method="post" action="/dev/terminal/settle">
                {% csrf_token %}
                <input type="hidden" name="spend_id" value="{{ spend.id }}">
                <input name="amount" value="{{ open_amount }}" size="8" aria-label="Amount in {{ spend.currency }}">
                {% if spend.state == "captured" %}
                  <button name="action" value="refund">Refund</button>
                {% else %}
                  <button name="action" value="capture">Capture</button>
                {% endif %}
                {% if spend.state == "authorized" %}<button name="action" value="reverse">Reverse</button>{% endif %}
              </form>
            {% endif %}
          </td>
        </tr>
      {% endfor %}
    </table>
  </section>
{% endblock %}
