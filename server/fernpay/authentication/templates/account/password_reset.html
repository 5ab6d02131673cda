{% extends "allauth/layouts/base.html" %}

{% block head_title %}Reset your password{% endblock %}

{% block content %}
  <h1>Reset your password</h1>
  <p>We’ll email you a link. If you lost your authenticator app and recovery codes too, ask a colleague to send you a new invitation.</p>
  {% include "authentication/form.html" with submit_label="Send link" %}
  <a href="{% url 'account_login' %}">Back to sign-in</a>
{% endblock %}
