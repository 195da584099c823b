from typing import Any

from rest_framework import serializers

from notifications.models import Notification, ReactionKind
from notifications.selectors import MAX_LISTED_NOTIFICATIONS


class NotificationSerializer(serializers.Serializer[Notification]):
    id = serializers.UUIDField()
    actorId = serializers.UUIDField(source="actor_id")
    actorName = serializers.CharField(source="actor.display_name")
    clipId = serializers.UUIDField(source="clip_id")
    reactionKind = serializers.ChoiceField(ReactionKind.choices, source="reaction_kind")
    createdAt = serializers.DateTimeField(source="created_at")
    readAt = serializers.DateTimeField(source="read_at", allow_null=True)


class NotificationListSerializer(serializers.Serializer[Any]):
    results = NotificationSerializer(many=True)
    unreadCount = serializers.IntegerField(source="unread_count")


class ReadNotificationsSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_LISTED_NOTIFICATIONS,
        required=False,
        help_text="Omit to mark every notification as read.",
    )
