from datetime import UTC, datetime

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.models import DeviceSession
from accounts.services.deletion import delete_account
from accounts.services.sessions import sign_out, start_session
from accounts.tests.factories import UserFactory
from notifications.events import send_event
from notifications.tests.sockets import (
    TIMEOUT_SECONDS,
    exchange_message,
    receive_frame,
    receive_message,
)

pytestmark = pytest.mark.django_db(transaction=True)

UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
def session(user, time_machine):
    time_machine.move_to(datetime(2026, 3, 14, 12, 0, tzinfo=UTC), tick=False)
    return start_session(user)


@pytest.fixture
async def socket(open_socket, session):
    return await open_socket(session.access_token)


async def test_answers_authentication_with_the_server_time(open_socket, session):
    socket = await open_socket()

    reply = await exchange_message(socket, {"type": "auth", "token": session.access_token})

    assert reply == {"type": "ready", "serverTime": "2026-03-14T12:00:00Z"}


async def test_answers_ping_with_pong(socket):
    reply = await exchange_message(socket, {"type": "ping"})

    assert reply == {"type": "pong", "serverTime": "2026-03-14T12:00:00Z"}


async def test_rejects_another_path(application):
    socket = WebsocketCommunicator(application, "/other")

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)

    assert is_connected is False


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [({"type": "ping"}, "not_authenticated"), ({"type": "auth", "token": "x"}, "invalid_token")],
)
async def test_closes_without_valid_authentication(open_socket, message, expected_code):
    socket = await open_socket()

    assert (await exchange_message(socket, message))["code"] == expected_code
    assert await receive_frame(socket) == UNAUTHORIZED_CLOSE


async def test_closes_after_the_authentication_timeout(open_socket, monkeypatch):
    monkeypatch.setattr("notifications.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await receive_frame(socket) == {"type": "websocket.close", "code": 4408}


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        pytest.param({"text": ""}, "malformed_message", id="empty"),
        pytest.param({"text": "{"}, "malformed_message", id="truncated"),
        pytest.param({"text": "[]"}, "malformed_message", id="array"),
        pytest.param({"text": "[" * 4000}, "malformed_message", id="deeply nested"),
        pytest.param({"text": '{"type": []}'}, "malformed_message", id="type is an array"),
        pytest.param({"bytes": b"\x00"}, "malformed_message", id="binary"),
        pytest.param({"text": '{"type": "jump"}'}, "unknown_message_type", id="unknown type"),
        pytest.param({"text": " " * 4097}, "message_too_large", id="oversized"),
    ],
)
async def test_answers_a_bad_frame_with_an_error_and_stays_open(socket, frame, expected_code):
    await socket.send_input({"type": "websocket.receive", **frame})

    assert (await receive_message(socket))["code"] == expected_code
    assert (await exchange_message(socket, {"type": "ping"}))["type"] == "pong"


async def test_names_a_missing_field(open_socket):
    reply = await exchange_message(await open_socket(), {"type": "auth"})

    assert reply["fieldErrors"] == {"token": ["This field is required."]}


async def test_delivers_an_event_to_every_device_of_the_user(socket, open_socket, user):
    other_session = await database_sync_to_async(start_session)(user)
    other_socket = await open_socket(other_session.access_token)

    await database_sync_to_async(send_event)([user.id], {"type": "accountChanged"})

    assert await receive_message(socket) == {"type": "accountChanged"}
    assert await receive_message(other_socket) == {"type": "accountChanged"}


async def test_does_not_deliver_another_users_event(socket, user):
    other_user = await database_sync_to_async(UserFactory)()

    await database_sync_to_async(send_event)([other_user.id], {"type": "accountChanged"})
    await database_sync_to_async(send_event)([user.id], {"type": "notificationsChanged"})

    assert await receive_message(socket) == {"type": "notificationsChanged"}


async def test_sign_out_closes_the_devices_socket(socket, session):
    await database_sync_to_async(sign_out)(refresh_token=session.refresh_token)

    assert await receive_frame(socket) == UNAUTHORIZED_CLOSE


async def test_sign_out_on_another_device_leaves_the_socket_open(socket, user):
    other_session = await database_sync_to_async(start_session)(user)

    await database_sync_to_async(sign_out)(refresh_token=other_session.refresh_token)

    assert (await exchange_message(socket, {"type": "ping"}))["type"] == "pong"


async def test_account_deletion_closes_the_socket(socket, user):
    await database_sync_to_async(delete_account)(user)

    assert await receive_frame(socket) == UNAUTHORIZED_CLOSE


async def test_a_heartbeat_detects_a_lost_revocation_event(socket):
    await DeviceSession.objects.all().adelete()

    assert (await exchange_message(socket, {"type": "ping"}))["code"] == "invalid_token"
    assert await receive_frame(socket) == UNAUTHORIZED_CLOSE
