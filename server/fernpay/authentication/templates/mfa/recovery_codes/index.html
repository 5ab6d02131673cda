{% extends "allauth/layouts/base.html" %}

{% block head_title %}Recovery codes{% endblock %}

{% block content %}
  <h1>Recovery codes</h1>
  <p>Keep these somewhere safe. If you lose your phone, each one signs you in once.</p>
  <ul class="recovery-codes">
    {% for code in unused_codes %}<li>{{ code }}</li>{% empty %}<li>None left</li>{% endfor %}
  </ul>
  {% if can_download_codes %}<a class="button" href="{% url 'mfa_download_recovery_codes' %}">Download</a>{% endif %}
  <a href="{% url 'mfa_generate_recovery_codes' %}">Replace them with new codes</a>
{% endblock %}
