{% extends "dev/base.html" %}

{% block content %}
  <section>
    <h2>Periodic tasks</h2>
    <p>No scheduler runs in development.</p>
    <form method="post">
      {% csrf_token %}
      <table>
        {% for task_name in task_names %}
          <tr><td>{{ task_name }}</td><td><button name="task_name" value="{{ task_name }}">Run now</button></td></tr>
        {% endfor %}
      </table>
    </form>
  </section>
{% endblock %}
