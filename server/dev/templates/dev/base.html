<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fernpay development tools</title>
    <link rel="icon" href="/static/core/icon.svg">
    <style>
      body { margin: 0; background: #f4f7f4; color: #0f172a; font: 15px/1.4 system-ui, sans-serif; }
      nav { display: flex; flex-wrap: wrap; gap: 8px 24px; align-items: center; padding: 12px 24px; background: #033921; color: #fff; }
      nav a { color: #cbe8d6; text-decoration: none; }
      main { max-width: 880px; margin: 0 auto; padding: 8px 16px 48px; }
      section, .message { margin: 16px 0; padding: 16px 20px; border: 1px solid #dce8df; border-radius: 18px; background: #fff; }
      .message.success { background: #d1fae5; color: #065f46; }
      .message.error, .errorlist { background: #fee2e2; color: #991b1b; }
      h2 { margin: 0 0 8px; font-size: 17px; }
      p, th { color: #526b5d; font-weight: 400; }
      a { color: #075331; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 10px 8px 10px 0; text-align: left; }
      tr + tr { border-top: 1px solid #dce8df; }
      td:last-child { text-align: right; }
      input, select, button { padding: 8px 12px; border: 1px solid #dce8df; border-radius: 10px; font: inherit; }
      button { border: 0; background: #033921; color: #fff; font-weight: 600; cursor: pointer; }
    </style>
  </head>
  <body>
    <nav>
      <strong>Fernpay development tools</strong>
      <a href="/dev/">Logins</a>
      <a href="/dev/payouts">Payouts</a>
      <a href="/dev/terminal">Card terminal</a>
      <a href="/dev/deletions">Deletions</a>
      <a href="/dev/mail">Mail</a>
      <a href="/dev/tasks">Periodic tasks</a>
    </nav>
    <main>
      {% for message in messages %}<div class="message {{ message.tags }}" role="status">{{ message }}</div>{% endfor %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
