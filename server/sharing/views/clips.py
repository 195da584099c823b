from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.validation import validate_input
from library.serializers import ClipSerializer
from sharing.selectors.clips import get_play_url, get_reactions
from sharing.serializers.commands import (
    PlayUrlSerializer,
    ReactionListSerializer,
    SetReactionSerializer,
)
from sharing.services.clips import share_clip, unshare_clip
from sharing.services.reactions import remove_reaction, set_reaction
from sharing.services.stories import mark_clip_viewed


class ClipShareView(APIView):
    @extend_schema(operation_id="shareClip", request=None, responses=ClipSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Friends see the clip once its video is processed. Error code: `clip_removed`."""
        return Response(ClipSerializer(share_clip(get_request_user(request).id, id)).data)

    @extend_schema(operation_id="unshareClip", responses={200: ClipSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        """Makes the clip private, also inside shared collections."""
        return Response(ClipSerializer(unshare_clip(get_request_user(request).id, id)).data)


class PlayUrlView(APIView):
    @extend_schema(operation_id="getPlayUrl", responses=PlayUrlSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """The owner receives the whole clip; a friend, the trimmed range."""
        return Response(PlayUrlSerializer(get_play_url(get_request_user(request).id, id)).data)


class MarkClipViewedView(APIView):
    @extend_schema(operation_id="markClipViewed", request=None, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        """Removes a friend's clip from the caller's stories."""
        mark_clip_viewed(get_request_user(request).id, id)
        return Response(status=204)


class ReactionView(APIView):
    @extend_schema(operation_id="setReaction", request=SetReactionSerializer, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        """Sets or replaces the caller's reaction to a friend's clip."""
        data = validate_input(SetReactionSerializer, request.data)
        set_reaction(get_request_user(request), id, **data)
        return Response(status=204)

    @extend_schema(operation_id="removeReaction", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        remove_reaction(get_request_user(request), id)
        return Response(status=204)


class ReactionListView(APIView):
    @extend_schema(operation_id="listReactions", responses=ReactionListSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """Who reacted, newest first. Owner only."""
        reactions = get_reactions(get_request_user(request).id, id)
        return Response(ReactionListSerializer({"results": reactions}).data)
