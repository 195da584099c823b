"""Hooks for later apps. Each is sent inside `lock_library`, so receivers share the transaction."""

from django.dispatch import Signal

# Arguments: clip. Sent before the deletion, while related rows still exist.
clip_deleting = Signal()

# Arguments: clip. Sent after the owner edited any field or tag.
clip_updated = Signal()

# Arguments: clip.
clip_trim_changed = Signal()

# Arguments: collection, added_clip_ids, removed_clip_ids.
collection_clips_changed = Signal()

# Arguments: collection, clip_ids. Sent after the deletion; `collection` keeps its field values.
collection_deleted = Signal()
