from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.validation import validate_input
from sharing.selectors.feed import get_feed_page
from sharing.selectors.friendships import get_friendships_with_latest_clip
from sharing.selectors.stories import get_stories
from sharing.serializers.feed import (
    FeedPageSerializer,
    FeedQuerySerializer,
    FriendshipListSerializer,
    StoryListSerializer,
)


class FeedView(APIView):
    @extend_schema(
        operation_id="getFeed", parameters=[FeedQuerySerializer], responses=FeedPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Friends' shared clips and collections, newest first, up to 20 a page."""
        query = validate_input(FeedQuerySerializer, request.query_params)
        page = get_feed_page(get_request_user(request).id, **query)
        return Response(FeedPageSerializer(page).data)


class StoryListView(APIView):
    @extend_schema(operation_id="listStories", responses=StoryListSerializer)
    def get(self, request: Request) -> Response:
        """Unseen clips that were shared in the last 24 hours, grouped by friend."""
        stories = get_stories(get_request_user(request).id)
        return Response(StoryListSerializer({"results": stories}).data)


class FriendshipListView(APIView):
    @extend_schema(operation_id="listFriendships", responses=FriendshipListSerializer)
    def get(self, request: Request) -> Response:
        """Active friendships and the pending pairing, ordered by the peer's name."""
        friendships = get_friendships_with_latest_clip(get_request_user(request).id)
        return Response(FriendshipListSerializer({"results": friendships}).data)
