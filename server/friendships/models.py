import uuid

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User


class FriendshipStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    REMOVED = "removed"


class Friendship(models.Model):
    """One pairing of two users. A declined, expired or ended pairing remains as `removed`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user_a = models.ForeignKey(User, models.CASCADE, related_name="+")
    user_b = models.ForeignKey(User, models.CASCADE, related_name="+")
    status = models.CharField(
        max_length=8, choices=FriendshipStatus, default=FriendshipStatus.PENDING
    )
    is_confirmed_by_a = models.BooleanField(default=False)
    is_confirmed_by_b = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    # The deadline for both confirmations.
    expires_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(
                fields=["expires_at"],
                condition=Q(status=FriendshipStatus.PENDING),
                name="friendship_pending_expires_at",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=~Q(user_a=F("user_b")), name="friendship_distinct_users"
            ),
        ]

    def __str__(self) -> str:
        return f"Friendship {self.id}"

    @property
    def user_ids(self) -> list[uuid.UUID]:
        return [self.user_a_id, self.user_b_id]

    def get_peer(self, user_id: uuid.UUID) -> User:
        return self.user_b if user_id == self.user_a_id else self.user_a

    def is_confirmed_by(self, user_id: uuid.UUID) -> bool:
        return self.is_confirmed_by_a if user_id == self.user_a_id else self.is_confirmed_by_b


class FriendEdge(models.Model):
    """The adjacency list of active friendships, with one row in each direction.

    The rows exist only while the friendship is active. A block or an account deletion ends it, so
    one indexed join answers whether a user may see another user's shared clips.
    """

    friendship = models.ForeignKey(Friendship, models.CASCADE, related_name="edges")
    user = models.ForeignKey(User, models.CASCADE, related_name="friend_edges", db_index=False)
    friend = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)

    class Meta:
        indexes = [models.Index(fields=["friend", "user"], name="friend_edge_reverse")]
        constraints = [
            models.UniqueConstraint(fields=["user", "friend"], name="friend_edge_unique"),
        ]

    def __str__(self) -> str:
        return f"{self.user_id} -> {self.friend_id}"


class BumpAttempt(models.Model):
    """A tap that waits for the other phone's tap. It is deleted on a match or a timeout."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    tapped_at = models.DateTimeField()
    lat = models.FloatField()
    lng = models.FloatField()
    accuracy_m = models.FloatField(null=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Bump attempt of {self.user_id}"


class PairingCode(models.Model):
    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    code = models.CharField(max_length=6, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Pairing code of {self.user_id}"
