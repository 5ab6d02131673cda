{% load static %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="none">
    <title>{% block head_title %}{% endblock %} | Fernpay</title>
    <link rel="icon" href="{% static 'core/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'unfold/fonts/inter/styles.css' %}">
    <link rel="stylesheet" href="{% static 'core/consoles/theme.css' %}">
    <link rel="stylesheet" href="{% static 'authentication/sign_in.css' %}">
  </head>
  <body>
    <header>
      <span class="brand"><img src="{% static 'core/fern.svg' %}" alt="">Fernpay</span>
      <p>Pay your team, wherever they work.</p>
    </header>
    <main>
      {% for message in messages %}
        <p class="message tone-{% if message.level_tag == 'error' %}danger{% else %}success{% endif %}" role="status">{{ message }}</p>
      {% endfor %}
      {% block content %}{% endblock %}
      {% if user.is_authenticated %}
        <footer>
          {% if request.session.second_factor_timestamp %}<a href="{% url 'account_login' %}">Continue to the console</a>{% endif %}
          <form method="post" action="{% url 'account_logout' %}">
            {% csrf_token %}
            <button class="text-button">Sign out</button>
          </form>
        </footer>
      {% endif %}
    </main>
    {% block extra_body %}{% endblock %}
  </body>
</html>
