from typing import TypeVar
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet

from common.errors import ApiError
from library.models import Clip, ClipTag, Collection, CollectionItem, ExerciseTag, Tombstone

RowT = TypeVar("RowT", ExerciseTag, Clip, Collection)


def get_available_tags(owner_id: UUID) -> QuerySet[ExerciseTag]:
    """Returns the built-in tags and the owner's custom tags."""
    return ExerciseTag.objects.filter(Q(owner_id=owner_id) | Q(owner__isnull=True))


def get_clips_with_tag_ids() -> QuerySet[Clip]:
    tag_ids = ClipTag.objects.filter(clip_id=OuterRef("id")).order_by("id").values("tag_id")
    return Clip.objects.annotate(tag_ids=ArraySubquery(tag_ids))  # type: ignore[no-redef]


def get_collections_with_clip_ids() -> QuerySet[Collection]:
    items = CollectionItem.objects.filter(collection_id=OuterRef("id")).order_by("position")
    clip_ids = ArraySubquery(items.values("clip_id"))
    return Collection.objects.annotate(clip_ids=clip_ids)  # type: ignore[no-redef]


def find_owned_row(rows: QuerySet[RowT], owner_id: UUID, row_id: UUID) -> RowT | None:
    """Returns None for an unused `row_id`. Raises 403 for another user's row, 410 if deleted."""
    entity_type = rows.model.entity_type
    row = rows.filter(id=row_id).first()
    if row is None:
        tombstones = Tombstone.objects.filter(owner_id=owner_id, entity_type=entity_type)
        if tombstones.filter(entity_id=row_id).exists():
            raise ApiError(410, "deleted", f"This {entity_type} was deleted.")
    elif row.owner_id is None:
        raise ApiError(403, "built_in_tag", "Built-in tags can't be changed.")
    elif row.owner_id != owner_id:
        raise ApiError(403, "permission_denied", f"You don't have access to this {entity_type}.")
    return row


def get_owned_row(rows: QuerySet[RowT], owner_id: UUID, row_id: UUID) -> RowT:
    """Like `find_owned_row`, but raises 404 for an unused `row_id`."""
    row = find_owned_row(rows, owner_id, row_id)
    if row is None:
        raise ApiError(404, "not_found", f"This {rows.model.entity_type} isn't in the cloud.")
    return row


def get_owned_tag(owner_id: UUID, tag_id: UUID) -> ExerciseTag:
    return get_owned_row(ExerciseTag.objects.all(), owner_id, tag_id)


def get_available_tag(owner_id: UUID, tag_id: UUID) -> ExerciseTag:
    return get_available_tags(owner_id).filter(id=tag_id).first() or get_owned_tag(owner_id, tag_id)


def get_owned_clip(owner_id: UUID, clip_id: UUID) -> Clip:
    return get_owned_row(get_clips_with_tag_ids(), owner_id, clip_id)


def get_owned_collection(owner_id: UUID, collection_id: UUID) -> Collection:
    return get_owned_row(get_collections_with_clip_ids(), owner_id, collection_id)
