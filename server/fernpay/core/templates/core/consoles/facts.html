<dl class="facts">
  {% for label, value in facts %}
    <div>
      <dt>{{ label }}</dt>
      <dd>{% if value is None or value == "" %}—{% else %}{{ value }}{% endif %}</dd>
    </div>
  {% endfor %}
</dl>
