{% extends "admin/change_form.html" %}

{% block field_sets %}
  {% if sections %}{% include "core/consoles/sections.html" %}{% else %}{{ block.super }}{% endif %}
{% endblock %}

{% block footer %}{% endblock %}
