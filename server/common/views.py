from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ApiError


class PublicView(APIView):
    """An endpoint that needs no access token and ignores an expired one."""

    authentication_classes = []
    permission_classes = [AllowAny]


class HealthView(PublicView):
    """Liveness probe. It queries no dependency."""

    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        return Response(status=204)


def render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(error.build_body(), status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApiError(400, "bad_request", "The request could not be read."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ApiError(404, "not_found", "Not found."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ApiError(500, "server_error", "Something went wrong. Try again."))
