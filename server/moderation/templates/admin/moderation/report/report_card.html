{% load signed_urls %}
<article class="report" aria-labelledby="title-{{ report.id }}">
  <div class="report-media">
    {% with copy=report.clip.cloud_copy %}
      {% if copy.shared_rendition_key %}
        <video controls playsinline preload="none" aria-label="Reported clip" src="{{ copy.shared_rendition_key|sign_url }}" poster="{{ copy.poster_key|sign_url }}"></video>
      {% elif report.clip_fingerprint %}
        <p>The owner deleted this clip.</p>
      {% else %}
        <p>This report is about the person, not a clip.</p>
      {% endif %}
    {% endwith %}
  </div>

  <div class="report-body">
    <div class="badges">
      <span class="badge danger">{{ report.get_reason_display }}</span>
      {% if report.clip.moderation_state == "underReview" %}
        <span class="badge warning">Hidden until reviewed</span>
      {% elif report.clip.moderation_state == "removed" %}
        <span class="badge">Removed from sharing</span>
      {% endif %}
    </div>
    <h2 id="title-{{ report.id }}">
      {{ report.target_user.display_name }} <span>{{ report.target_user.email }}</span>
    </h2>
    {% if report.text %}<blockquote>{{ report.text|linebreaksbr }}</blockquote>{% endif %}

    <dl>
      <dt>Reported by</dt>
      <dd>{{ report.reporter.display_name }} ({{ report.reporter.email }})</dd>
      <dt>Received</dt>
      <dd><a href="{% url 'admin:moderation_report_change' report.id %}">{{ report.created_at|date:"j M Y, H:i e" }}</a> ({{ report.created_at|timesince }} ago)</dd>
      <dt>All reports</dt>
      <dd>{% if report.clip %}{{ report.clip_report_count }} of this clip, {% endif %}{{ report.user_report_count }} against this account</dd>
      {% if report.reviewed_at %}
        <dt>{{ report.get_status_display }}</dt>
        <dd>{{ report.reviewed_at|date:"j M Y, H:i e" }}{% if report.reviewed_by %} by {{ report.reviewed_by.email }}{% endif %}</dd>
      {% endif %}
    </dl>

    {% if report.status == "open" %}
      {% include "admin/moderation/report/decision_form.html" %}
    {% endif %}
  </div>
</article>
