# The API represents an absent fingerprint, unit or failure code as null, never as "".
# ruff: noqa: DJ001

import uuid
from typing import ClassVar, NamedTuple

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User, WeightUnit

MAX_TAG_NAME_LENGTH = 30
MAX_COLLECTION_NAME_LENGTH = 40
MAX_NOTE_LENGTH = 300
MAX_FINGERPRINT_LENGTH = 200


class CloudState(models.TextChoices):
    NONE = "none"
    PROCESSING = "processing"
    BACKED_UP = "backedUp"
    FAILED = "failed"


class CloudFailureCode(models.TextChoices):
    NOT_A_VIDEO = "not_a_video"
    VIDEO_TRUNCATED = "video_truncated"
    CLIP_TOO_LONG = "clip_too_long"
    PROCESSING_FAILED = "processing_failed"


class ModerationState(models.TextChoices):
    VISIBLE = "visible"
    UNDER_REVIEW = "underReview"
    REMOVED = "removed"


class CollectionKind(models.TextChoices):
    HIGHLIGHT = "highlight"
    TRANSFORMATION = "transformation"


class EntityType(models.TextChoices):
    TAG = "tag"
    CLIP = "clip"
    COLLECTION = "collection"


class Trim(NamedTuple):
    start_sec: float
    end_sec: float


class SyncedModel(models.Model):
    """A row that GET /sync replicates. Write it only through `library.revisions`."""

    entity_type: ClassVar[EntityType]

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    revision = models.PositiveBigIntegerField(default=0)

    class Meta:
        abstract = True


class ExerciseTag(SyncedModel):
    entity_type = EntityType.TAG

    # Built-in tags have no owner.
    owner = models.ForeignKey(User, models.CASCADE, null=True, related_name="tags", db_index=False)
    name = models.CharField(max_length=MAX_TAG_NAME_LENGTH)
    # Unbounded, because NFKC can expand one code point into many.
    normalized_name = models.TextField()

    class Meta:
        indexes = (models.Index(fields=["owner", "revision"], name="tag_owner_revision"),)
        constraints = (
            models.UniqueConstraint(fields=["owner", "normalized_name"], name="tag_unique_name"),
        )

    def __str__(self) -> str:
        return self.name


class Clip(SyncedModel):
    entity_type = EntityType.CLIP
    # Annotated by `get_clips_with_tag_ids`.
    tag_ids: list[uuid.UUID]

    owner = models.ForeignKey(User, models.CASCADE, related_name="clips", db_index=False)
    fingerprint = models.CharField(max_length=MAX_FINGERPRINT_LENGTH, null=True)
    recorded_at = models.DateTimeField()
    is_date_estimated = models.BooleanField(default=False)
    session_date = models.DateField()
    duration_sec = models.FloatField()
    width = models.PositiveIntegerField(default=0)
    height = models.PositiveIntegerField(default=0)
    tags = models.ManyToManyField(ExerciseTag, through="ClipTag", related_name="clips")
    is_pr = models.BooleanField(default=False)
    is_favorite = models.BooleanField(default=False)
    liked = models.BooleanField(default=False)
    weight = models.DecimalField(max_digits=6, decimal_places=2, null=True)
    weight_unit = models.CharField(max_length=2, choices=WeightUnit, null=True)
    reps = models.PositiveSmallIntegerField(null=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True, default="")
    trim_start_sec = models.FloatField(null=True)
    trim_end_sec = models.FloatField(null=True)

    # Server-owned fields: read-only in the API.
    cloud_state = models.CharField(max_length=16, choices=CloudState, default=CloudState.NONE)
    cloud_failure_code = models.CharField(max_length=32, choices=CloudFailureCode, null=True)
    shared = models.BooleanField(default=False)
    is_shared_directly = models.BooleanField(default=False)
    shared_at = models.DateTimeField(null=True)
    moderation_state = models.CharField(
        max_length=16, choices=ModerationState, default=ModerationState.VISIBLE
    )

    class Meta:
        indexes = (
            models.Index(fields=["owner", "revision"], name="clip_owner_revision"),
            models.Index(
                fields=["owner", "-shared_at", "-id"],
                condition=Q(shared_at__isnull=False),
                # Lets the feed page by an index-only scan.
                include=["is_shared_directly"],
                name="clip_owner_shared_at",
            ),
        )
        constraints = (
            models.UniqueConstraint(
                fields=["owner", "fingerprint"], name="clip_unique_fingerprint"
            ),
            models.CheckConstraint(
                condition=Q(weight__isnull=True, weight_unit__isnull=True)
                | Q(weight__isnull=False, weight_unit__isnull=False),
                name="clip_weight_has_unit",
            ),
            models.CheckConstraint(
                condition=Q(trim_start_sec__isnull=True, trim_end_sec__isnull=True)
                | Q(
                    trim_start_sec__isnull=False,
                    trim_end_sec__isnull=False,
                    trim_end_sec__gt=F("trim_start_sec"),
                ),
                name="clip_trim_is_range",
            ),
        )

    def __str__(self) -> str:
        return f"Clip {self.id}"

    @property
    def trim(self) -> Trim | None:
        if self.trim_start_sec is None or self.trim_end_sec is None:
            return None
        return Trim(self.trim_start_sec, self.trim_end_sec)


class ClipTag(models.Model):
    clip = models.ForeignKey(Clip, models.CASCADE, related_name="clip_tags", db_index=False)
    tag = models.ForeignKey(ExerciseTag, models.CASCADE, related_name="clip_tags")

    class Meta:
        constraints = (models.UniqueConstraint(fields=["clip", "tag"], name="clip_tag_unique"),)

    def __str__(self) -> str:
        return f"Tag {self.tag_id} on clip {self.clip_id}"


class Collection(SyncedModel):
    entity_type = EntityType.COLLECTION
    # Annotated by `get_collections_with_clip_ids`.
    clip_ids: list[uuid.UUID]

    owner = models.ForeignKey(User, models.CASCADE, related_name="collections", db_index=False)
    name = models.CharField(max_length=MAX_COLLECTION_NAME_LENGTH)
    kind = models.CharField(max_length=16, choices=CollectionKind)
    clips = models.ManyToManyField(Clip, through="CollectionItem", related_name="collections")
    updated_at = models.DateTimeField(default=timezone.now)

    # Server-owned fields: read-only in the API.
    shared = models.BooleanField(default=False)
    shared_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(fields=["owner", "revision"], name="collection_owner_revision"),
            models.Index(
                fields=["owner", "-shared_at", "-id"],
                condition=Q(shared_at__isnull=False),
                name="collection_owner_shared_at",
            ),
        )

    def __str__(self) -> str:
        return self.name


class CollectionItem(models.Model):
    collection = models.ForeignKey(Collection, models.CASCADE, related_name="items", db_index=False)
    clip = models.ForeignKey(Clip, models.CASCADE, related_name="collection_items")
    position = models.PositiveIntegerField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["collection", "clip"], name="collection_item_unique"),
        )

    def __str__(self) -> str:
        return f"Clip {self.clip_id} in collection {self.collection_id}"


class Tombstone(models.Model):
    """Records a deletion permanently, so that a long-offline device cannot recreate the row."""

    owner = models.ForeignKey(User, models.CASCADE, related_name="tombstones", db_index=False)
    entity_type = models.CharField(max_length=16, choices=EntityType)
    entity_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()

    class Meta:
        indexes = (models.Index(fields=["owner", "revision"], name="tombstone_owner_revision"),)
        constraints = (
            models.UniqueConstraint(
                fields=["owner", "entity_type", "entity_id"], name="tombstone_unique_entity"
            ),
        )

    def __str__(self) -> str:
        return f"Deleted {self.entity_type} {self.entity_id}"
