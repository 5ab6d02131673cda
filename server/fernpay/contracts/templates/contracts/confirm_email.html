{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Confirm your email address · Fernpay</title>
    <link rel="icon" href="{% static 'core/icon.svg' %}">
    <style>
      :root { --background: #f4f7f4; --surface: #ffffff; --border: #dce8df; --text: #0f172a; --secondary: #526b5d; --primary: #033921; --on-primary: #ffffff; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0b1220; --surface: #131d2e; --border: #243247; --text: #e6eef3; --secondary: #94a3b8; --primary: #6ee7b7; --on-primary: #032417; }
      }
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 15px/21px Inter, system-ui, sans-serif; }
      main { max-width: 360px; margin: 16px; padding: 24px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); text-align: center; }
      h1 { font-size: 22px; line-height: 30px; }
      p { color: var(--secondary); }
      a { display: block; margin: 24px 0; padding: 16px; border-radius: 14px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <img src="{% static 'core/icon.svg' %}" alt="Fernpay" width="56" height="56">
      <h1>Finish in the app</h1>
      <p>Fernpay confirms your address on the phone where you’re signed in.</p>
      <a href="fernpay://confirm-email/{{ request.GET.token|urlencode:'' }}">Open Fernpay</a>
      <p>On a computer? Open the same email on your phone instead.</p>
    </main>
  </body>
</html>
