{% extends "dev/base.html" %}

{% block content %}
  <style>
    details { padding: 12px 0; border-top: 1px solid #dce8df; }
    summary { cursor: pointer; }
    summary small { float: right; color: #526b5d; }
    iframe { width: 100%; height: 380px; margin-top: 12px; border: 0; border-radius: 12px; }
    form { margin-bottom: 16px; }
  </style>
  <section>
    <h2>Mail</h2>
    <p>In development, every message lands here and none leaves this computer.</p>
    <form>
      <input type="email" name="to" value="{{ recipient }}" placeholder="Recipient" aria-label="Recipient">
      <button>Filter</button>
    </form>
    {% for stored_message in stored_messages %}
      <details {% if forloop.first %}open{% endif %}>
        <summary>
          <strong>{{ stored_message.subject }}</strong>
          <small>{{ stored_message.to }} · {{ stored_message.time|date:"j M, H:i" }} UTC</small>
        </summary>
        {% if stored_message.html %}
          <iframe title="{{ stored_message.subject }}" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="{{ stored_message.html }}&lt;base target=_blank&gt;"></iframe>
        {% else %}
          {{ stored_message.text|urlize|linebreaks }}
        {% endif %}
      </details>
    {% empty %}
      <p>No mail yet.</p>
    {% endfor %}
  </section>
{% endblock %}
