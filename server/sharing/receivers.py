"""Keeps sharing consistent with library, backup and account changes, in their transactions."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleted
from backup.signals import clip_became_playable, cloud_copies_removing
from library import signals as library_signals
from library.models import Clip, Collection
from notifications.models import Notification
from notifications.services import delete_notifications
from sharing.events import send_clip_changed, send_clip_removed, send_feed_changed
from sharing.services.clips import publish_clip
from sharing.services.collections import (
    publish_collection,
    unshare_orphaned_clips,
    withdraw_collection,
)


@receiver(clip_became_playable)
def handle_clip_became_playable(clip: Clip, **kwargs: Any) -> None:
    if not clip.shared:
        return
    publish_clip(clip)
    for collection in clip.collections.filter(shared=True, shared_at=None):
        publish_collection(collection)


@receiver(library_signals.clip_updated)
def handle_clip_updated(clip: Clip, **kwargs: Any) -> None:
    send_clip_changed(clip)


@receiver(library_signals.clip_trim_changed)
def handle_clip_trim_changed(clip: Clip, **kwargs: Any) -> None:
    # The clip returns with `clip_became_playable`, after the rendition is cut again.
    send_clip_removed(clip)


@receiver(library_signals.clip_deleting)
def handle_clip_deleting(clip: Clip, **kwargs: Any) -> None:
    # The row lock stops a concurrent reaction from being inserted after Django's cascade.
    Clip.objects.select_for_update().get(id=clip.id)
    send_clip_removed(clip)
    delete_notifications(Notification.objects.filter(clip_id=clip.id))


@receiver(library_signals.collection_clips_changed)
def handle_collection_clips_changed(
    collection: Collection, removed_clip_ids: Iterable[UUID], **kwargs: Any
) -> None:
    # Additions arrive through a device's outbox and can be stale, so they share nothing.
    if not collection.shared:
        return
    if unshared_ids := unshare_orphaned_clips(removed_clip_ids):
        send_feed_changed(collection.owner_id, removed_clip_ids=unshared_ids)
    publish_collection(collection)


@receiver(library_signals.collection_deleted)
def handle_collection_deleted(
    collection: Collection, clip_ids: Iterable[UUID], **kwargs: Any
) -> None:
    if collection.shared:
        withdraw_collection(collection, clip_ids)


@receiver(cloud_copies_removing)
def handle_cloud_copies_removing(owner_id: UUID, **kwargs: Any) -> None:
    # The row locks serve the same purpose as in `handle_clip_deleting`.
    clips = Clip.objects.select_for_update().filter(owner_id=owner_id, shared_at__isnull=False)
    collections = Collection.objects.filter(owner_id=owner_id, shared_at__isnull=False)
    send_feed_changed(
        owner_id,
        removed_clip_ids=clips.values_list("id", flat=True),
        removed_collection_ids=collections.values_list("id", flat=True),
    )
    delete_notifications(Notification.objects.filter(recipient_id=owner_id))


@receiver(account_deleted)
def handle_account_deleted(user: User, **kwargs: Any) -> None:
    user.reactions.all().delete()
