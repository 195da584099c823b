from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import User
from common.errors import ApiError
from friendships.models import FriendEdge, Friendship, FriendshipStatus


def get_friendships(user_id: UUID) -> QuerySet[Friendship]:
    """Returns the user's pairings in every status."""
    friendships = Friendship.objects.select_related("user_a", "user_b")
    return friendships.filter(Q(user_a_id=user_id) | Q(user_b_id=user_id))


def get_friendship(user_id: UUID, friendship_id: UUID) -> Friendship:
    friendship = get_friendships(user_id).filter(id=friendship_id).first()
    if friendship is None:
        raise ApiError(403, "friendship_unavailable", "This friend request isn't available.")
    return friendship


def get_current_friendships(user_id: UUID) -> QuerySet[Friendship]:
    """Returns the active friendships and the unexpired pairing, if any."""
    return get_friendships(user_id).filter(
        Q(status=FriendshipStatus.ACTIVE)
        | Q(status=FriendshipStatus.PENDING, expires_at__gt=timezone.now())
    )


def get_friendships_between(user_id: UUID, peer_id: UUID) -> QuerySet[Friendship]:
    return Friendship.objects.filter(
        Q(user_a_id=user_id, user_b_id=peer_id) | Q(user_a_id=peer_id, user_b_id=user_id)
    )


def find_pending_pairing(user_id: UUID) -> Friendship | None:
    return get_current_friendships(user_id).filter(status=FriendshipStatus.PENDING).first()


def get_friend_ids(user_id: UUID) -> list[UUID]:
    return list(FriendEdge.objects.filter(user_id=user_id).values_list("friend_id", flat=True))


def are_friends(user_id: UUID, peer_id: UUID) -> bool:
    return FriendEdge.objects.filter(user_id=user_id, friend_id=peer_id).exists()


def has_block_between(user_id: UUID, peer_id: UUID) -> bool:
    return User.objects.filter(
        Q(id=user_id, blocks__blocked_id=peer_id) | Q(id=peer_id, blocks__blocked_id=user_id)
    ).exists()
