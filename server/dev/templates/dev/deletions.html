{% extends "dev/base.html" %}

{% block content %}
  <section>
    <h2>Deletion requests</h2>
    <p>Skips the 7 days of waiting. The first step signs the worker out; the second erases the data.</p>
    <form method="post">
      {% csrf_token %}
      <table>
        {% for deletion in deletions %}
          <tr>
            <td>{{ deletion.user }}</td>
            <td>{{ deletion.user.email }}</td>
            <td>{{ deletion.get_status_display }}</td>
            <td>{% if not deletion.closed_at %}<button name="request_id" value="{{ deletion.id }}">Run the next step</button>{% endif %}</td>
          </tr>
        {% endfor %}
      </table>
    </form>
  </section>
{% endblock %}
