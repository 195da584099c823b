"""Hooks for later apps. Each is sent inside `lock_library`, so receivers share the transaction."""

from django.dispatch import Signal

# Arguments: clip. Sent when the clip starts to satisfy `PLAYABLE_BY_FRIENDS`: after its first
# processing, and again after each trim change.
clip_became_playable = Signal()

# Arguments: owner_id. Sent before "Remove cloud copies" deletes the owner's library rows.
cloud_copies_removing = Signal()
