import asyncio
from contextlib import closing, suppress
from urllib.parse import urlsplit


class RedisProxy:
    """A TCP proxy that simulates an outage without disturbing the Redis server's other clients."""

    def __init__(self, redis_url):
        self.upstream_url = urlsplit(redis_url)
        self.port = 0
        self.writer_by_task = {}

    @property
    def url(self):
        credentials, separator, _ = self.upstream_url.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self.port}"
        return self.upstream_url._replace(netloc=netloc).geturl()

    async def start_forwarding(self):
        self.server = await asyncio.start_server(self.forward_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    async def stop_forwarding(self):
        self.server.close()
        for writer in self.writer_by_task.values():
            writer.close()
        await asyncio.gather(*self.writer_by_task)

    async def forward_connection(self, client_reader, client_writer):
        self.writer_by_task[asyncio.current_task()] = client_writer
        redis_reader, redis_writer = await asyncio.open_connection(
            self.upstream_url.hostname, self.upstream_url.port or 6379
        )
        await asyncio.gather(
            copy_stream(client_reader, redis_writer), copy_stream(redis_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
