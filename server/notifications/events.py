"""Server-to-client WebSocket events. An event is a hint to refetch, so delivery is best effort."""

import asyncio
import json
import logging
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError
from rest_framework.utils.encoders import JSONEncoder

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 2


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_session_group(session_id: UUID) -> str:
    return f"session.{session_id}"


def encode_message(message: Mapping[str, Any]) -> str:
    return json.dumps(message, cls=JSONEncoder)


def send_event(user_ids: Iterable[UUID], message: Mapping[str, Any]) -> None:
    """Sends `message` to every connected device of `user_ids` after the transaction commits."""
    recipient_ids = list(dict.fromkeys(user_ids))
    text = encode_message(message)
    transaction.on_commit(lambda: publish_to_users(recipient_ids, text))


def close_connections(session_ids: Iterable[UUID]) -> None:
    """Closes the WebSockets of `session_ids` after the transaction commits."""
    groups = [get_session_group(session_id) for session_id in session_ids]
    event = {"type": "revoke.session"}
    transaction.on_commit(lambda: async_to_sync(publish_to_groups)(groups, event))


def publish_to_users(user_ids: list[UUID], text: str) -> None:
    groups = [get_user_group(user_id) for user_id in user_ids]
    async_to_sync(publish_to_groups)(groups, {"type": "forward.message", "text": text})


async def publish_to_groups(groups: list[str], event: dict[str, str]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for group in groups:
                await channel_layer.group_send(group, event)
    except (RedisError, OSError):
        logger.exception("Failed to publish %s to %d groups", event["type"], len(groups))
