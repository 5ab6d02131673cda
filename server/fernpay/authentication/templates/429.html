{% extends "allauth/layouts/base.html" %}

{% block head_title %}Too many attempts{% endblock %}

{% block content %}
  <h1>Too many attempts</h1>
  <p>Wait a minute, then try again.</p>
  <a href="{% url 'account_login' %}">Back to sign-in</a>
{% endblock %}
