"""Parsing and dispatch of client WebSocket messages."""

import json
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from accounts.authentication import get_active_session
from common.errors import ApiError
from common.validation import validate_input
from notifications.registry import message_routes

MAX_MESSAGE_LENGTH = 4096


def parse_message(text: str | None) -> dict[str, Any]:
    if text is None:
        raise ApiError(400, "malformed_message", "A message must be a text frame.")
    if len(text) > MAX_MESSAGE_LENGTH:
        raise ApiError(
            413, "message_too_large", f"A message must be at most {MAX_MESSAGE_LENGTH} characters."
        )
    try:
        message = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise ApiError(400, "malformed_message", "A message must be valid JSON.") from error
    if not isinstance(message, dict) or not isinstance(message.get("type"), str):
        raise ApiError(400, "malformed_message", "A message must be an object with a string type.")
    return message


def dispatch_message(session_id: UUID, message: dict[str, Any]) -> Mapping[str, Any] | None:
    """Runs the handler of `message` and returns its reply.

    Reloading the session ends a revoked connection at its next heartbeat, even if the revocation
    event was lost.
    """
    user = get_active_session(session_id).user
    route = message_routes.get(message["type"])
    if route is None:
        expected_types = ", ".join(sorted(message_routes))
        raise ApiError(400, "unknown_message_type", f"type must be one of: {expected_types}.")
    return route.handler(user, validate_input(route.serializer_class, message))
