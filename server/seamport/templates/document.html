{#- The page of every printed document. It requires `company`, `reference` and `stamp` (a warning, or None). -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=842" />
    <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
    <title>{{ reference }}</title>
    <style>
{% include "document.css" %}
    </style>
  </head>
  <body>
    <main>
      <header>
        <div class="letterhead">
          <strong>{{ company.english_name or company.name }}</strong>
          <div>{{ company.address.splitlines() | join(", ") }}</div>
          <div>{{ [company.phone, company.email] | select | join(" · ") }}</div>
        </div>
        <h1>{% block title required %}{% endblock %}</h1>
      </header>
      {% if stamp %}
      <div class="stamp">{{ stamp }}</div>
      {% endif %}
      {% block content required %}{% endblock %}
    </main>
  </body>
</html>
