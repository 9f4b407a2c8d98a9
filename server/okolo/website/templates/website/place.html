{% extends "website/layout.html" %}
{% from "website/macros.html" import render_fact, render_icon, render_thumbnail %}

{% block title %}{{ place.name }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="static/place.css" />
<link rel="canonical" href="{{ place.page_url }}" />
<meta name="description" content="{{ place.description | truncate(160) }}" />
<meta property="og:title" content="{{ place.name }}" />
{% if place.photos %}<meta property="og:image" content="{{ place.photos[0].url }}" />{% endif %}
{% endblock %}

{% block content %}
{% if place.photos %}
<section class="gallery" aria-label="{{ labels.photos }}" tabindex="0">
  {% for photo in place.photos %}
  <figure>
    <img src="{{ photo.url }}" alt="{{ labels.photo }} {{ loop.index }}: {{ place.name }}"
      loading="{{ 'eager' if loop.first else 'lazy' }}" />
    {% if loop.length > 1 %}<figcaption>{{ loop.index }} / {{ loop.length }}</figcaption>{% endif %}
  </figure>
  {% endfor %}
</section>
{% else %}
<div class="no-photo">{{ render_icon(place.category) }}</div>
{% endif %}

<article>
  <h1>{{ place.name }}</h1>
  <p class="category">
    {{ render_icon(place.category) }}{{ category_names[place.category] }}
  </p>

  {% if place.audio %}
  <section class="audio" aria-label="{{ labels.audio_guide }}">
    <h2>{{ render_icon("headphones") }}{{ place.audio.title }}</h2>
    <audio controls preload="metadata" src="{{ place.audio.url }}"></audio>
    {% if place.audio.language != language %}
    <p class="muted">{{ labels.recording_language }}: {{ language_names[place.audio.language] }}</p>
    {% endif %}
    {% if place.audio.transcript %}
    <details>
      <summary>{{ labels.transcript }}</summary>
      <p class="text">{{ place.audio.transcript }}</p>
    </details>
    {% endif %}
  </section>
  {% endif %}

  {% if place.description %}<p class="text">{{ place.description }}</p>{% endif %}

  <dl>
    {% if place.opening_notes %}
    {% call render_fact("clock", labels.opening_hours) %}{{ place.opening_notes }}{% endcall %}
    {% endif %}
    {% if place.address_text %}
    {% call render_fact("address", labels.address) %}{{ place.address_text }}{% endcall %}
    {% endif %}
    {% if place.phone %}
    {% call render_fact("phone", labels.phone) %}{{ place.phone }}{% endcall %}
    {% endif %}
    {% call render_fact("compass", labels.coordinates) -%}
    {{ "%.5f, %.5f" | format(place.lat, place.lon) }}
    {%- endcall %}
  </dl>

  {% if place.phone or place.website %}
  <p class="actions">
    {% if place.phone %}
    <a href="tel:{{ dial_string }}">{{ render_icon("phone") }}{{ labels.call }}</a>
    {% endif %}
    {% if place.website %}
    <a href="{{ place.website }}">{{ render_icon("globe") }}{{ labels.website }}</a>
    {% endif %}
  </p>
  {% endif %}

  {% if events %}
  <section>
    <h2>{{ labels.events_here }}</h2>
    <ul class="events">
      {% for event in events %}
      <li>
        {{ render_thumbnail(event.photo, "calendar") }}
        <p><strong>{{ event.title }}</strong><span class="muted">{{ event.period }}</span></p>
      </li>
      {% endfor %}
    </ul>
  </section>
  {% endif %}

  {% if nearby_places %}
  <section>
    <h2>{{ labels.nearby }}</h2>
    <ul class="nearby">
      {% for item in nearby_places %}
      <li>
        <a href="{{ item.id }}?lang={{ language }}">
          {{ render_thumbnail(item.photos | first, item.category) }}
          <strong>{{ item.name }}</strong>
          <span class="muted">{{ category_names[item.category] }}</span>
        </a>
      </li>
      {% endfor %}
    </ul>
  </section>
  {% endif %}
</article>
{% endblock %}

{% block credits %}
{% if is_from_osm %}
<p><a href="https://www.openstreetmap.org/copyright">{{ labels.osm_credit }}</a></p>
{% endif %}
{% endblock %}
