"""A deletion that starts while a friend's reaction is uncommitted."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection, transaction

from accounts.models import User
from accounts.services.deletion import delete_account
from backup.services.deletion import remove_cloud_copies
from library.models import Clip
from library.services.clips import delete_clip
from sharing.services.reactions import set_reaction
from sharing.tests.factories import SharedClipFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def clip(user):
    return SharedClipFactory(owner=user, is_pr=True)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0


def run_during_reaction(friend, clip, delete_rows):
    def run_deletion():
        try:
            delete_rows()
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor, transaction.atomic():
        set_reaction(friend, clip.id, kind="fire")
        deletion = executor.submit(run_deletion)
        while not (deletion.done() or is_blocking_another_connection()):
            pass
    deletion.result()


def test_deletes_the_clip(user, friend, clip):
    run_during_reaction(friend, clip, lambda: delete_clip(user.id, clip.id))

    assert Clip.objects.count() == 0


def test_removes_the_cloud_copies(user, friend, clip):
    run_during_reaction(friend, clip, lambda: remove_cloud_copies(user))

    assert Clip.objects.count() == 0


def test_deletes_the_account(user, friend, clip):
    run_during_reaction(friend, clip, lambda: delete_account(user))

    assert list(User.objects.all()) == [friend]
