import uuid

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User
from library.models import MAX_FINGERPRINT_LENGTH, Clip

MAX_REPORT_TEXT_LENGTH = 500


class Block(models.Model):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="blocks", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_distinct_users"),
        ]

    def __str__(self) -> str:
        return f"Block of {self.blocked_id} by {self.blocker_id}"


class ReportReason(models.TextChoices):
    SPAM = "spam"
    NUDITY = "nudity"
    HARASSMENT = "harassment"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    reporter = models.ForeignKey(User, models.CASCADE, related_name="filed_reports")
    target_user = models.ForeignKey(User, models.CASCADE, related_name="received_reports")
    clip = models.ForeignKey(Clip, models.SET_NULL, null=True, related_name="reports")
    # Outlives the clip's row, to recognize the video if it is added again. Empty in a user report.
    clip_fingerprint = models.CharField(max_length=MAX_FINGERPRINT_LENGTH, blank=True)
    reason = models.CharField(max_length=16, choices=ReportReason)
    text = models.CharField(max_length=MAX_REPORT_TEXT_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=ReportStatus, default=ReportStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now)
    reviewed_at = models.DateTimeField(null=True)
    reviewed_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["status", "created_at"], name="report_queue")]
        constraints = [
            models.UniqueConstraint(
                fields=["reporter", "target_user"],
                condition=Q(status=ReportStatus.OPEN, clip_fingerprint=""),
                name="report_unique_open_user_report",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_reason_display()} report"
