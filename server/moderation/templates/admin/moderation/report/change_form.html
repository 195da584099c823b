{% extends "admin/base_site.html" %}

{% block content_subtitle %}{% endblock %}

{% block content %}
  {% include "admin/moderation/report/report_card.html" with report=original %}
{% endblock %}
