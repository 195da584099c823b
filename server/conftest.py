import json
from uuid import uuid4

import pytest
from django.conf import settings
from django.core.cache import cache
from django.test import TestCase
from redis import Redis
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory, create_access_token
from dev.push import InMemoryPushSender
from tests.redis_proxy import RedisProxy


class OnCommitAPIClient(APIClient):
    """Runs each request's on_commit callbacks, which the test's transaction would discard."""

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


@pytest.fixture(autouse=True)
def isolate_state(settings, tmp_path, monkeypatch):
    # Under a simulated clock, other processes' work directories look abandoned, and vice versa.
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path))
    settings.DEV_DATA_DIRECTORY = tmp_path / "data"
    # Assigning STORAGES makes Django discard its cached storage instances.
    settings.STORAGES = {**settings.STORAGES}
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return OnCommitAPIClient()


@pytest.fixture
def create_client(db):
    """Returns a function that signs a user in on a new device."""
    return lambda user: OnCommitAPIClient(HTTP_AUTHORIZATION=f"Bearer {create_access_token(user)}")


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def sent_events(monkeypatch):
    """The committed WebSocket events, as (user id, decoded message) tuples."""
    events = []

    def record_event(user_ids, text):
        events.extend((user_id, json.loads(text)) for user_id in user_ids)

    monkeypatch.setattr("notifications.events.publish_to_users", record_event)
    return events


@pytest.fixture
def sent_pushes():
    """The PushSender's messages, as (user id, title, body) tuples."""
    InMemoryPushSender.messages.clear()
    return InMemoryPushSender.messages


@pytest.fixture
async def redis_proxy(settings):
    proxy = RedisProxy(settings.REDIS_URL)
    await proxy.start_forwarding()
    yield proxy
    await proxy.stop_forwarding()


@pytest.fixture(scope="module")
def redis_key_prefix():
    """A REDIS_KEY_PREFIX for subprocesses, which use the real Redis server."""
    key_prefix = f"test-{uuid4()}"
    yield key_prefix
    with Redis.from_url(settings.REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)
