from typing import Any

from django.utils import timezone
from rest_framework import serializers

from accounts.models import User
from notifications.registry import (
    MessageTypeField,
    register_message_handler,
    register_server_message,
)


class AuthMessageSerializer(serializers.Serializer[Any]):
    """The first message of a connection. `token` is an access token."""

    type = MessageTypeField("auth")
    token = serializers.CharField()


class PingMessageSerializer(serializers.Serializer[Any]):
    type = MessageTypeField("ping")


@register_server_message
class ReadyMessageSerializer(serializers.Serializer[Any]):
    """The connection is authenticated and receives events from now on."""

    type = MessageTypeField("ready")
    serverTime = serializers.DateTimeField()


@register_server_message
class PongMessageSerializer(serializers.Serializer[Any]):
    type = MessageTypeField("pong")
    serverTime = serializers.DateTimeField()


@register_server_message
class ErrorMessageSerializer(serializers.Serializer[Any]):
    """The previous client message was rejected."""

    type = MessageTypeField("error")
    code = serializers.CharField()
    message = serializers.CharField()
    fieldErrors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


@register_server_message
class NoticeMessageSerializer(serializers.Serializer[Any]):
    """A push message. GET /notifications has a new or changed item."""

    type = MessageTypeField("notice")
    title = serializers.CharField()
    body = serializers.CharField()


@register_server_message
class AccountChangedMessageSerializer(serializers.Serializer[Any]):
    """The result of GET /account has changed."""

    type = MessageTypeField("accountChanged")


@register_server_message
class NotificationsChangedMessageSerializer(serializers.Serializer[Any]):
    """Notifications were read or deleted."""

    type = MessageTypeField("notificationsChanged")


@register_message_handler(PingMessageSerializer)
def handle_ping(user: User, data: dict[str, Any]) -> dict[str, Any]:
    return {"type": "pong", "serverTime": timezone.now()}
