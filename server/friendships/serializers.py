from typing import Any
from uuid import UUID

from rest_framework import serializers

from common.six_digit_codes import SixDigitCodeField
from friendships.models import Friendship, FriendshipStatus


class PeerSerializer(serializers.Serializer[Any]):
    peerId = serializers.UUIDField()
    peerName = serializers.CharField()


class PairingSerializer(PeerSerializer):
    friendshipId = serializers.UUIDField()
    expiresAt = serializers.DateTimeField(help_text="Deadline for both confirmations.")


class FriendshipSerializer(PeerSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(FriendshipStatus.choices)
    isConfirmed = serializers.BooleanField(help_text="Whether the caller has confirmed.")
    isPeerConfirmed = serializers.BooleanField()
    expiresAt = serializers.DateTimeField(allow_null=True, help_text="Null unless pending.")
    createdAt = serializers.DateTimeField(help_text="When the two users paired.")


class PairingCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    expiresAt = serializers.DateTimeField(source="expires_at")


class RedeemPairingCodeSerializer(serializers.Serializer[Any]):
    code = SixDigitCodeField()


def describe_friendship(friendship: Friendship, user_id: UUID) -> dict[str, object]:
    """Returns the input of FriendshipSerializer, from the side of `user_id`."""
    peer = friendship.get_peer(user_id)
    is_pending = friendship.status == FriendshipStatus.PENDING
    return {
        "id": friendship.id,
        "status": friendship.status,
        "peerId": peer.id,
        "peerName": peer.display_name,
        "isConfirmed": friendship.is_confirmed_by(user_id),
        "isPeerConfirmed": friendship.is_confirmed_by(peer.id),
        "expiresAt": friendship.expires_at if is_pending else None,
        "createdAt": friendship.created_at,
    }
