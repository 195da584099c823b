"""The one definition of which clips a user may see of other users."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet

from backup.selectors import PLAYABLE_BY_FRIENDS
from common.errors import ApiError
from friendships.locks import lock_friendships
from library.models import Clip, ModerationState

# Annotated querysets and their `values()` rows have no static shape.
ClipQuerySet = QuerySet[Any, Any]
Row = dict[str, Any]
Projection = Callable[[ClipQuerySet], ClipQuerySet]


class ClipUnavailableError(ApiError):
    """Identical for every cause, so that it reveals neither a block nor the clip's existence."""

    def __init__(self) -> None:
        super().__init__(403, "clip_unavailable", "This clip isn't available.")


def get_visible_clips(viewer_id: UUID, projection: Projection | None = None) -> ClipQuerySet:
    """Returns the friends' clips that `viewer_id` may see.

    `projection` is a module-level function that adds columns and can refer to the `viewer_id`
    alias. It runs once per process, because building subqueries costs more than executing them.
    """
    return _get_clip_viewer_pairs(projection).filter(viewer_id=viewer_id)


def get_visible_clip(viewer_id: UUID, clip_id: UUID) -> Row:
    """Returns the `_select_summary` columns of the clip, or raises ClipUnavailableError."""
    return _get_clip_row(get_visible_clips(viewer_id, _select_summary), clip_id)


@contextmanager
def lock_visible_clip(viewer_id: UUID, clip_id: UUID) -> Iterator[Row]:
    """Like `get_visible_clip`, in a transaction that a block or the clip's deletion waits for."""
    with lock_friendships(shared=True):
        yield _get_clip_row(get_visible_clips(viewer_id, _select_locked_summary), clip_id)


def get_viewer_ids(clip_id: UUID) -> list[UUID]:
    """Returns the users who may see the clip."""
    pairs = _get_clip_viewer_pairs(None).filter(id=clip_id, viewer_id__isnull=False)
    return list(pairs.values_list(F("viewer_id"), flat=True))


@cache
def _get_clip_viewer_pairs(projection: Projection | None) -> ClipQuerySet:
    # A FriendEdge implies an active friendship, no block in either direction and live accounts.
    pairs = (
        Clip.objects.alias(viewer_id=F("owner__friend_edges__friend_id"))
        .filter(
            PLAYABLE_BY_FRIENDS,
            shared=True,
            shared_at__isnull=False,
            moderation_state=ModerationState.VISIBLE,
        )
        .exclude(reports__reporter_id=F("viewer_id"))
    )
    return projection(pairs) if projection else pairs


def _select_summary(clips: ClipQuerySet) -> ClipQuerySet:
    return clips.values(
        "id", "owner_id", "is_pr", rendition_key=F("cloud_copy__shared_rendition_key")
    )


def _select_locked_summary(clips: ClipQuerySet) -> ClipQuerySet:
    return _select_summary(clips.select_for_update(of=["self"], no_key=True))


def _get_clip_row(clips: ClipQuerySet, clip_id: UUID) -> Row:
    try:
        row: Row = clips.get(id=clip_id)
    except Clip.DoesNotExist as error:
        raise ClipUnavailableError from error
    return row
