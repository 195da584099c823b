"""Runs real API processes on loopback, for tests and benchmarks."""

import json
import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings
from websockets.asyncio.client import ClientConnection, connect

HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


@contextmanager
def run_api_process(environment: dict[str, str]) -> Iterator[int]:
    """Starts one uvicorn process with additional `environment` variables and yields its port."""
    port = _find_free_port()
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
    command += ["--host", HOST, "--port", str(port), "--ws-per-message-deflate", "false"]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=os.environ | environment) as process:
        try:
            _wait_until_listening(process, port)
            yield port
        finally:
            process.terminate()


async def open_websocket(port: int, access_token: str) -> ClientConnection:
    """Returns an authenticated connection."""
    connection = await connect(f"ws://{HOST}:{port}/ws", proxy=None, open_timeout=60)
    await connection.send(json.dumps({"type": "auth", "token": access_token}))
    await receive_message(connection, "ready")
    return connection


async def receive_message(connection: ClientConnection, *message_types: str) -> dict[str, object]:
    """Returns the next message that has one of `message_types`, and skips all others."""
    while True:
        message: dict[str, object] = json.loads(await connection.recv())
        if message["type"] in message_types:
            return message


def _find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def _wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"uvicorn is not listening on port {port}; exit code {process.poll()}")
