from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from accounts.tests.factories import UserFactory

REQUEST_PATH = "/account/email-verification"
CONFIRM_PATH = "/account/email-verification/confirm"


@pytest.fixture
def code(user_client, read_mailed_code):
    user_client.post(REQUEST_PATH)
    return read_mailed_code()


def test_mails_the_code_to_the_accounts_address(user_client, user, mailoutbox):
    user_client.post(REQUEST_PATH)

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [
        ([user.email], "Verify your email for Liftreel")
    ]


def test_the_code_verifies_the_address(user_client, code):
    user_client.post(CONFIRM_PATH, {"code": code})

    assert user_client.get("/account").json()["emailVerified"] is True


def test_confirmation_succeeds_again_after_its_response_was_lost(user_client, code):
    user_client.post(CONFIRM_PATH, {"code": code})

    assert user_client.post(CONFIRM_PATH, {"code": code}).status_code == 200


def test_rejects_another_users_code(create_client, code):
    response = create_client(UserFactory()).post(CONFIRM_PATH, {"code": code})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_allows_five_codes_an_hour(user_client):
    statuses = [user_client.post(REQUEST_PATH).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]


def test_retries_when_the_mail_server_disconnects(user_client):
    outcomes = [SMTPServerDisconnected(), 1]
    with patch("accounts.services.email_codes.send_mail", side_effect=outcomes) as send_mail:
        user_client.post(REQUEST_PATH)

    assert send_mail.call_count == 2
