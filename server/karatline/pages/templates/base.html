<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#143f45" />
    <title>{% block title %}{% endblock %} · Karatline</title>
    <link rel="stylesheet" href="static/pages.css" />
  </head>
  <body>
    <header>
      <p class="wordmark">Karatline</p>
      <p class="tagline">Trade ordering</p>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
