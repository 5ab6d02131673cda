{% extends "allauth/layouts/base.html" %}

{% block head_title %}This form has expired{% endblock %}

{% block content %}
  <h1>This form has expired</h1>
  <p>Nothing was saved. Go back, reload the page and send it again. Cookies must be allowed.</p>
  <a href="{% url 'account_login' %}">Back to Fernpay</a>
{% endblock %}
