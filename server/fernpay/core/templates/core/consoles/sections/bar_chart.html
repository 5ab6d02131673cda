{% load money %}
<section class="card">
  <header><h2>{{ section.title }}</h2></header>
  {% if section.max_cents %}
    <ol class="bar-chart">
      {% for label, amount_cents in section.bars %}
        <li>
          <span class="money">{{ amount_cents|money }}</span>
          <span class="bar" style="--percent: {% widthratio amount_cents section.max_cents 100 %}"></span>
          <span class="muted">{{ label }}</span>
        </li>
      {% endfor %}
    </ol>
  {% else %}
    <p class="muted">{{ section.empty_text }}</p>
  {% endif %}
</section>
