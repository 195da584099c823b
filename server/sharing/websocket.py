from typing import Any

from rest_framework import serializers

from notifications.registry import MessageTypeField, register_server_message


@register_server_message
class FeedChangedMessageSerializer(serializers.Serializer[Any]):
    """A friend's shared content changed. Drop the removed ids from the cache, then refetch."""

    type = MessageTypeField("feedChanged")
    ownerId = serializers.UUIDField()
    removedClipIds = serializers.ListField(child=serializers.UUIDField())
    removedCollectionIds = serializers.ListField(child=serializers.UUIDField())


@register_server_message
class ReactionsChangedMessageSerializer(serializers.Serializer[Any]):
    """A reaction on one of the recipient's own clips was set or removed."""

    type = MessageTypeField("reactionsChanged")
    clipId = serializers.UUIDField()
