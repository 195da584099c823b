from collections.abc import Sequence
from typing import Any
from uuid import UUID

from common.errors import ApiError
from library.models import Clip, ClipTag
from library.revisions import (
    allocate_revision,
    delete_with_tombstone,
    lock_library,
    save_with_revision,
)
from library.selectors import find_owned_row, get_available_tags, get_owned_clip
from library.signals import clip_deleting, clip_trim_changed, clip_updated


def create_clip(
    owner_id: UUID, clip_id: UUID, *, tag_ids: Sequence[UUID] = (), **fields: Any
) -> bool:
    """Returns False, and changes nothing, if `clip_id` exists."""
    with lock_library(owner_id):
        if find_owned_row(Clip.objects.all(), owner_id, clip_id):
            return False
        _reject_duplicate_fingerprint(owner_id, clip_id, fields.get("fingerprint"))
        clip = Clip.objects.create(
            id=clip_id, owner_id=owner_id, revision=allocate_revision(owner_id), **fields
        )
        _add_tags(clip, tag_ids)
    return True


def update_clip(
    owner_id: UUID,
    clip_id: UUID,
    *,
    add_tag_ids: Sequence[UUID] = (),
    remove_tag_ids: Sequence[UUID] = (),
    **changes: Any,
) -> None:
    with lock_library(owner_id):
        clip = get_owned_clip(owner_id, clip_id)
        _reject_duplicate_fingerprint(owner_id, clip_id, changes.get("fingerprint"))
        previous_trim = clip.trim
        clip.clip_tags.filter(tag_id__in=remove_tag_ids).delete()
        _add_tags(clip, add_tag_ids)
        save_with_revision(clip, **changes)
        if clip.trim != previous_trim:
            clip_trim_changed.send(Clip, clip=clip)
        clip_updated.send(Clip, clip=clip)


def delete_clip(owner_id: UUID, clip_id: UUID) -> None:
    """The clip's collections keep their revisions: devices remove the items on the tombstone."""
    with lock_library(owner_id):
        clip = get_owned_clip(owner_id, clip_id)
        clip_deleting.send(Clip, clip=clip)
        delete_with_tombstone(clip)


def _add_tags(clip: Clip, tag_ids: Sequence[UUID]) -> None:
    """Ignores ids of deleted tags and of other users' tags."""
    tags = get_available_tags(clip.owner_id).filter(id__in=tag_ids)
    valid_ids = set(tags.values_list("id", flat=True))
    ClipTag.objects.bulk_create(
        [ClipTag(clip=clip, tag_id=tag_id) for tag_id in tag_ids if tag_id in valid_ids],
        ignore_conflicts=True,
    )


def _reject_duplicate_fingerprint(owner_id: UUID, clip_id: UUID, fingerprint: str | None) -> None:
    if fingerprint is None:
        return
    other_clips = Clip.objects.filter(owner_id=owner_id).exclude(id=clip_id)
    if duplicate := other_clips.filter(fingerprint=fingerprint).first():
        message = "This video is already in your library."
        raise ApiError(409, "duplicate_fingerprint", message, existing_id=duplicate.id)
