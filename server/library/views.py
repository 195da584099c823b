from contextlib import AbstractContextManager
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.validation import validate_input
from library import serializers
from library.revisions import lock_library_at_epoch
from library.selectors import get_available_tag, get_owned_clip, get_owned_collection
from library.services.clips import create_clip, delete_clip, update_clip
from library.services.collections import create_collection, delete_collection, update_collection
from library.services.tags import create_tag, delete_tag, rename_tag
from library.sync import get_sync_page


def lock_requested_epoch(request: Request) -> AbstractContextManager[None]:
    query = validate_input(serializers.EpochQuerySerializer, request.query_params)
    return lock_library_at_epoch(get_request_user(request).id, query.get("sync_epoch"))


def render_tag(request: Request, tag_id: UUID, *, is_created: bool = False) -> Response:
    tag = get_available_tag(get_request_user(request).id, tag_id)
    return Response(serializers.TagSerializer(tag).data, status=201 if is_created else 200)


def render_clip(request: Request, clip_id: UUID, *, is_created: bool = False) -> Response:
    clip = get_owned_clip(get_request_user(request).id, clip_id)
    return Response(serializers.ClipSerializer(clip).data, status=201 if is_created else 200)


def render_collection(
    request: Request, collection_id: UUID, *, is_created: bool = False
) -> Response:
    collection = get_owned_collection(get_request_user(request).id, collection_id)
    body = serializers.CollectionSerializer(collection).data
    return Response(body, status=201 if is_created else 200)


class TagView(APIView):
    @extend_schema(operation_id="getTag", responses=serializers.TagSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return render_tag(request, id)

    @extend_schema(
        operation_id="createTag",
        parameters=[serializers.EpochQuerySerializer],
        request=serializers.TagInputSerializer,
        responses={200: serializers.TagSerializer, 201: serializers.TagSerializer},
    )
    def put(self, request: Request, id: UUID) -> Response:
        fields = validate_input(serializers.TagInputSerializer, request.data)
        with lock_requested_epoch(request):
            is_created = create_tag(get_request_user(request).id, id, **fields)
        return render_tag(request, id, is_created=is_created)

    @extend_schema(
        operation_id="updateTag",
        request=serializers.TagInputSerializer,
        responses=serializers.TagSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        fields = validate_input(serializers.TagInputSerializer, request.data)
        rename_tag(get_request_user(request).id, id, **fields)
        return render_tag(request, id)

    @extend_schema(operation_id="deleteTag", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_tag(get_request_user(request).id, id)
        return Response(status=204)


class ClipView(APIView):
    @extend_schema(operation_id="getClip", responses=serializers.ClipSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return render_clip(request, id)

    @extend_schema(
        operation_id="createClip",
        parameters=[serializers.EpochQuerySerializer],
        request=serializers.ClipCreateSerializer,
        responses={200: serializers.ClipSerializer, 201: serializers.ClipSerializer},
    )
    def put(self, request: Request, id: UUID) -> Response:
        fields = validate_input(serializers.ClipCreateSerializer, request.data)
        with lock_requested_epoch(request):
            is_created = create_clip(get_request_user(request).id, id, **fields)
        return render_clip(request, id, is_created=is_created)

    @extend_schema(
        operation_id="updateClip",
        request=serializers.ClipUpdateSerializer,
        responses=serializers.ClipSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        changes = validate_input(serializers.ClipUpdateSerializer, request.data, partial=True)
        update_clip(get_request_user(request).id, id, **changes)
        return render_clip(request, id)

    @extend_schema(operation_id="deleteClip", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_clip(get_request_user(request).id, id)
        return Response(status=204)


class CollectionView(APIView):
    @extend_schema(operation_id="getCollection", responses=serializers.CollectionSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return render_collection(request, id)

    @extend_schema(
        operation_id="createCollection",
        parameters=[serializers.EpochQuerySerializer],
        request=serializers.CollectionCreateSerializer,
        responses={200: serializers.CollectionSerializer, 201: serializers.CollectionSerializer},
    )
    def put(self, request: Request, id: UUID) -> Response:
        fields = validate_input(serializers.CollectionCreateSerializer, request.data)
        with lock_requested_epoch(request):
            is_created = create_collection(get_request_user(request).id, id, **fields)
        return render_collection(request, id, is_created=is_created)

    @extend_schema(
        operation_id="updateCollection",
        request=serializers.CollectionUpdateSerializer,
        responses=serializers.CollectionSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        changes = validate_input(serializers.CollectionUpdateSerializer, request.data, partial=True)
        update_collection(get_request_user(request).id, id, **changes)
        return render_collection(request, id)

    @extend_schema(operation_id="deleteCollection", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_collection(get_request_user(request).id, id)
        return Response(status=204)


class SyncView(APIView):
    @extend_schema(
        operation_id="getSyncPage",
        parameters=[serializers.SyncQuerySerializer],
        responses=serializers.SyncPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Changes after `cursor`. A page also repeats rows of later pages that it references."""
        query = validate_input(serializers.SyncQuerySerializer, request.query_params)
        page = get_sync_page(get_request_user(request), query["cursor"])
        return Response(serializers.SyncPageSerializer(page).data)
