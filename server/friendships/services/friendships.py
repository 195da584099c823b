from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from common.errors import ApiError
from friendships import events
from friendships.locks import lock_friendships
from friendships.models import BumpAttempt, FriendEdge, Friendship, FriendshipStatus, PairingCode
from friendships.selectors import get_friendship, get_friendships
from friendships.tasks import schedule_expiry

CONFIRMATION_TIMEOUT = timedelta(seconds=60)


def start_pairing(user: User, peer: User) -> Friendship:
    """Creates a pending friendship and tells both users. Requires `lock_friendships`."""
    friendship = Friendship.objects.create(
        user_a=user, user_b=peer, expires_at=timezone.now() + CONFIRMATION_TIMEOUT
    )
    BumpAttempt.objects.filter(user_id__in=friendship.user_ids).delete()
    for user_id in friendship.user_ids:
        events.send_match(friendship, user_id)
    schedule_expiry(CONFIRMATION_TIMEOUT)
    return friendship


def confirm_friendship(user: User, friendship_id: UUID) -> Friendship:
    with lock_friendships():
        friendship = get_friendship(user.id, friendship_id)
        if friendship.status == FriendshipStatus.ACTIVE:
            return friendship
        if friendship.expires_at <= timezone.now():
            raise ApiError(410, "pairing_expired", "This request has expired. Try again together.")
        if friendship.status == FriendshipStatus.REMOVED:
            raise ApiError(410, "pairing_declined", "This request was declined.")
        _record_confirmation(friendship, user.id)
        return friendship


def _record_confirmation(friendship: Friendship, user_id: UUID) -> None:
    if user_id == friendship.user_a_id:
        friendship.is_confirmed_by_a = True
    else:
        friendship.is_confirmed_by_b = True
    friendship.save(update_fields=["is_confirmed_by_a", "is_confirmed_by_b"])
    if friendship.is_confirmed_by_a and friendship.is_confirmed_by_b:
        activate_friendship(friendship)
        events.send_friendship_event("paired", friendship)
    else:
        events.send_peer_confirmed(friendship, friendship.get_peer(user_id).id)


def activate_friendship(friendship: Friendship) -> None:
    friendship.status = FriendshipStatus.ACTIVE
    friendship.save(update_fields=["status"])
    FriendEdge.objects.bulk_create(
        FriendEdge(friendship=friendship, user_id=user_id, friend=friendship.get_peer(user_id))
        for user_id in friendship.user_ids
    )


def remove_friendship(user: User, friendship_id: UUID) -> None:
    """Declines a pending pairing or ends an active friendship. Idempotent."""
    with lock_friendships():
        friendship = get_friendship(user.id, friendship_id)
        end_friendships(Friendship.objects.filter(id=friendship.id))


def end_friendships(friendships: QuerySet[Friendship]) -> None:
    """Requires `lock_friendships`. One event serves every cause, so it reveals no block."""
    for friendship in friendships.exclude(status=FriendshipStatus.REMOVED):
        was_active = friendship.status == FriendshipStatus.ACTIVE
        friendship.status = FriendshipStatus.REMOVED
        friendship.save(update_fields=["status"])
        friendship.edges.all().delete()
        events.send_friendship_event("friendshipEnded" if was_active else "declined", friendship)


def remove_user_from_pairing(user_id: UUID) -> None:
    """Ends all of the user's friendships and withdraws their bump attempt and pairing code."""
    with lock_friendships():
        end_friendships(get_friendships(user_id))
        BumpAttempt.objects.filter(user_id=user_id).delete()
        PairingCode.objects.filter(user_id=user_id).delete()
