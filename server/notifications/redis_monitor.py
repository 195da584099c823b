"""Detects Redis outages, across which the channel layer reconnects and silently loses events."""

import asyncio
import logging

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError
from redis.asyncio import ConnectionPool
from redis.asyncio.connection import AbstractConnection

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 2


class RedisMonitor:
    """Holds one idle connection for all WebSockets of a process."""

    def __init__(self, redis_url: str) -> None:
        self._pool = ConnectionPool.from_url(
            redis_url,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_timeout=None,
            socket_keepalive=True,
        )
        self._lock = asyncio.Lock()
        self._outage: asyncio.Future[None] | None = None

    async def watch_for_outage(self) -> asyncio.Future[None]:
        """Returns a shared future that the next outage resolves. Raises RedisError during one."""
        async with self._lock:
            if self._outage is None or self._outage.done():
                connection = self._pool.make_connection()
                # Redis exempts subscribers from its idle timeout. Nothing publishes to the channel.
                await connection.send_command("SUBSCRIBE", __name__)
                self._outage = asyncio.create_task(_reset_layer_on_disconnect(connection))
            return self._outage


async def _reset_layer_on_disconnect(connection: AbstractConnection) -> None:
    try:
        while True:
            await connection.read_response(push_request=True)
    except RedisError as error:
        logger.error("Lost the connection to Redis: %s", error)
    # The layer's own reconnection races with new subscriptions, which then miss events.
    await channel_layers[DEFAULT_CHANNEL_LAYER].flush()
