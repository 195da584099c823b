"""Sends the pairing messages that `friendships.websocket` declares."""

from collections.abc import Iterable
from uuid import UUID

from accounts.models import User
from friendships.models import Friendship
from notifications.events import send_event


def send_match(friendship: Friendship, user_id: UUID) -> None:
    send_event([user_id], {"type": "match", **describe_pairing(friendship, user_id)})


def describe_pairing(friendship: Friendship, user_id: UUID) -> dict[str, object]:
    return {
        "friendshipId": friendship.id,
        "expiresAt": friendship.expires_at,
        **_describe_peer(friendship.get_peer(user_id)),
    }


def send_no_match(user_ids: Iterable[UUID]) -> None:
    send_event(user_ids, {"type": "expired", "friendshipId": None})


def send_already_friends(user: User, peer: User) -> None:
    send_event([user.id], {"type": "alreadyFriends", **_describe_peer(peer)})
    send_event([peer.id], {"type": "alreadyFriends", **_describe_peer(user)})


def send_peer_confirmed(friendship: Friendship, recipient_id: UUID) -> None:
    send_event([recipient_id], {"type": "peerConfirmed", "friendshipId": friendship.id})


def send_pairing_expired(friendship: Friendship) -> None:
    send_event(friendship.user_ids, {"type": "expired", "friendshipId": friendship.id})


def send_friendship_event(message_type: str, friendship: Friendship) -> None:
    """Sends `message_type` to both users, each with the other one as the peer."""
    for user_id in friendship.user_ids:
        peer_fields = _describe_peer(friendship.get_peer(user_id))
        send_event([user_id], {"type": message_type, "friendshipId": friendship.id, **peer_fields})


def _describe_peer(peer: User) -> dict[str, object]:
    return {"peerId": peer.id, "peerName": peer.display_name}
