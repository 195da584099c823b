from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.utils import timezone

from library.models import Clip, Collection, CollectionItem
from library.revisions import (
    allocate_revision,
    delete_with_tombstone,
    lock_library,
    save_with_revision,
)
from library.selectors import find_owned_row, get_owned_collection
from library.signals import collection_clips_changed, collection_deleted


def create_collection(
    owner_id: UUID, collection_id: UUID, *, clip_ids: Sequence[UUID] = (), **fields: Any
) -> bool:
    """Returns False, and changes nothing, if `collection_id` exists."""
    with lock_library(owner_id):
        if find_owned_row(Collection.objects.all(), owner_id, collection_id):
            return False
        collection = Collection.objects.create(
            id=collection_id, owner_id=owner_id, revision=allocate_revision(owner_id), **fields
        )
        _replace_items(collection, _filter_owned_clip_ids(owner_id, clip_ids))
    return True


def update_collection(
    owner_id: UUID,
    collection_id: UUID,
    *,
    add_clip_ids: Sequence[UUID] = (),
    remove_clip_ids: Sequence[UUID] = (),
    clip_order: Sequence[UUID] = (),
    **changes: Any,
) -> None:
    """Applies removals, additions, then `clip_order`. Members absent from `clip_order` go last."""
    with lock_library(owner_id):
        collection = get_owned_collection(owner_id, collection_id)
        removed_ids = set(remove_clip_ids)
        kept_ids = [clip_id for clip_id in collection.clip_ids if clip_id not in removed_ids]
        member_ids = dict.fromkeys([*kept_ids, *_filter_owned_clip_ids(owner_id, add_clip_ids)])
        positions = {clip_id: position for position, clip_id in enumerate(clip_order)}
        clip_ids = sorted(member_ids, key=lambda clip_id: positions.get(clip_id, len(clip_order)))

        save_with_revision(collection, updated_at=timezone.now(), **changes)
        if clip_ids != collection.clip_ids:
            _change_clips(collection, clip_ids)


def delete_collection(owner_id: UUID, collection_id: UUID) -> None:
    with lock_library(owner_id):
        collection = get_owned_collection(owner_id, collection_id)
        delete_with_tombstone(collection)
        collection_deleted.send(Collection, collection=collection, clip_ids=collection.clip_ids)


def _change_clips(collection: Collection, clip_ids: list[UUID]) -> None:
    previous_ids, current_ids = set(collection.clip_ids), set(clip_ids)
    _replace_items(collection, clip_ids)
    if current_ids != previous_ids:
        collection_clips_changed.send(
            Collection,
            collection=collection,
            added_clip_ids=current_ids - previous_ids,
            removed_clip_ids=previous_ids - current_ids,
        )


def _replace_items(collection: Collection, clip_ids: list[UUID]) -> None:
    collection.items.all().delete()
    CollectionItem.objects.bulk_create(
        CollectionItem(collection=collection, clip_id=clip_id, position=position)
        for position, clip_id in enumerate(clip_ids)
    )
    collection.clip_ids = clip_ids


def _filter_owned_clip_ids(owner_id: UUID, clip_ids: Sequence[UUID]) -> list[UUID]:
    """Drops repeated ids, deleted clips and other users' clips, and preserves the order."""
    clips = Clip.objects.filter(owner_id=owner_id, id__in=clip_ids)
    owned_ids = set(clips.values_list("id", flat=True))
    return [clip_id for clip_id in dict.fromkeys(clip_ids) if clip_id in owned_ids]
