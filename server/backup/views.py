from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from backup import serializers
from backup.selectors import get_original_download, get_poster_urls, get_storage_usage
from backup.services.deletion import remove_cloud_copies
from backup.services.uploads import complete_upload, start_upload
from common.validation import validate_input
from library.serializers import ClipSerializer
from library.views import render_clip


class UploadUrlView(APIView):
    @extend_schema(
        operation_id="createUploadUrl",
        request=serializers.UploadUrlInputSerializer,
        responses=serializers.UploadTargetSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Error codes: already_uploaded, clip_too_large, clip_too_long, quota_exceeded."""
        fields = validate_input(serializers.UploadUrlInputSerializer, request.data)
        target = start_upload(get_request_user(request).id, id, **fields)
        return Response(serializers.UploadTargetSerializer(target).data)


class UploadedView(APIView):
    @extend_schema(operation_id="completeUpload", request=None, responses=ClipSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Idempotent, so a restarted app can ask whether its upload arrived.

        Error codes: upload_missing, upload_incomplete, storage_unavailable.
        """
        complete_upload(get_request_user(request).id, id)
        return render_clip(request, id)


class DownloadUrlView(APIView):
    @extend_schema(operation_id="getDownloadUrl", responses=serializers.OriginalDownloadSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        download = get_original_download(get_request_user(request).id, id)
        return Response(serializers.OriginalDownloadSerializer(download).data)


class PosterUrlsView(APIView):
    @extend_schema(
        operation_id="getPosterUrls",
        request=serializers.PosterUrlsInputSerializer,
        responses=serializers.PosterUrlsSerializer,
    )
    def post(self, request: Request) -> Response:
        """Omits clips that have no poster for their current trim."""
        fields = validate_input(serializers.PosterUrlsInputSerializer, request.data)
        posters = get_poster_urls(get_request_user(request).id, fields["clip_ids"])
        return Response(serializers.PosterUrlsSerializer({"results": posters}).data)


class StorageUsageView(APIView):
    @extend_schema(operation_id="getStorageUsage", responses=serializers.StorageUsageSerializer)
    def get(self, request: Request) -> Response:
        usage = get_storage_usage(get_request_user(request).id)
        return Response(serializers.StorageUsageSerializer(usage).data)


class CloudCopiesView(APIView):
    @extend_schema(operation_id="removeCloudCopies", responses={204: None})
    def delete(self, request: Request) -> Response:
        remove_cloud_copies(get_request_user(request))
        return Response(status=204)
