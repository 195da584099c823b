<form class="decisions" method="post" action="{% url 'admin:moderation_report_decision' report.id %}">
  {% csrf_token %}
  <button name="decision" value="dismiss">Dismiss</button>

  {% if report.clip_fingerprint %}
    <button type="button" class="danger" popovertarget="remove-clip-{{ report.id }}">Remove clip</button>
    <dialog popover id="remove-clip-{{ report.id }}" aria-label="Remove this clip?">
      <h3>Remove this clip?</h3>
      <p>It can never be shared again. {{ report.target_user.display_name }} keeps their own copy.</p>
      <button type="button" popovertarget="remove-clip-{{ report.id }}" autofocus>Cancel</button>
      <button class="danger" name="decision" value="remove_clip">Remove clip for good</button>
    </dialog>
  {% endif %}

  <button type="button" class="danger" popovertarget="remove-account-{{ report.id }}">Remove account</button>
  <dialog popover id="remove-account-{{ report.id }}" aria-label="Remove this account?">
    <h3>Remove this account?</h3>
    <p>{{ report.target_user.email }} is signed out everywhere. Their cloud videos, friendships and reports are deleted. This can’t be undone.</p>
    <button type="button" popovertarget="remove-account-{{ report.id }}" autofocus>Cancel</button>
    <button class="danger" name="decision" value="remove_account">Remove account for good</button>
  </dialog>
</form>
