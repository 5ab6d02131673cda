<section class="card{% if section.is_half_width %} half-width{% endif %}">
  <header>
    <h2>{{ section.title }}</h2>
    {% if section.link %}<a class="link" href="{{ section.link.url }}">{{ section.link.label }}</a>{% endif %}
  </header>
  {% if section.rows %}
    <div class="overflow-x-auto">
      <table class="data-table">
        <thead>
          <tr>{% for column in section.columns %}<th scope="col">{{ column }}</th>{% endfor %}</tr>
        </thead>
        <tbody>
          {% for row in section.rows %}
            <tr>{% for cell in row %}<td>{{ cell|default_if_none:"—" }}</td>{% endfor %}</tr>
          {% endfor %}
        </tbody>
        {% if section.total_row %}
          <tfoot>
            <tr>{% for cell in section.total_row %}<td>{{ cell }}</td>{% endfor %}</tr>
          </tfoot>
        {% endif %}
      </table>
    </div>
  {% else %}
    <p class="muted">{{ section.empty_text }}</p>
  {% endif %}
</section>
