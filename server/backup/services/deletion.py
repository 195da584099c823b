"""Deletes stored objects through DiscardedPrefix rows, so that an outage cannot orphan them."""

from collections.abc import Iterable
from uuid import UUID

from celery import signature
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.services.profile import update_profile
from backup.models import UPLOAD_LIFETIME, CloudCopy, DiscardedPrefix, PendingUpload, StoredVideo
from backup.signals import cloud_copies_removing
from backup.storage import get_object_store
from common.task_queue import enqueue_after_commit
from library.revisions import lock_library
from library.services.reset import reset_library


def remove_cloud_copies(user: User) -> None:
    with lock_library(user.id):
        cloud_copies_removing.send(User, owner_id=user.id)
        discard_videos_of_owner(user.id)
        reset_library(user.id)
        update_profile(user, backup_enabled=False)


def discard_videos_of_owner(owner_id: UUID) -> None:
    with lock_library(owner_id):
        discard_videos(PendingUpload.objects.filter(clip__owner_id=owner_id))
        discard_videos(CloudCopy.objects.filter(clip__owner_id=owner_id))


def discard_abandoned_uploads() -> None:
    uploads = PendingUpload.objects.filter(created_at__lt=timezone.now() - UPLOAD_LIFETIME)
    for owner_id in set(uploads.values_list("clip__owner_id", flat=True)):
        with lock_library(owner_id):
            discard_videos(uploads.filter(clip__owner_id=owner_id))


def discard_videos(videos: QuerySet[PendingUpload] | QuerySet[CloudCopy]) -> None:
    """Deletes the rows, and their objects after commit. The caller holds `lock_library`."""
    now = timezone.now()
    stored_videos: list[StoredVideo] = list(videos)
    discard_prefixes(video.key_prefix for video in stored_videos)
    # A PUT that is still in flight can recreate the original, so recent prefixes are deleted twice.
    DiscardedPrefix.objects.bulk_create(
        DiscardedPrefix(key_prefix=video.key_prefix, delete_after=video.upload_deadline)
        for video in stored_videos
        if video.upload_deadline > now
    )
    videos.delete()


def discard_prefixes(key_prefixes: Iterable[str]) -> None:
    rows = [DiscardedPrefix(key_prefix=key_prefix) for key_prefix in key_prefixes]
    if rows:
        DiscardedPrefix.objects.bulk_create(rows)
        enqueue_after_commit(signature("backup.tasks.delete_discarded_objects"))


def delete_next_discarded_prefix() -> bool:
    """Returns False if nothing is due. After an ObjectStoreError the row stays for the next run."""
    with transaction.atomic():
        due_rows = DiscardedPrefix.objects.filter(delete_after__lte=timezone.now())
        row = due_rows.select_for_update(skip_locked=True).order_by("delete_after").first()
        if row is None:
            return False
        get_object_store().delete_objects(row.key_prefix)
        row.delete()
    return True
