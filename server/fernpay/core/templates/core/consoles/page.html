{% extends "admin/base_site.html" %}

{% block content %}
  {% if description %}<p class="page-description">{{ description }}</p>{% endif %}
  {% include "core/consoles/sections.html" %}
{% endblock %}
