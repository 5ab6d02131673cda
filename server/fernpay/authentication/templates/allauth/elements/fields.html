{% for error in attrs.form.non_field_errors %}<p class="message tone-danger" role="alert">{{ error }}</p>{% endfor %}
{% for field in attrs.form.visible_fields %}
  <div>
    <label for="{{ field.id_for_label }}">{{ field.label|lower|capfirst }}</label>
    {{ field }}
    {{ field.errors }}
  </div>
{% endfor %}
