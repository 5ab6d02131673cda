{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form method="post" enctype="multipart/form-data" class="action-form {% block width %}{% if sections %}max-w-4xl{% else %}max-w-2xl{% endif %}{% endblock %}" novalidate>
    {% csrf_token %}
    {% if description %}<p class="page-description">{{ description }}</p>{% endif %}
    {% for error in form.non_field_errors %}<p class="notice tone-danger" role="alert">{{ error }}</p>{% endfor %}
    {% if summary %}{% include "core/consoles/summary.html" %}{% endif %}
    {% if sections %}{% include "core/consoles/sections.html" %}{% endif %}
    {% block details %}{% endblock %}
    {% for field in form.hidden_fields %}{{ field }}{% endfor %}
    {% if form.visible_fields %}
      <div class="card form-fields">
        {% for field in form.visible_fields %}
          <div{% if field.name in form.half_width_fields %} class="half-width"{% endif %}>{% include "unfold/helpers/field.html" %}</div>
        {% endfor %}
      </div>
    {% endif %}
    {% block buttons %}
      <div class="flex gap-3">
        {% component "unfold/components/button.html" with submit=1 size="md" variant=is_destructive|yesno:"danger,primary" %}{{ submit_label }}{% endcomponent %}
        {% component "unfold/components/button.html" with href=cancel_url size="md" variant="default" %}Cancel{% endcomponent %}
      </div>
    {% endblock %}
  </form>
{% endblock %}
