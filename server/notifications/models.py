import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User


class ReactionKind(models.TextChoices):
    LIKE = "like"
    FIRE = "fire"
    STRONG = "strong"
    CLAP = "clap"


class Notification(models.Model):
    """Tells `recipient` that `actor` reacted to one of their PR clips."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    recipient = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    actor = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    # Not a foreign key, because the library app depends on this one.
    clip_id = models.UUIDField(db_index=True)
    reaction_kind = models.CharField(max_length=10, choices=ReactionKind.choices)
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["recipient", "actor", "clip_id"], name="unique_notification_actor_clip"
            ),
        ]
        indexes = [models.Index(fields=["recipient", "-created_at"], name="notification_list")]

    def __str__(self) -> str:
        return str(self.id)
