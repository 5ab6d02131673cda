{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form method="post" class="action-form" novalidate>
    {% csrf_token %}
    {{ form.idempotency_key }}
    {# The version that this page shows, which after a refusal is newer than the posted one. #}
    <input type="hidden" name="submitted_at" value="{{ submitted_at }}">
    {% for error in form.non_field_errors %}<p class="notice tone-danger" role="alert">{{ error }}</p>{% endfor %}
    {% include "core/consoles/sections.html" %}
    <div class="card">
      {% include "unfold/helpers/field.html" with field=form.note %}
      <div class="flex gap-3">
        {% component "unfold/components/button.html" with submit=1 size="md" name="decision" value="approve" %}{{ submit_label }}{% endcomponent %}
        {% component "unfold/components/button.html" with submit=1 size="md" name="decision" value="reject" variant="default" %}Reject{% endcomponent %}
      </div>
    </div>
  </form>
{% endblock %}
