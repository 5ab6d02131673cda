<div class="figures">
  {% for figure in section.figures %}
    <div class="card figure{% if figure.is_primary %} figure-primary{% endif %}">
      {% if figure.url %}<a href="{{ figure.url }}">{{ figure.label }}</a>{% else %}<span>{{ figure.label }}</span>{% endif %}
      <strong>{{ figure.value }}</strong>
      {% if figure.caption %}<small>{{ figure.caption }}</small>{% endif %}
    </div>
  {% endfor %}
</div>
