<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · {{ town_name }}</title>
    <link rel="stylesheet" href="static/layout.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <span class="town-name">{{ town_name }}</span>
      <nav aria-label="{{ labels.language }}">
        {% for code, name in language_names.items() %}
        <a href="?lang={{ code }}" hreflang="{{ code }}" lang="{{ code }}" aria-label="{{ name }}"
          aria-current="{{ 'page' if code == language else 'false' }}">{{ code }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <p>{{ labels.app_hint }}</p>
      {% block credits %}{% endblock %}
    </footer>
  </body>
</html>
