{% extends "admin/base_site.html" %}
{% load admin_list %}

{% block content %}
  <div class="queue-toolbar">
    <nav class="status-tabs" aria-label="Report status">
      {% for tab_status, count in counts.items %}
        <a href="?status={{ tab_status }}" {% if tab_status == status %}aria-current="page"{% endif %}>
          {{ tab_status|capfirst }} <span>{{ count }}</span>
        </a>
      {% endfor %}
    </nav>
    <form role="search">
      <input type="hidden" name="status" value="{{ status }}">
      <input type="search" name="q" value="{{ cl.query }}" aria-label="Search reports" placeholder="Search by name, email or text">
    </form>
  </div>

  {% for report in cl.result_list %}
    {% include "admin/moderation/report/report_card.html" %}
  {% empty %}
    <div class="empty-queue">
      {% if cl.query %}
        <h2>No {{ status }} reports match “{{ cl.query }}”</h2>
        <p><a href="?status={{ status }}">Clear the search</a></p>
      {% else %}
        <h2>No {{ status }} reports</h2>
        <p>{% if status == "open" %}New reports appear here, oldest first.{% else %}Reports move here after a decision.{% endif %}</p>
      {% endif %}
    </div>
  {% endfor %}

  {% if cl.multi_page %}{% pagination cl %}{% endif %}
{% endblock %}
