{% extends "admin/change_list.html" %}
{% load consoles %}

{% block content %}
  {% if cl.model_admin.list_description %}<p class="page-description">{{ cl.model_admin.list_description }}</p>{% endif %}
  {% if sections %}<div class="mb-4">{% include "core/consoles/sections.html" %}</div>{% endif %}
  {{ block.super }}
{% endblock %}

{% block filters %}
  {% get_filter_tabs cl as tabs %}
  {% if tabs %}
    <nav class="filter-tabs" aria-label="Filter by {{ cl.filter_specs.0.title }}">
      {% for tab in tabs %}
        <a href="{{ tab.query_string|iriencode }}"{% if tab.selected %} aria-current="true"{% endif %}>{{ tab.display }}</a>
      {% endfor %}
    </nav>
  {% endif %}
  {% if not tabs or cl.filter_specs|length > 1 %}{{ block.super }}{% endif %}
{% endblock %}

{% block pagination %}{% if cl.multi_page %}{{ block.super }}{% endif %}{% endblock %}
