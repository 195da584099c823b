import asyncio
import logging
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone
from redis import RedisError

from accounts.authentication import authenticate_access_token
from common.errors import ApiError
from common.exception_handler import convert_exception
from common.validation import validate_input
from notifications.client_messages import dispatch_message, parse_message
from notifications.events import encode_message, get_session_group, get_user_group
from notifications.redis_monitor import RedisMonitor
from notifications.websocket import AuthMessageSerializer

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10

CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_AUTHENTICATION_TIMEOUT = 4408
CLOSE_CODE_TRY_AGAIN_LATER = 4503


class EventConsumer(AsyncWebsocketConsumer):
    """The /ws endpoint. The token is in the first message, because proxies log URLs."""

    def __init__(self, redis_monitor: RedisMonitor) -> None:
        super().__init__()
        self.redis_monitor = redis_monitor
        self.session_id: UUID | None = None
        self.background_tasks: list[asyncio.Task[None]] = []
        self.is_closing = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            self.redis_outage = await self.redis_monitor.watch_for_outage()
        except RedisError:
            await send({"type": "websocket.close", "code": CLOSE_CODE_TRY_AGAIN_LATER})
            return
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("Failed to update the subscriptions of a WebSocket: %s", error)
        finally:
            for task in self.background_tasks:
                task.cancel()

    async def connect(self) -> None:
        if self.scope["path"] != "/ws":
            raise DenyConnection
        await self.accept()
        self.background_tasks = [
            asyncio.create_task(self.close_after_authentication_timeout()),
            asyncio.create_task(self.close_on_redis_outage()),
        ]

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            await self.handle_message(parse_message(text_data))
        except Exception as exception:
            error = convert_exception(exception)
            if error is None:
                raise
            await self.send_error(error)

    async def handle_message(self, message: dict[str, Any]) -> None:
        if self.session_id is None:
            await self.authenticate_connection(message)
        elif reply := await database_sync_to_async(dispatch_message)(self.session_id, message):
            await self.send_text(encode_message(reply))

    async def authenticate_connection(self, message: dict[str, Any]) -> None:
        if message["type"] != "auth":
            raise ApiError(401, "not_authenticated", "The first message must have type auth.")
        token = validate_input(AuthMessageSerializer, message)["token"]
        session = await database_sync_to_async(authenticate_access_token)(token)
        # Channels leaves every group in self.groups on disconnect.
        self.groups = [get_session_group(session.id), get_user_group(session.user_id)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.session_id = session.id
        await self.send_text(encode_message({"type": "ready", "serverTime": timezone.now()}))

    async def send_error(self, error: ApiError) -> None:
        await self.send_text(encode_message({"type": "error", **error.build_body()}))
        if error.status_code == 401:
            await self.close_connection(CLOSE_CODE_UNAUTHORIZED)
        elif error.status_code == 503:
            await self.close_connection(CLOSE_CODE_TRY_AGAIN_LATER)

    async def forward_message(self, event: dict[str, str]) -> None:
        await self.send_text(event["text"])

    async def revoke_session(self, event: dict[str, str]) -> None:
        await self.close_connection(CLOSE_CODE_UNAUTHORIZED)

    async def close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        if self.session_id is None:
            await self.close_connection(CLOSE_CODE_AUTHENTICATION_TIMEOUT)

    async def close_on_redis_outage(self) -> None:
        """A disconnected app polls, and refetches when it reconnects, so it misses no change."""
        await asyncio.shield(self.redis_outage)
        await self.close_connection(CLOSE_CODE_TRY_AGAIN_LATER)

    async def send_text(self, text: str) -> None:
        # Events can arrive during the closing handshake, when the server rejects further frames.
        if not self.is_closing:
            await self.send(text)

    async def close_connection(self, code: int) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(code)
