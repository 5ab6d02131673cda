{% load unfold %}
{% component "unfold/components/card.html" %}
  <dl class="flex flex-col gap-3">
    {% for label, value in summary %}
      <div class="flex gap-6 justify-between">
        <dt>{{ label }}</dt>
        <dd class="font-semibold text-right text-font-important-light dark:text-font-important-dark">{{ value }}</dd>
      </div>
    {% endfor %}
  </dl>
{% endcomponent %}
