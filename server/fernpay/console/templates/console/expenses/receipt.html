<section class="card half-width">
  <header>
    <h2>Receipt</h2>
    {% if section.url %}<a class="link" href="{{ section.url }}" target="_blank">Open at full size</a>{% endif %}
  </header>
  {% if section.url %}
    <img class="mx-auto rounded-default" style="max-height: 26rem" src="{{ section.url }}" alt="Receipt">
  {% else %}
    <p class="muted">This expense has no receipt.</p>
  {% endif %}
</section>
