from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import F, Sum

from common.errors import ApiError
from sharing.selectors.clips import TRIMMED_DURATION_SEC, select_shared_clip
from sharing.visibility import ClipQuerySet, Row, get_visible_clips


def select_shared_collection(clips: ClipQuerySet) -> ClipQuerySet:
    """The projection for SharedCollectionSerializer: visible clips grouped by shared collection.

    A collection without a visible clip therefore has no row.
    """
    collections: ClipQuerySet = (
        clips.annotate(collection_shared_at=F("collection_items__collection__shared_at"))
        .filter(collection_shared_at__isnull=False)
        .values(
            "owner_id",
            "collection_shared_at",
            collection_id=F("collection_items__collection_id"),
            name=F("collection_items__collection__name"),
            kind=F("collection_items__collection__kind"),
            owner_name=F("owner__display_name"),
        )
        .annotate(
            clip_ids=ArrayAgg("id", order_by="collection_items__position"),
            total_duration_sec=Sum(TRIMMED_DURATION_SEC),
            poster_keys=ArrayAgg("cloud_copy__poster_key", order_by="collection_items__position"),
        )
    )
    return collections


def get_shared_collection(viewer_id: UUID, collection_id: UUID) -> Row:
    """Returns the collection with its visible `clips` in order."""
    collections = get_visible_clips(viewer_id, select_shared_collection)
    rows = list(collections.filter(collection_id=collection_id))
    if not rows:
        raise ApiError(403, "collection_unavailable", "This collection isn't available.")
    clips = (
        get_visible_clips(viewer_id, select_shared_clip)
        .filter(collection_items__collection_id=collection_id)
        .order_by("collection_items__position")
    )
    return {**rows[0], "clips": list(clips)}
