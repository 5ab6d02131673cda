{# Replaces django-unfold's empty state with the text of each ServiceAdmin. #}
<div class="empty-state">
  {% if cl.query or cl.has_active_filters %}
    <span class="material-symbols-outlined" aria-hidden="true">search_off</span>
    <h2>Nothing matches</h2>
    <p>Try another search or filter.</p>
    <a class="link" href="?">Clear the search and filters</a>
  {% else %}
    <span class="material-symbols-outlined" aria-hidden="true">inbox</span>
    <h2>{{ cl.model_admin.empty_title }}</h2>
    <p>{{ cl.model_admin.empty_text }}</p>
  {% endif %}
</div>
