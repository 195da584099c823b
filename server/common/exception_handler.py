import logging
import math
from typing import Any

from django.core.exceptions import PermissionDenied, RequestDataTooBig
from django.db import OperationalError
from django.http import Http404
from django.template.defaultfilters import pluralize
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response

from common.errors import ApiError

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Renders an expected exception. Returning None lets Django log it and respond with 500."""
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(error.build_body(), status=error.status_code)
    if error.status_code == 401:
        response["WWW-Authenticate"] = "Bearer"
    if isinstance(exception, exceptions.Throttled):
        response["Retry-After"] = get_retry_seconds(exception)
    return response


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return convert_validation_error(exception)
        case exceptions.Throttled():
            delay = format_delay(get_retry_seconds(exception))
            return ApiError(429, "rate_limited", f"Too many attempts. Try again in {delay}.")
        case exceptions.APIException():
            code = getattr(exception.detail, "code", exception.default_code)
            return ApiError(exception.status_code, code, str(exception.detail))
        case RequestDataTooBig():
            return ApiError(413, "request_too_large", "That's too much to send at once.")
        case Http404():
            return ApiError(404, "not_found", "Not found.")
        case PermissionDenied():
            return ApiError(403, "permission_denied", "You don't have access to this.")
        case OperationalError() | RedisError() | BrokerError():
            logger.error("PostgreSQL or Redis is unavailable", exc_info=exception)
            return ApiError(503, "service_unavailable", "Liftreel is busy. Try again in a moment.")
    return None


def get_retry_seconds(exception: exceptions.Throttled) -> int:
    return math.ceil(getattr(exception, "wait", None) or 1)


def format_delay(seconds: int) -> str:
    unit, unit_seconds = ("hour", 3600) if seconds > 3600 else ("minute", 60)
    count = math.ceil(seconds / unit_seconds)
    return f"{count} {unit}{pluralize(count)}"


def convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    detail = exception.detail
    field_errors = (
        {str(field): flatten_messages(errors) for field, errors in detail.items()}
        if isinstance(detail, dict)
        else None
    )
    return ApiError(400, "validation_error", flatten_messages(detail)[0], field_errors=field_errors)


def flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, dict):
        return flatten_messages(list(detail.values()))
    if isinstance(detail, list):
        return [message for item in detail for message in flatten_messages(item)]
    return [str(detail)]
