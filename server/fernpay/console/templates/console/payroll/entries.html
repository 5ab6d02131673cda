{% load humanize money %}
<section class="card" aria-label="Payslips">
  <div class="run-toolbar">
    <nav class="filter-tabs" aria-label="Filter payslips">
      {% for key, label, entry_count in section.tabs %}
        <a href="{% querystring show=key page=None %}"{% if key == section.selected_key %} aria-current="true"{% endif %}>{{ label }} · {{ entry_count|intcomma }}</a>
      {% endfor %}
    </nav>
    <input class="run-search" form="entry-search" type="search" name="q" value="{{ section.search_text }}" placeholder="Search by name or email" aria-label="Search by name or email">
  </div>
  {% for entry in section.page %}
    <article class="run-entry" aria-label="{{ entry.contract.full_name }}">
      <div>
        <h3>{{ entry.contract.full_name }}</h3>
        <p class="muted">{{ entry.contract.role }}</p>
        {% if entry.net_cents < 0 %}
          <span class="badge tone-danger">Carries forward to the next run</span>
        {% elif entry.net_cents > 0 and not entry.contract.user_id %}
          <span class="badge tone-info">Held until they sign in</span>
        {% endif %}
        <ul aria-label="Changes since the last run">
          {% for change in entry.changes %}<li><span class="badge tone-warning">{{ change }}</span></li>{% endfor %}
        </ul>
      </div>
      <table>
        {% for line in entry.lines %}
          <tr>
            <td class="captioned">{{ line.description }} <small>{{ line.detail }}</small> <small>{{ line.conversion }}</small></td>
            <td>{{ line.usd_cents|money }}</td>
          </tr>
        {% endfor %}
        <tfoot>
          <tr>
            <td>Net pay</td>
            <td class="captioned">
              {{ entry.net_cents|money }}
              {% if entry.changes and entry.previous_net_cents is not None %}<small>was {{ entry.previous_net_cents|money }}</small>{% endif %}
            </td>
          </tr>
        </tfoot>
      </table>
    </article>
  {% empty %}
    <p class="run-entry muted">No payslip matches. Try another name or email.</p>
  {% endfor %}
  {% if section.page.has_other_pages %}
    <nav class="run-toolbar run-pages" aria-label="Pages">
      <span class="muted">{{ section.page.start_index|intcomma }} to {{ section.page.end_index|intcomma }} of {{ section.page.paginator.count|intcomma }}</span>
      <span class="flex gap-4">
        {% if section.page.has_previous %}<a class="link" href="{% querystring page=section.page.previous_page_number %}">Previous</a>{% endif %}
        {% if section.page.has_next %}<a class="link" href="{% querystring page=section.page.next_page_number %}">Next</a>{% endif %}
      </span>
    </nav>
  {% endif %}
</section>
