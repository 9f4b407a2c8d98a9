{% macro render_icon(name) %}{% include "website/icons/" ~ name ~ ".svg" %}{% endmacro %}

{% macro render_thumbnail(photo, icon_name) %}
{% if photo %}
<img class="thumbnail" src="{{ photo.thumbnail_url }}" alt="" loading="lazy" />
{% else %}
<span class="thumbnail">{{ render_icon(icon_name) }}</span>
{% endif %}
{% endmacro %}

{% macro render_fact(icon_name, label) %}
<div>
  <dt>{{ render_icon(icon_name) }}<span class="visually-hidden">{{ label }}</span></dt>
  <dd class="text">{{ caller() }}</dd>
</div>
{% endmacro %}
