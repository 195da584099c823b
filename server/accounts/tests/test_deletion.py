from unittest.mock import Mock, patch

import pytest
from kombu.exceptions import OperationalError

from accounts.models import User
from accounts.signals import account_purging
from accounts.tasks import purge_account, requeue_account_purges
from accounts.tests.factories import UserFactory


@pytest.fixture(autouse=True)
def user(db):
    return UserFactory(email="sam@example.com")


@pytest.fixture
def delete_without_purge(user_client):
    def delete_while_broker_is_down():
        with patch("celery.canvas.Signature.apply_async", side_effect=OperationalError):
            return user_client.delete("/account")

    return delete_while_broker_is_down


@pytest.fixture
def purge_receiver():
    receiver = Mock()
    account_purging.connect(
        lambda user, **kwargs: receiver(user.id), weak=False, dispatch_uid="test"
    )
    yield receiver
    account_purging.disconnect(dispatch_uid="test")


def test_purges_the_user_row(user_client):
    assert (user_client.delete("/account").status_code, User.objects.count()) == (204, 0)


def test_succeeds_while_the_broker_is_down(delete_without_purge):
    assert delete_without_purge().status_code == 204


def test_revokes_every_device_before_the_purge(delete_without_purge, sign_in, get_account):
    other_session = sign_in().json()

    delete_without_purge()

    assert get_account(other_session).status_code == 401


def test_rejects_sign_in_before_the_purge(delete_without_purge, sign_in):
    delete_without_purge()

    assert sign_in().status_code == 401


def test_frees_the_email_before_the_purge(delete_without_purge, sign_up):
    delete_without_purge()

    assert sign_up().json()["user"]["displayName"] == ""


def test_refresh_reports_deletion_before_the_purge(delete_without_purge, sign_in, refresh_session):
    other_session = sign_in().json()

    delete_without_purge()

    assert refresh_session(other_session).json()["code"] == "account_deleted"


def test_refresh_reports_deletion_after_the_purge(user_client, sign_in, refresh_session):
    other_session = sign_in().json()

    user_client.delete("/account")

    assert refresh_session(other_session).json()["code"] == "account_deleted"


def test_the_periodic_task_recovers_a_lost_purge(delete_without_purge):
    active_user = UserFactory()
    delete_without_purge()

    requeue_account_purges()

    assert list(User.objects.all()) == [active_user]


def test_the_purge_retries_after_a_receiver_fails(user_client, purge_receiver):
    purge_receiver.side_effect = [ConnectionError, None]

    user_client.delete("/account")

    assert (purge_receiver.call_count, User.objects.count()) == (2, 0)


def test_the_purge_keeps_the_row_while_a_receiver_fails(user_client, purge_receiver):
    purge_receiver.side_effect = ConnectionError

    user_client.delete("/account")

    assert User.objects.count() == 1


def test_the_purge_ignores_an_active_user(user):
    purge_account(str(user.id))

    assert User.objects.count() == 1
