{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form method="post" enctype="multipart/form-data" class="flex flex-col gap-6 {% block width %}max-w-2xl{% endblock %}" novalidate>
    {% csrf_token %}
    <div>
      <h2 class="font-semibold text-2xl text-font-important-light dark:text-font-important-dark">{{ title }}</h2>
      {% if description %}<p class="mt-2">{{ description }}</p>{% endif %}
    </div>
    {% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors %}
    {% if summary %}{% include "core/consoles/summary.html" %}{% endif %}
    {% block details %}{% endblock %}
    {% for field in form.hidden_fields %}{{ field }}{% endfor %}
    {% if form.visible_fields %}
      {% component "unfold/components/card.html" %}
        {% for field in form.visible_fields %}{% include "unfold/helpers/field.html" %}{% endfor %}
      {% endcomponent %}
    {% endif %}
    {% block buttons %}
      <div class="flex gap-3">
        {% component "unfold/components/button.html" with submit=1 variant=is_destructive|yesno:"danger,primary" %}{{ submit_label }}{% endcomponent %}
        {% component "unfold/components/button.html" with href=cancel_url variant="default" %}Cancel{% endcomponent %}
      </div>
    {% endblock %}
  </form>
{% endblock %}
