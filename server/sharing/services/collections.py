from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from library.models import Clip, Collection, ModerationState
from library.revisions import lock_library, save_with_revision
from library.selectors import get_owned_collection
from sharing.events import send_feed_changed
from sharing.services.clips import mark_clip_private, mark_clip_shared


def share_collection(
    owner_id: UUID, collection_id: UUID, *, clip_ids: Iterable[UUID] | None = None
) -> Collection:
    """Shares the collection and its members in `clip_ids`, which defaults to all of them."""
    with lock_library(owner_id):
        collection = get_owned_collection(owner_id, collection_id)
        items = collection.items.filter(clip__shared=False).exclude(
            clip__moderation_state=ModerationState.REMOVED
        )
        if clip_ids is not None:
            items = items.filter(clip_id__in=clip_ids)
        for item in items.select_related("clip").order_by("position"):
            mark_clip_shared(item.clip, is_shared_directly=False)
        if not collection.shared:
            save_with_revision(collection, shared=True)
        publish_collection(collection)
        return collection


def unshare_collection(owner_id: UUID, collection_id: UUID) -> Collection:
    with lock_library(owner_id):
        collection = get_owned_collection(owner_id, collection_id)
        if collection.shared:
            save_with_revision(collection, shared=False, shared_at=None)
            withdraw_collection(collection, collection.clip_ids)
        return collection


def publish_collection(collection: Collection) -> None:
    """Announces a shared collection once it has a playable clip. Requires `lock_library`."""
    if collection.shared_at is None and collection.clips.filter(shared_at__isnull=False).exists():
        save_with_revision(collection, shared_at=timezone.now())
    if collection.shared_at:
        send_feed_changed(collection.owner_id)


def withdraw_collection(collection: Collection, clip_ids: Iterable[UUID]) -> None:
    """Completes the unsharing or deletion of a shared collection. Requires `lock_library`."""
    send_feed_changed(
        collection.owner_id,
        removed_clip_ids=unshare_orphaned_clips(clip_ids),
        removed_collection_ids=[collection.id],
    )


def unshare_orphaned_clips(clip_ids: Iterable[UUID]) -> list[UUID]:
    """Unshares the indirectly shared clips in `clip_ids` that no shared collection contains.

    Returns the ids of those that friends could see. Requires `lock_library`.
    """
    indirect_clips = Clip.objects.filter(id__in=clip_ids, shared=True, is_shared_directly=False)
    clips = list(indirect_clips.exclude(collections__shared=True))
    published_ids = [clip.id for clip in clips if clip.shared_at]
    for clip in clips:
        mark_clip_private(clip)
    return published_ids
