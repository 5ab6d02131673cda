{% extends "allauth/layouts/base.html" %}

{% block head_title %}Page not found{% endblock %}

{% block content %}
  <h1>Page not found</h1>
  <p>The link may be incomplete, or the page may have been removed.</p>
  <a href="{% url 'account_login' %}">Back to Fernpay</a>
{% endblock %}
