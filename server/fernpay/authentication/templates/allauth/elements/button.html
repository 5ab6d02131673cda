{% load allauth %}
{% if attrs.href %}
  <a class="button secondary" href="{{ attrs.href }}">{% slot %}{% endslot %}</a>
{% else %}
  <button class="button{% if 'cancel' in attrs.tags %} secondary{% endif %}"{% if attrs.form %} form="{{ attrs.form }}"{% endif %}>{% slot %}{% endslot %}</button>
{% endif %}
