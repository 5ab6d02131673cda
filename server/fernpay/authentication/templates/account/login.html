{% extends "allauth/layouts/base.html" %}

{% block head_title %}Sign in{% endblock %}

{% block content %}
  <h1>Sign in</h1>
  <p>For employers and Fernpay staff. Workers sign in with the Fernpay app.</p>
  {% include "authentication/form.html" with submit_label="Sign in" %}
  <a href="{% url 'account_reset_password' %}">Forgot your password?</a>
{% endblock %}
