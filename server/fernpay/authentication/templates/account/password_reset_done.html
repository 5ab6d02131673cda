{% extends "allauth/layouts/base.html" %}

{% block head_title %}Check your email{% endblock %}

{% block content %}
  <h1>Check your email</h1>
  <p>If that address has a login, a link is on its way.</p>
  <a href="{% url 'account_login' %}">Back to sign-in</a>
{% endblock %}
