from typing import Any

from rest_framework import serializers

MAX_POSTER_COUNT = 200


class UploadUrlInputSerializer(serializers.Serializer[Any]):
    sizeBytes = serializers.IntegerField(source="size_bytes", min_value=1)
    contentType = serializers.RegexField(
        r"^video/[a-zA-Z0-9.+-]+$", source="content_type", max_length=100
    )


class UploadTargetSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
    headers = serializers.DictField(child=serializers.CharField())
    expiresAt = serializers.DateTimeField(source="expires_at")


class OriginalDownloadSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
    expiresAt = serializers.DateTimeField(source="expires_at")
    fileName = serializers.CharField(source="file_name")
    sizeBytes = serializers.IntegerField(source="size_bytes")


class PosterUrlsInputSerializer(serializers.Serializer[Any]):
    clipIds = serializers.ListField(
        child=serializers.UUIDField(), source="clip_ids", max_length=MAX_POSTER_COUNT
    )


class PosterUrlSerializer(serializers.Serializer[Any]):
    clipId = serializers.UUIDField(source="clip_id")
    url = serializers.URLField()
    expiresAt = serializers.DateTimeField(source="expires_at")
    trimStartSec = serializers.FloatField(source="trim_start_sec", allow_null=True)
    trimEndSec = serializers.FloatField(source="trim_end_sec", allow_null=True)


class PosterUrlsSerializer(serializers.Serializer[Any]):
    results = PosterUrlSerializer(many=True)


class StorageUsageSerializer(serializers.Serializer[Any]):
    usedBytes = serializers.IntegerField(source="used_bytes")
    quotaBytes = serializers.IntegerField(source="quota_bytes")
    backedUpClipCount = serializers.IntegerField(source="backed_up_clip_count")
    sharedClipCount = serializers.IntegerField(source="shared_clip_count")
    maxClipBytes = serializers.IntegerField(source="max_clip_bytes")
    maxClipDurationSec = serializers.IntegerField(source="max_clip_duration_sec")
