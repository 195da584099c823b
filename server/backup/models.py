import uuid
from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from library.models import Clip

# A signed PUT that starts before its URL expires can finish much later, but not after this.
UPLOAD_LIFETIME = timedelta(hours=24)

FILE_EXTENSIONS = {
    "video/mp4": ".mp4",
    "video/quicktime": ".mov",
    "video/x-m4v": ".m4v",
    "video/3gpp": ".3gp",
    "video/webm": ".webm",
    "video/x-matroska": ".mkv",
    "video/x-msvideo": ".avi",
    "video/mp2t": ".mts",
}


class StoredVideo(models.Model):
    """An original in the object store. All objects derived from it share its `key_prefix`."""

    upload_id = models.UUIDField(default=uuid.uuid4)
    size_bytes = models.PositiveBigIntegerField()
    content_type = models.CharField(max_length=100)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    @property
    def key_prefix(self) -> str:
        return f"{self.upload_id}/"

    @property
    def file_extension(self) -> str:
        return FILE_EXTENSIONS.get(self.content_type, ".mp4")

    @property
    def original_key(self) -> str:
        return f"{self.key_prefix}original{self.file_extension}"

    @property
    def upload_deadline(self) -> datetime:
        return self.created_at + UPLOAD_LIFETIME


class PendingUpload(StoredVideo):
    """An issued upload URL. A clip can have several, since two devices may hold its video."""

    clip = models.ForeignKey(Clip, models.CASCADE, related_name="pending_uploads")

    def __str__(self) -> str:
        return f"Upload {self.upload_id}"


class CloudCopy(StoredVideo):
    """A completely uploaded original. The keys are empty until processing succeeds."""

    clip = models.OneToOneField(Clip, models.CASCADE, primary_key=True, related_name="cloud_copy")
    # The whole clip, for the owner.
    rendition_key = models.CharField(max_length=200, blank=True)
    # The trimmed range, for friends. Equals `rendition_key` when the clip is untrimmed.
    shared_rendition_key = models.CharField(max_length=200, blank=True)
    poster_key = models.CharField(max_length=200, blank=True)
    # True while `shared_rendition_key` and `poster_key` exist and show the clip's current trim.
    matches_trim = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"Cloud copy of clip {self.clip_id}"

    @property
    def is_verified(self) -> bool:
        return bool(self.rendition_key)


class ProcessingJob(models.Model):
    """The durable queue entry for ffmpeg work. A Celery message only wakes a worker."""

    cloud_copy = models.OneToOneField(CloudCopy, models.CASCADE, related_name="processing_job")
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Processing job for clip {self.cloud_copy_id}"


class DiscardedPrefix(models.Model):
    """Objects awaiting deletion. Written in the transaction that drops the rows which name them."""

    key_prefix = models.CharField(max_length=200)
    delete_after = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.key_prefix
