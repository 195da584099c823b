import logging
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.template.defaultfilters import filesizeformat
from django.utils import timezone

from backup.models import CloudCopy, PendingUpload
from backup.selectors import count_bytes_of_other_clips
from backup.services.deletion import discard_videos
from backup.services.job_queue import enqueue_job
from backup.signing import URL_LIFETIME
from backup.storage import ObjectStoreError, get_object_store, get_upload_headers
from common.errors import ApiError
from library.models import Clip, CloudState
from library.revisions import lock_library, save_with_revision
from library.selectors import get_owned_clip

logger = logging.getLogger(__name__)

MAX_PENDING_UPLOADS_PER_CLIP = 3


@dataclass(frozen=True)
class UploadTarget:
    url: str
    headers: dict[str, str]
    expires_at: datetime


def start_upload(
    owner_id: UUID, clip_id: UUID, *, size_bytes: int, content_type: str
) -> UploadTarget:
    with lock_library(owner_id):
        clip = get_owned_clip(owner_id, clip_id)
        if clip.cloud_state in (CloudState.PROCESSING, CloudState.BACKED_UP):
            raise ApiError(409, "already_uploaded", "This clip is already in the cloud.")
        _enforce_limits(clip, size_bytes)
        upload = clip.pending_uploads.create(size_bytes=size_bytes, content_type=content_type)
        latest_uploads = clip.pending_uploads.order_by("-id")[:MAX_PENDING_UPLOADS_PER_CLIP]
        discard_videos(clip.pending_uploads.exclude(id__in=latest_uploads))
        if clip.cloud_state == CloudState.FAILED:
            save_with_revision(clip, cloud_state=CloudState.NONE, cloud_failure_code=None)

    expires_at = timezone.now().replace(microsecond=0) + URL_LIFETIME
    url = get_object_store().create_upload_url(
        upload.original_key, size_bytes=size_bytes, content_type=content_type, lifetime=URL_LIFETIME
    )
    return UploadTarget(url, get_upload_headers(content_type), expires_at)


def complete_upload(owner_id: UUID, clip_id: UUID) -> None:
    """Queues processing if an upload of the clip has arrived. Repeating the call is harmless."""
    # The store is queried before the lock is taken, so that a slow store cannot block other writes.
    uploads = PendingUpload.objects.filter(clip=get_owned_clip(owner_id, clip_id))
    stored_sizes = _get_stored_sizes(list(uploads))
    with lock_library(owner_id):
        clip = get_owned_clip(owner_id, clip_id)
        if clip.cloud_state != CloudState.NONE:
            return
        stored_uploads = uploads.filter(id__in=stored_sizes)
        for upload in stored_uploads.order_by("-id"):
            if stored_sizes[upload.id] == upload.size_bytes:
                _accept_upload(clip, upload)
                return
        discard_videos(stored_uploads)

    if stored_sizes:
        raise ApiError(409, "upload_incomplete", "Only part of the video arrived.")
    raise ApiError(409, "upload_missing", "The video hasn't arrived.")


def _enforce_limits(clip: Clip, size_bytes: int) -> None:
    if size_bytes > settings.BACKUP_MAX_CLIP_BYTES:
        limit = filesizeformat(settings.BACKUP_MAX_CLIP_BYTES)
        raise ApiError(422, "clip_too_large", f"Videos over {limit} can't be backed up.")
    if clip.duration_sec > settings.BACKUP_MAX_CLIP_SECONDS:
        limit = f"{settings.BACKUP_MAX_CLIP_SECONDS / 60:g} minutes"
        raise ApiError(422, "clip_too_long", f"Videos over {limit} can't be backed up.")
    if count_bytes_of_other_clips(clip) + size_bytes > settings.BACKUP_MAX_ACCOUNT_BYTES:
        limit = filesizeformat(settings.BACKUP_MAX_ACCOUNT_BYTES)
        raise ApiError(422, "quota_exceeded", f"This video doesn't fit in your {limit} of storage.")


def _get_stored_sizes(uploads: list[PendingUpload]) -> dict[int, int]:
    """Maps the id of each upload whose object exists to that object's size in bytes."""
    store = get_object_store()
    try:
        sizes = {upload.id: store.get_object_size(upload.original_key) for upload in uploads}
    except ObjectStoreError as error:
        logger.exception("Failed to verify an upload")
        raise ApiError(503, "storage_unavailable", "Cloud storage can't be reached.") from error
    return {upload_id: size for upload_id, size in sizes.items() if size is not None}


def _accept_upload(clip: Clip, upload: PendingUpload) -> None:
    CloudCopy.objects.create(
        clip=clip,
        upload_id=upload.upload_id,
        size_bytes=upload.size_bytes,
        content_type=upload.content_type,
    )
    upload.delete()
    discard_videos(clip.pending_uploads.all())
    save_with_revision(clip, cloud_state=CloudState.PROCESSING)
    enqueue_job(clip.id)
