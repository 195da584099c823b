from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from friendships.serializers import FriendshipSerializer
from library.serializers import TagSerializer
from sharing.selectors.feed import FeedPage
from sharing.serializers.content import SharedClipSerializer, SharedCollectionSerializer
from sharing.serializers.cursor import FeedCursorField


class FeedQuerySerializer(serializers.Serializer[Any]):
    cursor = FeedCursorField(required=False)
    ownerId = serializers.UUIDField(
        source="owner_id", required=False, help_text="Restricts the feed to one friend."
    )


class ClipFeedItemSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["clip"])
    clip = SharedClipSerializer()


class CollectionFeedItemSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["collection"])
    collection = SharedCollectionSerializer()


class FeedPageSerializer(serializers.Serializer[Any]):
    results = serializers.SerializerMethodField()
    nextCursor = FeedCursorField(source="next_cursor", allow_null=True)

    @extend_schema_field(
        PolymorphicProxySerializer(
            "FeedItem",
            {"clip": ClipFeedItemSerializer, "collection": CollectionFeedItemSerializer},
            resource_type_field_name="type",
            many=True,
        )
    )
    def get_results(self, page: FeedPage) -> list[dict[str, Any]]:
        serializer_by_type = {
            "clip": SharedClipSerializer(),
            "collection": SharedCollectionSerializer(),
        }
        return [
            {"type": item_type, item_type: serializer_by_type[item_type].to_representation(row)}
            for item_type, row in page.results
        ]


class StorySerializer(serializers.Serializer[Any]):
    ownerId = serializers.UUIDField(source="owner_id")
    ownerName = serializers.CharField(source="owner_name")
    clips = SharedClipSerializer(many=True, help_text="Unseen, oldest first.")


class StoryListSerializer(serializers.Serializer[Any]):
    results = StorySerializer(many=True)


class LatestClipSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    sharedAt = serializers.DateTimeField(source="shared_at")
    tags = TagSerializer(source="tag_list", many=True)
    isPR = serializers.BooleanField(source="is_pr")


class FriendshipListItemSerializer(FriendshipSerializer):
    latestClip = LatestClipSerializer(allow_null=True)


class FriendshipListSerializer(serializers.Serializer[Any]):
    results = FriendshipListItemSerializer(many=True)
