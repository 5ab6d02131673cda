{% extends "allauth/layouts/base.html" %}

{% block head_title %}Choose a password{% endblock %}

{% block content %}
  {% if token_fail %}
    <h1>This link no longer works</h1>
    <p>It has expired or was used already.</p>
    <a class="button" href="{% url 'account_reset_password' %}">Get a new link</a>
  {% else %}
    <h1>Choose a password</h1>
    <p>Use at least 12 characters, and a password that you use nowhere else.</p>
    {% include "authentication/form.html" with submit_label="Save password" %}
  {% endif %}
{% endblock %}
