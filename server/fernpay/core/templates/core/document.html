<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>{{ title }}</title>
    <style>
      @page {
        size: A4;
        margin: 20mm 18mm;
        font: 8pt "Noto Sans", sans-serif;
        color: #526b5d;
        @bottom-left { content: "Issued through Fernpay"; }
        @bottom-right { content: "Page " counter(page) " of " counter(pages); }
      }
      body { margin: 0; font: 10pt/1.5 "Noto Sans", sans-serif; color: #0f172a; overflow-wrap: break-word; }
      .brand { font-size: 15pt; font-weight: 700; color: #033921; }
      .brand svg { width: 26pt; height: 26pt; margin-right: 4pt; vertical-align: -8pt; }
      h1 { margin: 18pt 0 2pt; font-size: 20pt; line-height: 1.25; }
      h2 { margin: 18pt 0 4pt; font-size: 12pt; color: #075331; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 6pt 8pt 6pt 0; border-bottom: 0.5pt solid #dce8df; text-align: left; vertical-align: top; }
      th { font-weight: 400; color: #526b5d; }
      tr { break-inside: avoid; }
      .amount { padding: 6pt 0 6pt 8pt; text-align: right; white-space: nowrap; }
      .total th, .total td { border-bottom: 0; font-weight: 700; color: #0f172a; }
      .secondary { color: #526b5d; }
      .panel { margin: 14pt 0; padding: 12pt 14pt; border-radius: 9pt; background: #edf6ee; }
      .figure { font-size: 20pt; font-weight: 700; color: #033921; }
      .fixed, .facts { table-layout: fixed; }
      .fixed .amount { width: 84pt; }
      .facts th { width: 100pt; }
      .compact { font-size: 9pt; }
      .compact th, .compact td { padding-top: 3pt; padding-bottom: 3pt; }
    </style>
  </head>
  <body>
    <div class="brand">{{ icon_svg|safe }} Fernpay</div>
    <h1>{{ title }}</h1>
    {% block content %}{% endblock %}
  </body>
</html>
