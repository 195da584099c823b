"""The feed merges directly shared clips and shared collections, newest first.

One index-only query chooses a page's candidates, and the visibility queryset then loads them.
Checking visibility first would read every clip that the friends ever shared. A candidate that is
hidden from the viewer makes its page shorter.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, Value

from common.errors import ApiError
from friendships.models import FriendEdge
from friendships.selectors import are_friends
from library.models import Clip, Collection
from sharing.selectors.clips import select_shared_clip
from sharing.selectors.collections import select_shared_collection
from sharing.visibility import Row, get_visible_clips

PAGE_SIZE = 20


class FeedCursor(NamedTuple):
    shared_at: datetime
    id: UUID


class FeedCandidate(NamedTuple):
    shared_at: datetime
    id: UUID
    type: str


class FeedItem(NamedTuple):
    type: str
    row: Row


class FeedPage(NamedTuple):
    results: list[FeedItem]
    next_cursor: FeedCursor | None


def get_feed_page(
    viewer_id: UUID, *, cursor: FeedCursor | None = None, owner_id: UUID | None = None
) -> FeedPage:
    """Returns the next page after `cursor`. Only the last page can be empty."""
    owner_filter = _build_owner_filter(viewer_id, owner_id)
    while True:
        candidates, cursor = _find_candidates(owner_filter & _build_cursor_filter(cursor))
        items = _load_visible_items(viewer_id, candidates)
        if items or cursor is None:
            return FeedPage(items, cursor)


def _build_owner_filter(viewer_id: UUID, owner_id: UUID | None) -> Q:
    if owner_id is None:
        return Q(owner_id__in=FriendEdge.objects.filter(user_id=viewer_id).values("friend_id"))
    if not are_friends(viewer_id, owner_id):
        raise ApiError(403, "not_friends", "This person isn't in your crew.")
    return Q(owner_id=owner_id)


def _build_cursor_filter(cursor: FeedCursor | None) -> Q:
    if cursor is None:
        return Q(shared_at__isnull=False)
    is_older = Q(shared_at__lt=cursor.shared_at) | Q(id__lt=cursor.id)
    return Q(shared_at__lte=cursor.shared_at) & is_older


def _find_candidates(condition: Q) -> tuple[list[FeedCandidate], FeedCursor | None]:
    clips = Clip.objects.filter(condition, is_shared_directly=True)
    collections = Collection.objects.filter(condition)
    rows = clips.values_list("shared_at", "id", Value("clip")).union(
        collections.values_list("shared_at", "id", Value("collection")), all=True
    )
    # One extra row shows whether a next page exists.
    candidates = list(map(FeedCandidate._make, rows.order_by("-shared_at", "-id")[: PAGE_SIZE + 1]))
    if len(candidates) <= PAGE_SIZE:
        return candidates, None
    last_candidate = candidates[PAGE_SIZE - 1]
    return candidates[:PAGE_SIZE], FeedCursor(last_candidate.shared_at, last_candidate.id)


def _load_visible_items(viewer_id: UUID, candidates: list[FeedCandidate]) -> list[FeedItem]:
    rows: dict[tuple[str, UUID], Row] = {}
    if ids := [candidate.id for candidate in candidates if candidate.type == "clip"]:
        clips = get_visible_clips(viewer_id, select_shared_clip)
        rows |= {("clip", row["id"]): row for row in clips.filter(id__in=ids)}
    if ids := [candidate.id for candidate in candidates if candidate.type == "collection"]:
        collections = get_visible_clips(viewer_id, select_shared_collection)
        rows |= {
            ("collection", row["collection_id"]): row
            for row in collections.filter(collection_id__in=ids)
        }
    return [
        FeedItem(candidate.type, row)
        for candidate in candidates
        if (row := rows.get((candidate.type, candidate.id)))
    ]
