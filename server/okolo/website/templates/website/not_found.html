{% extends "website/layout.html" %}
{% from "website/macros.html" import render_icon %}

{% block title %}{{ labels.not_found_title }}{% endblock %}

{% block content %}
<div class="message">
  {{ render_icon("missing") }}
  <h1>{{ labels.not_found_title }}</h1>
  <p class="muted">{{ labels.not_found_text }}</p>
</div>
{% endblock %}
