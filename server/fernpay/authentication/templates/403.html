{% extends "allauth/layouts/base.html" %}

{% block head_title %}You can’t open this page{% endblock %}

{% block content %}
  <h1>You can’t open this page</h1>
  <p>Your login doesn’t have access to it.</p>
  <a href="{% url 'account_login' %}">Back to Fernpay</a>
{% endblock %}
