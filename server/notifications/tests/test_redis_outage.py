import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.tests.factories import create_access_token
from config import settings as production
from notifications.consumers import EventConsumer
from notifications.events import send_event
from notifications.redis_monitor import RedisMonitor
from notifications.tests.sockets import TIMEOUT_SECONDS, receive_frame, receive_message

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def application(settings, redis_proxy):
    """Uses the production channel layer, through the proxy."""
    layer = production.CHANNEL_LAYERS["default"]
    settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": [redis_proxy.url]}}}
    return EventConsumer.as_asgi(redis_monitor=RedisMonitor(redis_proxy.url))


@pytest.fixture
def access_token(user):
    return create_access_token(user)


async def test_an_outage_closes_an_open_socket(open_socket, access_token, redis_proxy):
    socket = await open_socket(access_token)

    await redis_proxy.stop_forwarding()

    assert await receive_frame(socket) == {"type": "websocket.close", "code": 4503}


async def test_refuses_a_connection_during_an_outage(application, redis_proxy):
    await redis_proxy.stop_forwarding()

    assert await WebsocketCommunicator(application, "/ws").connect(TIMEOUT_SECONDS) == (False, 4503)


async def test_delivers_the_first_event_after_an_outage(
    open_socket, access_token, redis_proxy, user
):
    # Leaves a pooled connection for the outage to break.
    await database_sync_to_async(send_event)([user.id], {"type": "accountChanged"})
    await open_socket(access_token)
    await redis_proxy.stop_forwarding()
    await redis_proxy.start_forwarding()
    socket = await open_socket(access_token)

    await database_sync_to_async(send_event)([user.id], {"type": "notificationsChanged"})

    assert await receive_message(socket) == {"type": "notificationsChanged"}
