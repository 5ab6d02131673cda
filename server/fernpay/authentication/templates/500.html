{% extends "allauth/layouts/base.html" %}

{% block head_title %}Something went wrong{% endblock %}

{% block content %}
  <h1>Something went wrong</h1>
  <p>The problem is on our side. Reload this page in a moment: that never pays anything twice.</p>
  <a href="{% url 'account_login' %}">Back to Fernpay</a>
{% endblock %}
