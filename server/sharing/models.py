import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from library.models import Clip
from notifications.models import ReactionKind


class Reaction(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    clip = models.ForeignKey(Clip, models.CASCADE, related_name="reactions", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="reactions")
    kind = models.CharField(max_length=10, choices=ReactionKind)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["clip", "user"], name="reaction_unique")]

    def __str__(self) -> str:
        return f"Reaction {self.kind} on clip {self.clip_id}"


class StoryView(models.Model):
    clip = models.ForeignKey(Clip, models.CASCADE, related_name="story_views", db_index=False)
    viewer = models.ForeignKey(User, models.CASCADE, related_name="story_views")
    viewed_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["clip", "viewer"], name="story_view_unique")]

    def __str__(self) -> str:
        return f"View of clip {self.clip_id} by {self.viewer_id}"
