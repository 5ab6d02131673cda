<section class="card{% if section.is_half_width %} half-width{% endif %}">
  <header><h2>{{ section.title }}</h2></header>
  {% include "core/consoles/facts.html" with facts=section.facts %}
</section>
