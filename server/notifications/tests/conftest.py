import pytest
from channels.db import aclose_old_connections
from channels.testing import WebsocketCommunicator

from notifications.consumers import EventConsumer
from notifications.redis_monitor import RedisMonitor
from notifications.tests.sockets import TIMEOUT_SECONDS, exchange_message


@pytest.fixture
def application(settings):
    return EventConsumer.as_asgi(redis_monitor=RedisMonitor(settings.REDIS_URL))


@pytest.fixture
async def open_socket(application):
    sockets = []

    async def connect_socket(access_token=None):
        socket = WebsocketCommunicator(application, "/ws")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if access_token:
            await exchange_message(socket, {"type": "auth", "token": access_token})
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)
    # The communicator disables connection cleanup, and an open connection blocks database teardown.
    await aclose_old_connections()
