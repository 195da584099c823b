from datetime import timedelta
from itertools import count

import pytest

from accounts.tests.factories import UserFactory

NEW_PASSWORD = "new-personal-record"


@pytest.fixture(autouse=True)
def user(db):
    return UserFactory(email="sam@example.com", email_verified=True)


@pytest.fixture(autouse=True)
def generate_sequential_codes(monkeypatch):
    codes = count(1)
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: next(codes))


@pytest.fixture
def request_reset(anonymous_client):
    return lambda email="sam@example.com": anonymous_client.post(
        "/auth/password-reset", {"email": email}
    )


@pytest.fixture
def confirm_reset(anonymous_client):
    def post_confirmation(code, email="sam@example.com", password=NEW_PASSWORD):
        body = {"email": email, "code": code, "password": password}
        return anonymous_client.post("/auth/password-reset/confirm", body)

    return post_confirmation


def test_the_mailed_code_replaces_the_password(
    request_reset, confirm_reset, read_mailed_code, sign_in
):
    request_reset()

    confirm_reset(read_mailed_code())

    assert (sign_in().status_code, sign_in(password=NEW_PASSWORD).status_code) == (401, 200)


def test_signs_this_device_in(request_reset, confirm_reset, get_account):
    request_reset()

    assert get_account(confirm_reset("000001").json()).status_code == 200


def test_revokes_the_other_devices(request_reset, confirm_reset, sign_in, get_account):
    other_session = sign_in().json()
    request_reset()

    confirm_reset("000001")

    assert get_account(other_session).status_code == 401


def test_unblocks_sign_in(request_reset, confirm_reset, sign_in):
    for _ in range(11):
        sign_in(password="forgotten")
    request_reset()

    confirm_reset("000001")

    assert sign_in(password=NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("email", ["unknown@example.com", "unverified@example.com"])
def test_responds_normally_but_mails_nothing_to(request_reset, mailoutbox, email):
    UserFactory(email="unverified@example.com")

    assert (request_reset(email).status_code, mailoutbox) == (204, [])


def test_an_unknown_address_gets_the_response_of_a_wrong_code(request_reset, confirm_reset):
    request_reset()

    assert confirm_reset("999999", "unknown@example.com").json() == confirm_reset("999999").json()


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts(request_reset, confirm_reset, failure_count, expected_status):
    request_reset()
    for _ in range(failure_count):
        confirm_reset("999999")

    assert confirm_reset("000001").status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
def test_a_code_expires(request_reset, confirm_reset, time_machine, minutes, expected_status):
    request_reset()

    time_machine.shift(timedelta(minutes=minutes))

    assert confirm_reset("000001").status_code == expected_status


def test_a_code_is_single_use(request_reset, confirm_reset):
    request_reset()
    confirm_reset("000001")

    assert confirm_reset("000001").status_code == 400


def test_a_new_code_replaces_the_previous_one(request_reset, confirm_reset):
    request_reset()
    request_reset()

    assert (confirm_reset("000001").status_code, confirm_reset("000002").status_code) == (400, 200)


def test_a_rejected_password_does_not_consume_the_code(request_reset, confirm_reset):
    request_reset()
    confirm_reset("000001", password="password123")

    assert confirm_reset("000001").status_code == 200


def test_rejects_a_verification_code(user_client, confirm_reset, read_mailed_code):
    user_client.post("/account/email-verification")

    assert confirm_reset(read_mailed_code()).status_code == 400


@pytest.mark.parametrize("email", ["sam@example.com", "unknown@example.com"])
def test_allows_five_requests_for_an_address(request_reset, email):
    assert [request_reset(email).status_code for _ in range(6)] == [204, 204, 204, 204, 204, 429]
