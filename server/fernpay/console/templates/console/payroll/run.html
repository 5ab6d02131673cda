{% extends "core/consoles/detail.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'console/payroll.css' %}">
{% endblock %}

{% block content %}
  {# Forms cannot nest, so the search field inside the admin's form refers to this one. #}
  <form id="entry-search" role="search"></form>
  {{ block.super }}
{% endblock %}
