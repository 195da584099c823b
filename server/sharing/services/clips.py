from datetime import datetime
from uuid import UUID

from django.utils import timezone

from backup.selectors import PLAYABLE_BY_FRIENDS
from common.errors import ApiError
from library.models import Clip, ModerationState
from library.revisions import lock_library, save_with_revision
from library.selectors import get_owned_clip
from sharing.events import send_clip_changed, send_clip_removed


def share_clip(owner_id: UUID, clip_id: UUID) -> Clip:
    with lock_library(owner_id):
        clip = get_owned_clip(owner_id, clip_id)
        if clip.moderation_state == ModerationState.REMOVED:
            raise ApiError(
                409, "clip_removed", "A moderator removed this clip, so it can't be shared."
            )
        if not clip.is_shared_directly:
            mark_clip_shared(clip, is_shared_directly=True)
            send_clip_changed(clip)
        return clip


def unshare_clip(owner_id: UUID, clip_id: UUID) -> Clip:
    """Makes the clip private, also inside shared collections."""
    with lock_library(owner_id):
        clip = get_owned_clip(owner_id, clip_id)
        if clip.shared:
            send_clip_removed(clip)
            mark_clip_private(clip)
        return clip


def publish_clip(clip: Clip) -> None:
    """Announces a shared clip that became playable. Requires `lock_library`."""
    if clip.shared_at is None:
        save_with_revision(clip, shared_at=timezone.now())
    send_clip_changed(clip)


def mark_clip_shared(clip: Clip, *, is_shared_directly: bool) -> None:
    """Requires `lock_library`."""
    save_with_revision(
        clip,
        shared=True,
        is_shared_directly=is_shared_directly,
        shared_at=clip.shared_at or _get_initial_shared_at(clip),
    )


def mark_clip_private(clip: Clip) -> None:
    """Requires `lock_library`."""
    save_with_revision(clip, shared=False, is_shared_directly=False, shared_at=None)


def _get_initial_shared_at(clip: Clip) -> datetime | None:
    is_playable = Clip.objects.filter(PLAYABLE_BY_FRIENDS, id=clip.id).exists()
    return timezone.now() if is_playable else None
