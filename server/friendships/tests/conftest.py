from datetime import UTC, datetime, timedelta

import pytest

from accounts.tests.factories import UserFactory
from friendships.tasks import expire_pairings


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2026, 3, 14, 18, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def peer(db):
    return UserFactory(display_name="Alex")


@pytest.fixture
def peer_client(create_client, peer):
    return create_client(peer)


@pytest.fixture
def run_expiry_after(clock, django_capture_on_commit_callbacks):
    def run_expiry(seconds):
        clock.shift(timedelta(seconds=seconds))
        with django_capture_on_commit_callbacks(execute=True):
            expire_pairings()

    return run_expiry
