from typing import Any

from rest_framework import serializers

from notifications.registry import MessageTypeField, register_server_message


@register_server_message
class SyncMessageSerializer(serializers.Serializer[Any]):
    """The library changed. A device whose cursor is below `revision` should call GET /sync."""

    type = MessageTypeField("sync")
    revision = serializers.IntegerField()
