from unittest.mock import ANY

import pytest
from rest_framework.throttling import ScopedRateThrottle

from accounts.models import User


def test_returns_a_user_who_is_not_onboarded(sign_up):
    response = sign_up()

    assert response.status_code == 201
    assert response.json()["user"] == {
        "id": ANY,
        "email": "sam@example.com",
        "emailVerified": False,
        "displayName": "",
        "units": "kg",
        "styles": [],
        "goals": "",
        "backupEnabled": False,
        "backupWifiOnly": True,
        "reminderEnabled": False,
        "reminderDay": 0,
        "reminderTime": "18:00",
        "createdAt": "2026-03-14T12:00:00Z",
    }


def test_signs_the_new_user_in(sign_up, get_account):
    assert get_account(sign_up().json()).status_code == 200


def test_trims_and_lowercases_the_email(sign_up):
    assert sign_up(email=" Sam@Example.COM ").json()["user"]["email"] == "sam@example.com"


def test_rejects_an_email_that_differs_only_in_case(sign_up):
    sign_up(email="sam@example.com")

    response = sign_up(email="SAM@example.com")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize("email", ["", "sam", "sam@", "sam@example.com\nBcc: kim@example.com"])
def test_rejects_a_malformed_email(sign_up, email):
    assert list(sign_up(email=email).json()["fieldErrors"]) == ["email"]


@pytest.mark.parametrize("password", ["squat", "password123", "x" * 129, "null\x00character"])
def test_rejects_a_weak_or_malformed_password(sign_up, password):
    assert list(sign_up(password=password).json()["fieldErrors"]) == ["password"]


def test_salts_the_password_hash(sign_up):
    sign_up(email="sam@example.com")
    sign_up(email="kim@example.com")

    assert User.objects.values("password").distinct().count() == 2


def test_allows_a_hundred_sign_ups_from_one_address(sign_up):
    statuses = {sign_up(email=f"member{index}@example.com").status_code for index in range(100)}

    assert statuses == {201}


class TestAddressThrottle:
    @pytest.fixture(autouse=True)
    def allow_one_sign_up(self, monkeypatch):
        monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "sign_up", "1/hour")

    @pytest.fixture
    def trust_one_proxy(self, settings):
        settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    def test_ignores_the_forwarded_header_without_a_proxy(self, sign_up):
        sign_up(HTTP_X_FORWARDED_FOR="203.0.113.1")

        assert sign_up("kim@example.com", HTTP_X_FORWARDED_FOR="203.0.113.2").status_code == 429

    def test_counts_each_client_behind_a_proxy(self, sign_up, trust_one_proxy):
        sign_up(HTTP_X_FORWARDED_FOR="203.0.113.1")

        assert sign_up("kim@example.com", HTTP_X_FORWARDED_FOR="203.0.113.2").status_code == 201

    def test_ignores_an_address_that_the_client_prepends(self, sign_up, trust_one_proxy):
        sign_up(HTTP_X_FORWARDED_FOR="203.0.113.1")

        response = sign_up("kim@example.com", HTTP_X_FORWARDED_FOR="198.51.100.9, 203.0.113.1")

        assert response.status_code == 429
