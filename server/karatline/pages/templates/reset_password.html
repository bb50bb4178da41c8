{% extends "base.html" %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
<form id="form" method="post" novalidate>
  <h1>Choose a new password</h1>
  <p class="secondary">Saving it signs you out on all your phones.</p>
  <noscript><p class="error">Turn on JavaScript to use this page.</p></noscript>
  <label for="password">New password</label>
  <input id="password" type="password" autocomplete="new-password" aria-describedby="hint error" />
  <p id="hint" class="hint">At least {{ min_password_length }} characters.</p>
  <label for="confirmation">Repeat new password</label>
  <input id="confirmation" type="password" autocomplete="new-password" aria-describedby="error" />
  <p id="error" class="error" role="alert"></p>
  <button id="submit" type="submit">Save password</button>
</form>
<section id="saved" tabindex="-1" hidden>
  <h1>Password saved</h1>
  <p class="secondary">Open Karatline on your phone and sign in with your new password.</p>
</section>
<section id="expired" tabindex="-1" hidden>
  <h1>This link no longer works</h1>
  <p class="secondary">
    It has expired or has been used. Open Karatline and tap Forgot password to get a new one.
  </p>
</section>
<script type="module" src="static/reset-password.js"></script>
{% endblock %}
