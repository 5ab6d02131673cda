{% extends "dev/base.html" %}

{% block content %}
  <section>
    <h2>Consoles</h2>
    <form method="post" action="/dev/console-session">
      {% csrf_token %}
      <table>
        {% for staff_user in staff_users %}
          <tr>
            <td>{{ staff_user.full_name }}</td>
            <td>{% if staff_user.is_operator %}Operator{% else %}Admin of {{ staff_user.membership.employer }}{% endif %}</td>
            <td><button name="email" value="{{ staff_user.email }}">Sign in as {{ staff_user.email }}</button></td>
          </tr>
        {% endfor %}
      </table>
    </form>
  </section>
  <section>
    <h2>Workers</h2>
    <p>In the app, “Continue with Google” lists these accounts.</p>
    <table>
      {% for account in worker_accounts %}
        <tr><td>{{ account.full_name }}</td><td>{{ account.email }}</td><td>{{ account.description }}</td></tr>
      {% endfor %}
    </table>
  </section>
{% endblock %}
