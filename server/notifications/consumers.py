import asyncio
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone

from accounts.authentication import authenticate_access_token
from common.errors import ApiError
from common.exception_handler import convert_exception
from common.validation import validate_input
from notifications.client_messages import dispatch_message, parse_message
from notifications.events import encode_message, get_session_group, get_user_group
from notifications.websocket import AuthMessageSerializer

AUTHENTICATION_TIMEOUT_SECONDS = 10

CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_AUTHENTICATION_TIMEOUT = 4408
CLOSE_CODE_TRY_AGAIN_LATER = 4503


class EventConsumer(AsyncWebsocketConsumer):
    """The /ws endpoint. The token is in the first message, because proxies log URLs."""

    session_id: UUID | None = None
    timeout_task: asyncio.Task[None] | None = None
    is_closing = False

    async def connect(self) -> None:
        if self.scope["path"] != "/ws":
            raise DenyConnection
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_authentication_timeout())

    async def disconnect(self, code: int) -> None:
        self.cancel_authentication_timeout()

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
        self.cancel_authentication_timeout()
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
        await self.close_connection(CLOSE_CODE_AUTHENTICATION_TIMEOUT)

    def cancel_authentication_timeout(self) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()

    async def send_text(self, text: str) -> None:
        # Events can arrive during the closing handshake, when the server rejects further frames.
        if not self.is_closing:
            await self.send(text)

    async def close_connection(self, code: int) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(code)
