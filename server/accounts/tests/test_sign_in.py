from datetime import timedelta

import pytest
from django.contrib.auth.hashers import make_password

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory


@pytest.fixture(autouse=True)
def user(db):
    return UserFactory(email="sam@example.com")


def fail_sign_in(sign_in, attempt_count):
    for index in range(attempt_count):
        sign_in(password="wrong-password", REMOTE_ADDR=f"203.0.113.{index}")


def test_accepts_the_email_in_any_case_with_spaces(sign_in, user):
    assert sign_in(email=" SAM@example.com ").json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("email", "password"), [("sam@example.com", "wrong-password"), ("kim@example.com", PASSWORD)]
)
def test_gives_one_answer_for_a_wrong_password_and_an_unknown_email(sign_in, email, password):
    response = sign_in(email, password)

    assert response.status_code == 401
    assert response.json() == {"code": "invalid_credentials", "message": "Wrong email or password."}


def test_accepts_a_password_in_either_unicode_form(sign_up, sign_in):
    sign_up("kim@example.com", "d\u00e9velopp\u00e9-180")

    assert sign_in("kim@example.com", "de\u0301veloppe\u0301-180").status_code == 200


def test_rejects_a_password_that_is_reset_during_the_check(sign_in, user, monkeypatch):
    def authenticate_during_reset(**credentials):
        User.objects.update(password=make_password("new-personal-record"))
        return user

    monkeypatch.setattr("accounts.services.sessions.authenticate", authenticate_during_reset)

    assert sign_in().status_code == 401


def test_ignores_an_expired_bearer_token(sign_in):
    assert sign_in(HTTP_AUTHORIZATION="Bearer expired").status_code == 200


def test_blocks_an_account_after_ten_failures_from_different_addresses(sign_in):
    fail_sign_in(sign_in, 10)

    response = sign_in()

    assert (response.status_code, response["Retry-After"]) == (429, "900")
    assert response.json()["message"] == "Too many attempts. Try again in 15 minutes."


def test_unblocks_the_account_after_fifteen_minutes(sign_in, time_machine):
    fail_sign_in(sign_in, 10)

    time_machine.shift(timedelta(minutes=15))

    assert sign_in().status_code == 200


def test_failures_do_not_block_another_account(sign_in):
    UserFactory(email="kim@example.com")
    fail_sign_in(sign_in, 10)

    assert sign_in("kim@example.com").status_code == 200


def test_success_resets_the_failure_count(sign_in):
    fail_sign_in(sign_in, 9)
    sign_in()
    fail_sign_in(sign_in, 9)

    assert sign_in().status_code == 200
