{% extends "allauth/layouts/base.html" %}

{% block head_title %}We couldn’t read that{% endblock %}

{% block content %}
  <h1>We couldn’t read that</h1>
  <p>Check the address, then try again.</p>
  <a href="{% url 'account_login' %}">Back to Fernpay</a>
{% endblock %}
