from unittest.mock import patch
from uuid import UUID

import pytest
import redis
from django.db import OperationalError
from kombu.exceptions import OperationalError as BrokerError

from common.errors import ApiError


def test_health_needs_no_authentication(client):
    assert client.get("/health").status_code == 204


def test_a_conflict_names_the_existing_row():
    error = ApiError(409, "duplicate", "Already there.", existing_id=UUID(int=1))

    assert error.build_body() == {
        "code": "duplicate",
        "message": "Already there.",
        "existingId": "00000000-0000-0000-0000-000000000001",
    }


def test_flattens_nested_validation_errors(user_client):
    assert user_client.patch("/account", {"styles": ["crossfit", "yoga"]}).json() == {
        "code": "validation_error",
        "message": '"yoga" is not a valid choice.',
        "fieldErrors": {"styles": ['"yoga" is not a valid choice.']},
    }


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param(b"{", (400, "parse_error"), id="truncated"),
        pytest.param(b"\xff\xfe", (400, "parse_error"), id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, (400, "parse_error"), id="deeply nested"),
        pytest.param(b"[]", (400, "validation_error"), id="array"),
        pytest.param(b"null", (400, "validation_error"), id="null"),
        pytest.param(b" " * 3_000_000 + b"{}", (413, "request_too_large"), id="oversized"),
    ],
)
def test_rejects_a_malformed_body(anonymous_client, body, expected):
    response = anonymous_client.post("/auth/signin", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == expected


def test_an_unknown_path_has_the_error_format(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not found."}


@pytest.mark.parametrize("error_class", [OperationalError, redis.ConnectionError, BrokerError])
def test_an_unavailable_dependency_is_503(user_client, error_class):
    with patch("accounts.views.get_request_user", side_effect=error_class):
        response = user_client.get("/account")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_an_unexpected_exception_reveals_nothing(user_client):
    user_client.raise_request_exception = False
    with patch("accounts.views.get_request_user", side_effect=KeyError("internal")):
        response = user_client.get("/account")

    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong. Try again.",
    }
