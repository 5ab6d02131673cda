{# Replaces django-unfold's page title, whose breadcrumbs start with the name of the Django app. #}
{% load humanize %}
<div class="page-title">
  <button type="button" class="material-symbols-outlined xl:hidden!" aria-label="Open the menu" x-on:click="sidebarMobileOpen = !sidebarMobileOpen">menu</button>
  {% if parent_link %}
    <a href="{{ parent_link.url }}">{{ parent_link.label }}</a>
    <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
  {% endif %}
  <h1>{{ title }}</h1>
  {% if cl.result_count %}<span class="badge tone-success">{{ cl.result_count|intcomma }}</span>{% endif %}
</div>
