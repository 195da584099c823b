from typing import Any

from rest_framework import serializers

from library.serializers import create_id_list_field
from notifications.models import ReactionKind


class ShareCollectionSerializer(serializers.Serializer[Any]):
    """`clipIds` lists the members that the user agreed to share. The default is all members."""

    clipIds = create_id_list_field("clip_ids")


class PlayUrlSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
    expiresAt = serializers.DateTimeField(source="expires_at")


class SetReactionSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ReactionKind.choices)


class ReactionSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField(source="user_id")
    userName = serializers.CharField(source="user.display_name")
    kind = serializers.ChoiceField(ReactionKind.choices)
    createdAt = serializers.DateTimeField(source="created_at")


class ReactionListSerializer(serializers.Serializer[Any]):
    results = ReactionSerializer(many=True)
