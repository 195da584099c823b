{% extends "admin/base_site.html" %}
{% load static %}

{% block dark-mode-vars %}{% endblock %}

{% block responsive %}
  {{ block.super }}
  <link rel="icon" href="{% static 'moderation/logo.png' %}">
  <link rel="stylesheet" href="{% static 'moderation/theme.css' %}">
  <link rel="stylesheet" href="{% static 'moderation/reports.css' %}">
{% endblock %}

{% block branding %}
  <a class="brand" href="{% url 'admin:moderation_report_changelist' %}">
    <img src="{% static 'moderation/logo.png' %}" alt="" width="48" height="48">
    Liftreel <span>Moderation</span>
  </a>
{% endblock %}

{% block nav-breadcrumbs %}{% endblock %}
