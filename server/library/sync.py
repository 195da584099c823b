"""Builds the pages of GET /sync."""

from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from library.models import Clip, Collection, ExerciseTag, Tombstone
from library.selectors import RowT, get_clips_with_tag_ids, get_collections_with_clip_ids

PAGE_SIZE = 500


@dataclass(frozen=True)
class SyncPage:
    cursor: int
    sync_epoch: int
    has_more: bool = False
    tags: list[ExerciseTag] = field(default_factory=list)
    clips: list[Clip] = field(default_factory=list)
    collections: list[Collection] = field(default_factory=list)
    tombstones: list[Tombstone] = field(default_factory=list)


def get_sync_page(owner: User, cursor: int) -> SyncPage:
    """Returns the first PAGE_SIZE changes with a revision above `cursor`, and their references."""
    if cursor >= owner.sync_revision:
        return SyncPage(cursor=owner.sync_revision, sync_epoch=owner.sync_epoch)

    revisions = (cursor + 1, _find_last_revision(owner, cursor))
    # Referrers are read first: a referenced row that changes between the queries is still found.
    collections = _load_rows(get_collections_with_clip_ids().filter(owner=owner), revisions, set())
    clip_ids = {clip_id for collection in collections for clip_id in collection.clip_ids}
    clips = _load_rows(get_clips_with_tag_ids().filter(owner=owner), revisions, clip_ids)
    tag_ids = {tag_id for clip in clips for tag_id in clip.tag_ids}
    return SyncPage(
        cursor=revisions[1],
        sync_epoch=owner.sync_epoch,
        has_more=revisions[1] < owner.sync_revision,
        tags=_load_rows(owner.tags.all(), revisions, tag_ids),
        clips=clips,
        collections=collections,
        tombstones=list(owner.tombstones.filter(revision__range=revisions).order_by("revision")),
    )


def _find_last_revision(owner: User, cursor: int) -> int:
    first_query, *other_queries = (
        rows.filter(revision__range=(cursor + 1, owner.sync_revision))
        .order_by("revision")
        .values_list("revision", flat=True)[:PAGE_SIZE]
        for rows in (owner.tags, owner.clips, owner.collections, owner.tombstones)
    )
    revisions: list[int] = sorted(first_query.union(*other_queries, all=True))
    return revisions[PAGE_SIZE - 1] if len(revisions) >= PAGE_SIZE else owner.sync_revision


def _load_rows(
    rows: QuerySet[RowT], revisions: tuple[int, int], referenced_ids: set[UUID]
) -> list[RowT]:
    """Returns the rows in the inclusive range `revisions`, plus referenced rows of later pages.

    Sending those early lets a device apply each page by itself with foreign keys enforced.
    """
    page_rows = list(rows.filter(revision__range=revisions).order_by("revision"))
    missing_ids = referenced_ids - {row.id for row in page_rows}
    later_rows = rows.filter(id__in=missing_ids, revision__gt=revisions[1]).order_by("revision")
    return page_rows + list(later_rows)
