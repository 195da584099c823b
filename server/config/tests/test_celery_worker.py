import asyncio
import os
import sys
from uuid import uuid4

import pytest
from redis import Redis

from config import celery_app

TIMEOUT_SECONDS = 120


@pytest.fixture
def key_prefix(settings):
    key_prefix = f"test-{uuid4()}"
    yield key_prefix
    with Redis.from_url(settings.REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@pytest.fixture
async def worker(settings, redis_proxy, key_prefix):
    environment = {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "LOG_LEVEL": "INFO",
        "REDIS_KEY_PREFIX": key_prefix,
        "REDIS_URL": redis_proxy.url,
    }
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "celery", "--quiet", "-A", "config", "worker"],
        *["--concurrency", "1", "--without-mingle", "--loglevel", "INFO"],
        cwd=settings.BASE_DIR,
        env=os.environ | environment,
        stderr=asyncio.subprocess.PIPE,
    )
    yield process
    if process.returncode is None:
        process.terminate()
    await process.communicate()


@pytest.fixture
def send_task(settings, key_prefix):
    def send_builtin_task(*, countdown=None):
        options = {"global_keyprefix": f"{key_prefix}:celery:"}
        with celery_app.connection_for_write(
            settings.REDIS_URL, transport_options=options
        ) as broker:
            celery_app.send_task("celery.accumulate", countdown=countdown, connection=broker)

    return send_builtin_task


async def read_log_until(worker, text):
    """Returns the log up to the first line that contains `text`, or up to the worker's exit."""
    log = ""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while text not in log and (line := await worker.stderr.readline()):
            log += line.decode()
    return log


@pytest.mark.filterwarnings("ignore::celery.exceptions.AlwaysEagerIgnored")
async def test_survives_a_redis_outage_while_it_holds_a_task(worker, redis_proxy, send_task):
    send_task(countdown=3600)
    await read_log_until(worker, "received")
    await redis_proxy.stop_forwarding()
    await read_log_until(worker, "Cannot connect")
    await redis_proxy.start_forwarding()

    send_task()

    assert "succeeded" in await read_log_until(worker, "succeeded")
