{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<h1>Your privacy</h1>
<p>
  {{ supplier.name or "Your supplier" }} runs Karatline and holds your data on its own server, to
  take and fulfil your trade orders. It is linked to your account. It is not sold, and not used for
  advertising or tracking.
</p>

<h2>What is held, and why</h2>
<dl>
  <dt>Contact info</dt>
  <dd>
    Your business name, contact person, e-mail, phone, delivery address and tax ID, so your supplier
    can reach you, deliver and invoice.
  </dd>
  <dt>Your content</dt>
  <dd>
    Your wishlist, cart, remarks, orders, notes and notifications, so they are the same on all your
    phones. A photo that you search with is compared with the catalogue and never stored.
  </dd>
  <dt>Identifiers</dt>
  <dd>
    Your user ID, the name and last use of each signed-in phone, and a notification token, to sign
    you in and notify you. Your password is stored only as a hash. No advertising or hardware ID is
    collected.
  </dd>
  <dt>On your phone only</dt>
  <dd>
    Viewed designs, recent searches, drafts and quotations, including your customers' names. Signing
    out erases them.
  </dd>
</dl>
<p>
  Design codes are read on the phone by Google's ML Kit. It sends Google diagnostics, such as the
  phone's model, an installation ID and the scanner's performance, but no pictures and nothing from
  your account.
</p>

<h2>How long it is kept</h2>
<p>
  Your data is kept until you delete your account. A phone that has not been used for 60 days is
  signed out and forgotten. Records of failed sign-ins and reset links are erased within an hour.
  The server's log records the network address and path of each request.
</p>

<h2>See, correct or download it</h2>
<p>
  In the app, open Profile. Contact details lets you correct your data, and Your data shows it and
  downloads all of it as one file.
</p>

<h2 id="deletion">Delete your account</h2>
<p>
  In the app, open Profile, then Your data, then Delete my account. Every order must be delivered or
  cancelled first. If you cannot use the app, ask your supplier
  {%- if supplier.phone %} on
  <a href="tel:{{ supplier.phone | replace(' ', '') }}">{{ supplier.phone }}</a>{% endif %}
  to delete the account for you.
</p>
<p>
  Deletion erases your contact details, wishlist, cart, remarks, notes, notifications and signed-in
  phones. For its accounts, your supplier keeps the figures of your past orders, with your business
  name and tax ID.
</p>
{% endblock %}
