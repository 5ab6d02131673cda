{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'console/timeoff/month.css' %}">
{% endblock %}

{% block content %}
  <section class="card">
    <header>
      <h2>{{ month|date:"F Y" }}</h2>
      <nav class="flex gap-4" aria-label="Months">
        <a class="link" href="?month={{ previous_month|date:'Y-m' }}">‹ {{ previous_month|date:"F" }}</a>
        <a class="link" href="?month={{ today|date:'Y-m' }}">Today</a>
        <a class="link" href="?month={{ next_month|date:'Y-m' }}">{{ next_month|date:"F" }} ›</a>
      </nav>
    </header>
    {% if rows %}
      <div class="overflow-x-auto">
        <table class="month-grid">
          <thead>
            <tr>
              <th scope="col">Worker</th>
              {% for cell in header_cells %}
                <th scope="col"{% if cell.is_weekend %} class="weekend"{% endif %}{% if cell.day == today %} aria-current="date"{% endif %}>
                  {{ cell.day|date:"D"|first }}<span>{{ cell.day.day }}</span>
                </th>
              {% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for contract, cells in rows %}
              <tr>
                <th scope="row">{{ contract.full_name }}</th>
                {% for cell in cells %}
                  <td{% if cell.is_weekend %} class="weekend"{% endif %}>
                    {% if cell.time_off %}
                      <a
                        class="tone-{% if cell.time_off.status == 'approved' %}success{% else %}warning{% endif %}"
                        href="{% url 'console:timeoff_timeoffrequest_change' cell.time_off.id %}"
                        title="{{ cell.time_off }} ({{ cell.time_off.status }})"
                        aria-label="{{ cell.time_off }} ({{ cell.time_off.status }})"
                      >{% if cell.time_off.half_day %}½{% else %}{{ cell.time_off.get_leave_type_display|first }}{% endif %}</a>
                    {% endif %}
                  </td>
                {% endfor %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      <footer class="month-legend">
        <span class="badge tone-success">Approved</span>
        <span class="badge tone-warning">Pending</span>
        <span class="muted grow">A annual · S sick · U unpaid · O other · ½ half day</span>
        {% if page.has_previous %}<a class="link" href="{% querystring page=page.previous_page_number %}">Previous workers</a>{% endif %}
        {% if page.has_next %}<a class="link" href="{% querystring page=page.next_page_number %}">More workers</a>{% endif %}
      </footer>
    {% else %}
      <p class="muted">Nobody has approved or pending leave in this month.</p>
    {% endif %}
  </section>
{% endblock %}
