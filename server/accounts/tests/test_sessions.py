from datetime import UTC, datetime, timedelta

import pytest

from accounts.models import DeviceSession, User
from accounts.tasks import delete_expired_credentials


@pytest.fixture
def session(sign_up):
    return sign_up().json()


@pytest.fixture
def sign_out(anonymous_client):
    return lambda session: anonymous_client.post(
        "/auth/signout", {"refreshToken": session["refreshToken"]}
    )


def test_requires_a_token_by_default(anonymous_client):
    response = anonymous_client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize("access_token", ["", "a.b.c", "two words", "caf\u00e9"])
def test_rejects_a_malformed_access_token(get_account, access_token):
    assert get_account({"accessToken": access_token}).json()["code"] == "invalid_token"


def test_rejects_a_refresh_token_as_an_access_token(session, get_account):
    assert get_account({"accessToken": session["refreshToken"]}).status_code == 401


def test_rejects_an_access_token_as_a_refresh_token(session, refresh_session):
    assert refresh_session({"refreshToken": session["accessToken"]}).status_code == 401


def test_access_token_expires_after_thirty_minutes(session, get_account, time_machine):
    time_machine.shift(timedelta(minutes=30))

    assert get_account(session).status_code == 401


def test_refresh_issues_a_valid_access_token(session, refresh_session, get_account, time_machine):
    time_machine.shift(timedelta(days=1))

    assert get_account(refresh_session(session).json()).status_code == 200


def test_refresh_succeeds_again_after_its_response_was_lost(session, refresh_session):
    refresh_session(session)

    assert refresh_session(session).status_code == 200


def test_refresh_extends_the_session(session, refresh_session, time_machine):
    time_machine.shift(timedelta(days=179))
    refreshed_session = refresh_session(session).json()
    time_machine.shift(timedelta(days=179))
    delete_expired_credentials()

    assert refresh_session(refreshed_session).status_code == 200


def test_cleanup_deletes_a_session_unused_for_181_days(session, time_machine):
    time_machine.shift(timedelta(days=181))

    delete_expired_credentials()

    assert DeviceSession.objects.count() == 0


def test_sign_out_revokes_both_tokens(session, sign_out, get_account, refresh_session):
    sign_out(session)

    assert get_account(session).json()["code"] == "invalid_token"
    assert refresh_session(session).json()["code"] == "invalid_token"


def test_sign_out_leaves_other_devices_signed_in(session, sign_in, sign_out, get_account):
    other_session = sign_in().json()

    sign_out(session)

    assert get_account(other_session).status_code == 200


def test_sign_out_is_idempotent(session, sign_out):
    sign_out(session)

    assert sign_out(session).status_code == 204


def test_authentication_takes_one_query(session, get_account, django_assert_num_queries):
    with django_assert_num_queries(1):
        get_account(session)


def test_records_the_last_activity(session, refresh_session, get_account, time_machine):
    time_machine.shift(timedelta(hours=2))

    get_account(refresh_session(session).json())

    assert User.objects.get().last_active_at == datetime(2026, 3, 14, 14, 0, tzinfo=UTC)
