from typing import Any

from rest_framework import serializers

from moderation.models import MAX_REPORT_TEXT_LENGTH, ReportReason


class BlockSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField(source="blocked_id")
    userName = serializers.CharField(source="blocked.display_name")
    createdAt = serializers.DateTimeField(source="created_at")


class BlockListSerializer(serializers.Serializer[Any]):
    results = BlockSerializer(many=True)


class CreateReportSerializer(serializers.Serializer[Any]):
    clipId = serializers.UUIDField(
        source="clip_id", required=False, allow_null=True, help_text="Omit to report the user."
    )
    targetUserId = serializers.UUIDField(source="target_user_id")
    reason = serializers.ChoiceField(ReportReason.choices)
    text = serializers.CharField(max_length=MAX_REPORT_TEXT_LENGTH, allow_blank=True, default="")
