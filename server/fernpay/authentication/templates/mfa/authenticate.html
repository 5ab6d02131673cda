{% extends "allauth/layouts/base.html" %}

{% block head_title %}Enter your code{% endblock %}

{% block content %}
  <h1>Enter your code</h1>
  <p>Enter the 6-digit code from your authenticator app, or one of your recovery codes.</p>
  {% include "authentication/form.html" with submit_label="Continue" %}
  <form method="post" action="{% url 'account_logout' %}">
    {% csrf_token %}
    <button class="text-button">Back to sign-in</button>
  </form>
{% endblock %}
