<div class="sections">
  {% for section in sections %}{% include section.template_name %}{% endfor %}
</div>
