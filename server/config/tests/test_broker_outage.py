import asyncio
import os
import signal
import socket
import sys

import pytest
from kombu.exceptions import OperationalError

from config import celery_app

pytestmark = pytest.mark.filterwarnings("ignore::celery.exceptions.AlwaysEagerIgnored")

TIMEOUT_SECONDS = 120


@pytest.fixture
async def worker(settings, redis_proxy, redis_key_prefix):
    environment = {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "LOG_LEVEL": "INFO",
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "REDIS_URL": redis_proxy.url,
    }
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "celery", "--quiet", "-A", "config", "worker"],
        *["--concurrency", "1", "--without-mingle", "--loglevel", "INFO"],
        cwd=settings.BASE_DIR,
        env=os.environ | environment,
        stderr=asyncio.subprocess.PIPE,
        start_new_session=True,
    )
    yield process
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
    await process.communicate()


@pytest.fixture
def send_task(settings, redis_key_prefix):
    def send_builtin_task(redis_url=settings.REDIS_URL, *, countdown=None):
        options = {"global_keyprefix": f"{redis_key_prefix}:celery:"}
        with celery_app.connection_for_write(redis_url, transport_options=options) as broker:
            celery_app.send_task("celery.accumulate", countdown=countdown, connection=broker)

    return send_builtin_task


async def read_log_until(worker, text):
    """Returns the log up to the first line that contains `text`, or up to the worker's exit."""
    log = ""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while text not in log and (line := await worker.stderr.readline()):
            log += line.decode()
    return log


async def test_a_worker_survives_an_outage_while_it_holds_a_task(worker, redis_proxy, send_task):
    send_task(countdown=3600)
    await read_log_until(worker, "received")
    await redis_proxy.stop_forwarding()
    await read_log_until(worker, "Cannot connect")
    await redis_proxy.start_forwarding()

    send_task()

    assert "succeeded" in await read_log_until(worker, "succeeded")


async def test_sending_a_task_fails_if_redis_never_answers(send_task):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        redis_url = f"redis://127.0.0.1:{unresponsive_server.getsockname()[1]}"

        with pytest.raises(OperationalError):
            await asyncio.wait_for(asyncio.to_thread(send_task, redis_url), TIMEOUT_SECONDS)
