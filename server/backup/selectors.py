from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db.models import Count, Q, Sum

from backup.errors import NotBackedUpError
from backup.models import CloudCopy, PendingUpload
from backup.signing import sign_download_url
from library.models import Clip, CloudState
from library.selectors import get_owned_clip

# Filters Clip: `cloud_copy.shared_rendition_key` and `poster_key` show the clip's current trim.
PLAYABLE_BY_FRIENDS = Q(cloud_copy__matches_trim=True)


@dataclass(frozen=True)
class StorageUsage:
    used_bytes: int
    backed_up_clip_count: int
    shared_clip_count: int
    quota_bytes: int
    max_clip_bytes: int
    max_clip_duration_sec: int


@dataclass(frozen=True)
class OriginalDownload:
    url: str
    expires_at: datetime
    file_name: str
    size_bytes: int


@dataclass(frozen=True)
class PosterUrl:
    clip_id: UUID
    url: str
    expires_at: datetime
    trim_start_sec: float | None
    trim_end_sec: float | None


def get_storage_usage(owner_id: UUID) -> StorageUsage:
    """Counts originals only: renditions and posters are the service's overhead."""
    totals = Clip.objects.filter(owner_id=owner_id).aggregate(
        used_bytes=Sum("cloud_copy__size_bytes", default=0),
        backed_up_clip_count=Count("id", filter=Q(cloud_state=CloudState.BACKED_UP)),
        shared_clip_count=Count("id", filter=Q(shared=True)),
    )
    return StorageUsage(
        **totals,
        quota_bytes=settings.BACKUP_MAX_ACCOUNT_BYTES,
        max_clip_bytes=settings.BACKUP_MAX_CLIP_BYTES,
        max_clip_duration_sec=settings.BACKUP_MAX_CLIP_SECONDS,
    )


def count_bytes_of_other_clips(clip: Clip) -> int:
    """Includes pending uploads, so that concurrent uploads cannot exceed the quota."""
    return sum(
        videos.filter(clip__owner_id=clip.owner_id)
        .exclude(clip=clip)
        .aggregate(total=Sum("size_bytes", default=0))["total"]
        for videos in (CloudCopy.objects, PendingUpload.objects)
    )


def get_original_download(owner_id: UUID, clip_id: UUID) -> OriginalDownload:
    clip = get_owned_clip(owner_id, clip_id)
    copy = CloudCopy.objects.filter(clip=clip, clip__cloud_state=CloudState.BACKED_UP).first()
    if copy is None:
        raise NotBackedUpError
    return OriginalDownload(
        *sign_download_url(copy.original_key),
        file_name=f"{clip.id}{copy.file_extension}",
        size_bytes=copy.size_bytes,
    )


def get_poster_urls(owner_id: UUID, clip_ids: list[UUID]) -> list[PosterUrl]:
    """Omits other users' clips, and clips that have no poster for their current trim."""
    clips = Clip.objects.filter(owner_id=owner_id, id__in=clip_ids, cloud_copy__matches_trim=True)
    rows = clips.values_list("id", "cloud_copy__poster_key", "trim_start_sec", "trim_end_sec")
    return [
        PosterUrl(clip_id, *sign_download_url(poster_key), trim_start_sec, trim_end_sec)
        for clip_id, poster_key, trim_start_sec, trim_end_sec in rows
    ]
