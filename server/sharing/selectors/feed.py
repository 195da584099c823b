"""The feed merges directly shared clips and shared collections, newest first, in two queries."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from common.errors import ApiError
from friendships.selectors import are_friends
from sharing.selectors.clips import select_shared_clip
from sharing.selectors.collections import select_shared_collection
from sharing.visibility import ClipQuerySet, Row, get_visible_clips

PAGE_SIZE = 20
# One extra row shows whether a next page exists.
FETCH_LIMIT = PAGE_SIZE + 1


class FeedCursor(NamedTuple):
    shared_at: datetime
    id: UUID


class FeedItem(NamedTuple):
    cursor: FeedCursor
    type: str
    row: Row


class FeedPage(NamedTuple):
    results: list[FeedItem]
    next_cursor: FeedCursor | None


def get_feed_page(
    viewer_id: UUID, *, cursor: FeedCursor | None = None, owner_id: UUID | None = None
) -> FeedPage:
    clips = get_visible_clips(viewer_id, _select_feed_clip)
    collections = get_visible_clips(viewer_id, _select_feed_collection)
    if owner_id:
        if not are_friends(viewer_id, owner_id):
            raise ApiError(403, "not_friends", "This person isn't in your crew.")
        clips = clips.filter(owner_id=owner_id)
        collections = collections.filter(owner_id=owner_id)
    if cursor:
        clips = clips.filter(_is_older_than(cursor, "shared_at", "id"))
        collections = collections.filter(
            _is_older_than(cursor, "collection_shared_at", "collection_id")
        )
    items = _fetch_items(clips, collections)
    next_cursor = items[PAGE_SIZE - 1].cursor if len(items) > PAGE_SIZE else None
    return FeedPage(items[:PAGE_SIZE], next_cursor)


def _fetch_items(clips: ClipQuerySet, collections: ClipQuerySet) -> list[FeedItem]:
    items = [
        FeedItem(FeedCursor(row["shared_at"], row["id"]), "clip", row)
        for row in clips[:FETCH_LIMIT]
    ]
    if len(items) == FETCH_LIMIT:
        # Older collections cannot be on this page, so PostgreSQL need not aggregate them.
        collections = collections.filter(collection_shared_at__gte=items[-1].cursor.shared_at)
    items += [
        FeedItem(FeedCursor(row["collection_shared_at"], row["collection_id"]), "collection", row)
        for row in collections[:FETCH_LIMIT]
    ]
    return sorted(items, key=lambda item: item.cursor, reverse=True)


def _is_older_than(cursor: FeedCursor, time_field: str, id_field: str) -> Q:
    return Q((f"{time_field}__lte", cursor.shared_at)) & (
        Q((f"{time_field}__lt", cursor.shared_at)) | Q((f"{id_field}__lt", cursor.id))
    )


def _select_feed_clip(clips: ClipQuerySet) -> ClipQuerySet:
    return select_shared_clip(clips.filter(is_shared_directly=True)).order_by("-shared_at", "-id")


def _select_feed_collection(clips: ClipQuerySet) -> ClipQuerySet:
    return select_shared_collection(clips).order_by("-collection_shared_at", "-collection_id")
