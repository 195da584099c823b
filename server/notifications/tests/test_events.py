from unittest.mock import patch

import pytest
import redis
from django.db import transaction

from notifications.events import send_event
from notifications.push import WebSocketPushSender, get_push_sender

pytestmark = pytest.mark.django_db(transaction=True)


def test_publishes_only_after_commit(user, sent_events):
    with transaction.atomic():
        send_event([user.id], {"type": "accountChanged"})
        assert sent_events == []

    assert sent_events == [(user.id, {"type": "accountChanged"})]


def test_publishes_nothing_after_a_rollback(user, sent_events):
    with transaction.atomic():
        send_event([user.id], {"type": "accountChanged"})
        transaction.set_rollback(True)

    assert sent_events == []


def test_publishes_once_to_a_repeated_user_id(user, sent_events):
    send_event([user.id, user.id], {"type": "accountChanged"})

    assert len(sent_events) == 1


@pytest.mark.parametrize("error_class", [redis.ConnectionError, TimeoutError])
def test_a_redis_failure_does_not_fail_the_request(user_client, error_class):
    with patch("channels.layers.InMemoryChannelLayer.group_send", side_effect=error_class):
        assert user_client.patch("/account", {"units": "lb"}).status_code == 200


def test_the_websocket_push_sender_sends_a_notice(user, sent_events):
    WebSocketPushSender().send(user.id, "Maya", "Nice PR")

    assert sent_events == [(user.id, {"type": "notice", "title": "Maya", "body": "Nice PR"})]


def test_the_settings_select_the_push_sender(user, sent_pushes):
    get_push_sender().send(user.id, "Maya", "Nice PR")

    assert sent_pushes == [(user.id, "Maya", "Nice PR")]
