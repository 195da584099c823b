import pytest

from accounts.tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db


def log_in(client, email, password=PASSWORD):
    return client.post("/admin/login/", {"username": email, "password": password})


def test_a_moderator_logs_in_with_the_email_in_any_case(client):
    moderator = UserFactory(email="mod@example.com", is_staff=True)

    log_in(client, "Mod@Example.com")

    assert client.session["_auth_user_id"] == str(moderator.id)


def test_a_regular_user_cannot_log_in(client, user):
    log_in(client, user.email)

    assert "_auth_user_id" not in client.session


def test_blocks_the_login_after_ten_failures(client):
    UserFactory(email="mod@example.com", is_staff=True)
    for _ in range(10):
        log_in(client, "mod@example.com", "wrong-password")

    assert "Too many attempts" in log_in(client, "mod@example.com").text
