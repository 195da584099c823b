from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.validation import validate_input
from moderation.selectors import get_blocks
from moderation.serializers import BlockListSerializer, CreateReportSerializer
from moderation.services.blocks import block_user, unblock_user
from moderation.services.reports import report_clip, report_user


class BlockListView(APIView):
    @extend_schema(operation_id="listBlocks", responses=BlockListSerializer)
    def get(self, request: Request) -> Response:
        """The users whom the caller blocked, newest first."""
        blocks = get_blocks(get_request_user(request).id)
        return Response(BlockListSerializer({"results": blocks}).data)


class BlockView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses={204: None})
    def put(self, request: Request, **path_parameters: UUID) -> Response:
        """Blocks a user with whom the caller is or was paired, and ends their friendship."""
        block_user(get_request_user(request).id, path_parameters["userId"])
        return Response(status=204)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: Request, **path_parameters: UUID) -> Response:
        unblock_user(get_request_user(request).id, path_parameters["userId"])
        return Response(status=204)


class ReportView(APIView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "report"

    @extend_schema(
        operation_id="createReport", request=CreateReportSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Reports a visible clip, or a user with whom the caller is or was paired. Idempotent."""
        reporter_id = get_request_user(request).id
        data = validate_input(CreateReportSerializer, request.data)
        if clip_id := data.pop("clip_id", None):
            report_clip(reporter_id, clip_id, **data)
        else:
            report_user(reporter_id, **data)
        return Response(status=204)
