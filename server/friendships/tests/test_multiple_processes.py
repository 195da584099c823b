"""Pairing over real WebSockets, against two uvicorn processes that share PostgreSQL and Redis."""

import asyncio
import json
import os
import time
from urllib.parse import urlsplit

import pytest
from django.db import connection

from accounts.tests.factories import UserFactory, create_access_token
from dev.api_process import open_websocket, receive_message, run_api_process
from friendships.models import BumpAttempt, Friendship

pytestmark = pytest.mark.django_db(transaction=True)

DEGREES_PER_KILOMETER = 0.009
TIMEOUT_SECONDS = 120


@pytest.fixture(scope="module")
def ports(django_db_setup, redis_key_prefix):
    database_path = f"/{connection.settings_dict['NAME']}"
    environment = {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": urlsplit(os.environ["DATABASE_URL"])._replace(path=database_path).geturl(),
        "REDIS_KEY_PREFIX": redis_key_prefix,
    }
    with run_api_process(environment) as first_port, run_api_process(environment) as second_port:
        yield first_port, second_port


async def open_websockets(ports, tokens):
    """Connects adjacent users to different processes."""
    return [await open_websocket(ports[index % 2], token) for index, token in enumerate(tokens)]


async def send_bump(websocket, tapped_at_ms, lat):
    message = {"type": "bump", "tappedAt": tapped_at_ms, "lat": lat, "lng": 13, "accuracyM": 10}
    await websocket.send(json.dumps(message))
    # A connection handles its messages in order, so `pong` shows that the bump is committed.
    await websocket.send(json.dumps({"type": "ping"}))


def bump_concurrently(ports, latitude_by_user, *, message_type):
    """Returns each user's first message of `message_type`."""
    tokens = [create_access_token(user) for user in latitude_by_user]

    async def exchange_messages():
        websockets = await open_websockets(ports, tokens)
        now_ms = time.time() * 1000
        bumps = zip(websockets, latitude_by_user.values(), strict=True)
        await asyncio.gather(*(send_bump(websocket, now_ms, lat) for websocket, lat in bumps))
        messages = [await receive_message(websocket, message_type) for websocket in websockets]
        await asyncio.gather(*(websocket.close() for websocket in websockets))
        return messages

    return asyncio.run(asyncio.wait_for(exchange_messages(), TIMEOUT_SECONDS))


def test_twenty_simultaneous_pairs_one_kilometer_apart_pair_correctly(ports):
    pairs = [UserFactory.create_batch(2) for _ in range(20)]
    latitude_by_user = {
        user: index * DEGREES_PER_KILOMETER for index, pair in enumerate(pairs) for user in pair
    }

    matches = bump_concurrently(ports, latitude_by_user, message_type="match")

    expected_peer_ids = [str(peer.id) for pair in pairs for peer in reversed(pair)]
    assert [match["peerId"] for match in matches] == expected_peer_ids
    assert Friendship.objects.count() == 20


def test_three_people_at_one_spot_give_exactly_one_pair(ports):
    users = UserFactory.create_batch(3)

    bump_concurrently(ports, dict.fromkeys(users, 52), message_type="pong")

    paired_ids = Friendship.objects.get().user_ids
    assert {*paired_ids, BumpAttempt.objects.get().user_id} == {user.id for user in users}
