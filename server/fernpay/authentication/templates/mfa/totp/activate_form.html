{% extends "allauth/layouts/base.html" %}

{% block head_title %}Connect an authenticator app{% endblock %}

{% block content %}
  <h1>Connect an authenticator app</h1>
  <p>The console moves wages, so every sign-in needs a code. Scan this with any authenticator app, then enter the code that it shows.</p>
  <img class="qr-code" src="{{ totp_svg_data_uri }}" alt="QR code of the setup key">
  <div>
    <label for="setup-key">Or type this setup key</label>
    <input id="setup-key" value="{{ form.secret }}" readonly>
  </div>
  {% include "authentication/form.html" with submit_label="Connect" %}
{% endblock %}
