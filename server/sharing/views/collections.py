from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.validation import validate_input
from library.serializers import CollectionSerializer
from sharing.selectors.collections import get_shared_collection
from sharing.serializers.commands import ShareCollectionSerializer
from sharing.serializers.content import SharedCollectionDetailSerializer
from sharing.services.collections import share_collection, unshare_collection


class CollectionShareView(APIView):
    @extend_schema(
        operation_id="shareCollection",
        request=ShareCollectionSerializer,
        responses=CollectionSerializer,
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Shares the collection and its clips. Repeat it to share clips that were added later."""
        data = validate_input(ShareCollectionSerializer, request.data)
        collection = share_collection(get_request_user(request).id, id, **data)
        return Response(CollectionSerializer(collection).data)

    @extend_schema(operation_id="unshareCollection", responses={200: CollectionSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        """Also unshares the clips that were shared only through this collection."""
        collection = unshare_collection(get_request_user(request).id, id)
        return Response(CollectionSerializer(collection).data)


class SharedCollectionView(APIView):
    @extend_schema(operation_id="getSharedCollection", responses=SharedCollectionDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """A friend's shared collection, with the clips that the caller may see."""
        collection = get_shared_collection(get_request_user(request).id, id)
        return Response(SharedCollectionDetailSerializer(collection).data)
