import re
from datetime import UTC, datetime

import pytest

from accounts.tests.factories import PASSWORD


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    """Starts each test at the beginning of every rate-limit window."""
    time_machine.move_to(datetime(2026, 3, 14, 12, 0, tzinfo=UTC), tick=False)


@pytest.fixture
def sign_up(anonymous_client):
    def post_sign_up(email="sam@example.com", password=PASSWORD, **extra):
        body = {"email": email, "password": password}
        return anonymous_client.post("/auth/signup", body, **extra)

    return post_sign_up


@pytest.fixture
def sign_in(anonymous_client):
    def post_sign_in(email="sam@example.com", password=PASSWORD, **extra):
        body = {"email": email, "password": password}
        return anonymous_client.post("/auth/signin", body, **extra)

    return post_sign_in


@pytest.fixture
def refresh_session(anonymous_client):
    return lambda session: anonymous_client.post(
        "/auth/refresh", {"refreshToken": session["refreshToken"]}
    )


@pytest.fixture
def get_account(anonymous_client):
    return lambda session: anonymous_client.get(
        "/account", HTTP_AUTHORIZATION=f"Bearer {session['accessToken']}"
    )


@pytest.fixture
def read_mailed_code(mailoutbox):
    return lambda: re.search(r"\d{6}", mailoutbox[-1].body).group()
