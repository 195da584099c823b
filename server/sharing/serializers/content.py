"""What friends see of clips and collections.

A response holds dozens of these, so `to_representation` maps each row directly instead of
instantiating and walking the declared fields, which still define the OpenAPI schema.
"""

from typing import Any

from rest_framework import serializers

from accounts.models import WeightUnit
from backup.signing import sign_download_url
from library.models import CollectionKind
from library.serializers import TagSerializer
from notifications.models import ReactionKind
from sharing.visibility import Row

MAX_COVER_POSTERS = 4
REACTION_KINDS = ReactionKind.values


class ReactionCountsSerializer(serializers.Serializer[Any]):
    like = serializers.IntegerField()
    fire = serializers.IntegerField()
    strong = serializers.IntegerField()
    clap = serializers.IntegerField()


class SharedClipSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    ownerId = serializers.UUIDField()
    ownerName = serializers.CharField()
    sharedAt = serializers.DateTimeField()
    sessionDate = serializers.DateField()
    durationSec = serializers.FloatField(help_text="Of the trimmed range.")
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    tags = TagSerializer(many=True)
    isPR = serializers.BooleanField()
    weight = serializers.FloatField(allow_null=True)
    weightUnit = serializers.ChoiceField(WeightUnit.choices, allow_null=True)
    reps = serializers.IntegerField(allow_null=True)
    posterUrl = serializers.URLField(help_text="Signed, and valid for up to one hour.")
    posterCacheKey = serializers.CharField(help_text="Changes only when the image changes.")
    reactionCounts = ReactionCountsSerializer()
    viewerReaction = serializers.ChoiceField(ReactionKind.choices, allow_null=True)

    def to_representation(self, clip: Row) -> dict[str, Any]:
        return {
            "id": clip["id"],
            "ownerId": clip["owner_id"],
            "ownerName": clip["owner_name"],
            "sharedAt": clip["shared_at"],
            "sessionDate": clip["session_date"],
            "durationSec": clip["trimmed_duration_sec"],
            "width": clip["width"],
            "height": clip["height"],
            "tags": clip["tag_list"],
            "isPR": clip["is_pr"],
            "weight": clip["weight"],
            "weightUnit": clip["weight_unit"],
            "reps": clip["reps"],
            "posterUrl": sign_download_url(clip["poster_key"]).url,
            "posterCacheKey": clip["poster_key"],
            "reactionCounts": {kind: clip["reaction_kinds"].count(kind) for kind in REACTION_KINDS},
            "viewerReaction": clip["viewer_reaction"],
        }


class CoverPosterSerializer(serializers.Serializer[Any]):
    clipId = serializers.UUIDField()
    url = serializers.URLField()
    cacheKey = serializers.CharField()


class SharedCollectionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    ownerId = serializers.UUIDField()
    ownerName = serializers.CharField()
    sharedAt = serializers.DateTimeField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(CollectionKind.choices)
    clipCount = serializers.IntegerField(help_text="Of the clips that the caller may see.")
    durationSec = serializers.FloatField()
    posters = CoverPosterSerializer(many=True, help_text="Of the first three clips and the last.")

    def to_representation(self, collection: Row) -> dict[str, Any]:
        *posters, last_poster = zip(collection["clip_ids"], collection["poster_keys"], strict=True)
        return {
            "id": collection["collection_id"],
            "ownerId": collection["owner_id"],
            "ownerName": collection["owner_name"],
            "sharedAt": collection["collection_shared_at"],
            "name": collection["name"],
            "kind": collection["kind"],
            "clipCount": len(collection["clip_ids"]),
            "durationSec": collection["total_duration_sec"],
            "posters": [
                {"clipId": clip_id, "url": sign_download_url(key).url, "cacheKey": key}
                for clip_id, key in [*posters[: MAX_COVER_POSTERS - 1], last_poster]
            ],
        }


class SharedCollectionDetailSerializer(serializers.Serializer[Any]):
    collection = SharedCollectionSerializer(source="*")
    clips = SharedClipSerializer(many=True)
