from datetime import UTC, datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User
from friendships.serializers import PairingSerializer, PeerSerializer
from friendships.services.bumps import submit_bump
from notifications.registry import (
    MessageTypeField,
    register_message_handler,
    register_server_message,
)


@extend_schema_field({"oneOf": [{"type": "number"}, {"type": "string", "format": "date-time"}]})
class TimestampField(serializers.DateTimeField):
    """Accepts Unix time in milliseconds as well as ISO 8601."""

    def to_internal_value(self, value: Any) -> datetime:
        if type(value) not in (int, float):
            return super().to_internal_value(value)
        try:
            return datetime.fromtimestamp(value / 1000, UTC)
        except (OverflowError, OSError, ValueError):
            self.fail("overflow")


class BumpMessageSerializer(serializers.Serializer[Any]):
    """A detected tap. The answer is `match`, `alreadyFriends` or, after 5 s, `expired`."""

    type = MessageTypeField("bump")
    tappedAt = TimestampField(help_text="On the server's clock: Unix milliseconds or ISO 8601.")
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
    accuracyM = serializers.FloatField(min_value=0, allow_null=True)


@register_message_handler(BumpMessageSerializer)
def handle_bump(user: User, message: dict[str, Any]) -> None:
    submit_bump(
        user,
        tapped_at=message["tappedAt"],
        lat=message["lat"],
        lng=message["lng"],
        accuracy_m=message["accuracyM"],
    )


@register_server_message
class MatchMessageSerializer(PairingSerializer):
    """A bump or a redeemed code started a pairing. Sent to both users."""

    type = MessageTypeField("match")


@register_server_message
class ExpiredMessageSerializer(serializers.Serializer[Any]):
    """A bump found no match (`friendshipId` is null), or a pairing was not confirmed in time."""

    type = MessageTypeField("expired")
    friendshipId = serializers.UUIDField(allow_null=True)


@register_server_message
class AlreadyFriendsMessageSerializer(PeerSerializer):
    """A bump matched an existing friend."""

    type = MessageTypeField("alreadyFriends")


@register_server_message
class PeerConfirmedMessageSerializer(serializers.Serializer[Any]):
    """The other user confirmed first."""

    type = MessageTypeField("peerConfirmed")
    friendshipId = serializers.UUIDField()


class FriendshipEventSerializer(PeerSerializer):
    friendshipId = serializers.UUIDField()


@register_server_message
class PairedMessageSerializer(FriendshipEventSerializer):
    """Both users confirmed, and the friendship is active."""

    type = MessageTypeField("paired")


@register_server_message
class DeclinedMessageSerializer(FriendshipEventSerializer):
    """Either user cancelled the pending pairing. Sent to both."""

    type = MessageTypeField("declined")


@register_server_message
class FriendshipEndedMessageSerializer(FriendshipEventSerializer):
    """A removal, block or account deletion ended the friendship. Drop the peer's cached content."""

    type = MessageTypeField("friendshipEnded")
