{% extends "allauth/layouts/base.html" %}

{% block head_title %}Authenticator and codes{% endblock %}

{% block content %}
  <h1>Authenticator and codes</h1>
  <section>
    <h2>Authenticator app</h2>
    {% if authenticators.totp %}
      <p>To move to another phone, disconnect this app. You then connect the new one.</p>
      <a class="button secondary" href="{% url 'mfa_deactivate_totp' %}">Disconnect</a>
    {% else %}
      <p>No app is connected.</p>
      <a class="button secondary" href="{% url 'mfa_activate_totp' %}">Connect</a>
    {% endif %}
  </section>
  {% if authenticators.recovery_codes %}
    <section>
      <h2>Recovery codes</h2>
      <p>Each signs you in once without the app. You have {{ authenticators.recovery_codes.get_unused_codes|length }} left.</p>
      <a class="button secondary" href="{% url 'mfa_view_recovery_codes' %}">Show codes</a>
    </section>
  {% endif %}
{% endblock %}
