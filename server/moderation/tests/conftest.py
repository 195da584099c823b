import pytest

from friendships.tests.factories import create_friend
from sharing.tests.conftest import friend, friend_client  # noqa: F401
from sharing.tests.factories import SharedClipFactory


@pytest.fixture
def clip(user):
    return SharedClipFactory(owner=user, fingerprint="t1773513000-d12-1080x1920")


@pytest.fixture
def report_clip(clip):
    def post_report(client, **fields):
        body = {"clipId": clip.id, "targetUserId": clip.owner_id, "reason": "spam", **fields}
        return client.post("/reports", body)

    return post_report


@pytest.fixture
def create_reports(user, create_client, report_clip):
    """Returns a function that reports `clip` as `count` new friends and returns their clients."""

    def report_as_new_friends(count):
        clients = [create_client(create_friend(user)) for _ in range(count)]
        for client in clients:
            report_clip(client)
        return clients

    return report_as_new_friends
