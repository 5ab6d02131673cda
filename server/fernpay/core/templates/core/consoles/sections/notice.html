<p class="notice tone-{{ section.tone }}">
  {{ section.text }}
  {% if section.link %}<a href="{{ section.link.url }}">{{ section.link.label }}</a>{% endif %}
</p>
