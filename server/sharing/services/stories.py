from uuid import UUID

from sharing.models import StoryView
from sharing.visibility import lock_visible_clip


def mark_clip_viewed(viewer_id: UUID, clip_id: UUID) -> None:
    with lock_visible_clip(viewer_id, clip_id):
        StoryView.objects.bulk_create(
            [StoryView(viewer_id=viewer_id, clip_id=clip_id)], ignore_conflicts=True
        )
