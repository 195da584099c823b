"""Schemathesis sends valid and invalid requests to every operation in openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.cache import cache
from django.core.handlers.wsgi import WSGIHandler
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from accounts.tests.factories import create_access_token
from library.tests.factories import ClipFactory, ExerciseTagFactory
from sharing.services.reactions import set_reaction
from sharing.tests.factories import SharedClipFactory, SharedCollectionFactory

CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
STATUSES_INDEPENDENT_OF_ID = {400, 401, 405, 415}

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"max-examples": 10, "database": "none"},
        "checks": {"enabled": False, **{name: {"enabled": True} for name in CHECK_NAMES}},
    }
)
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)
schema.app = WSGIHandler()


@pytest.fixture(autouse=True)
def keep_database_connection():
    """The WSGI handler would otherwise close the connection that holds the test's transaction."""
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield
    for signal in request_signals:
        signal.connect(close_old_connections)


def create_shared_rows(owner, viewer):
    tag = ExerciseTagFactory(owner=owner)
    clip = SharedClipFactory(owner=owner, tags=[tag], is_pr=True, weight=100, weight_unit="kg")
    set_reaction(viewer, clip.id, kind="fire")
    return tag, clip, SharedCollectionFactory(owner=owner, clips=[clip])


@pytest.fixture
def ids_by_resource(user, friend):
    """Existing ids for each first path segment. A generated id only ever reaches a 403 or 404."""
    tag, clip, collection = create_shared_rows(user, friend)
    _, friend_clip, friend_collection = create_shared_rows(friend, user)
    return {
        "clips": [clip.id, ClipFactory(owner=user).id, friend_clip.id],
        "tags": [tag.id],
        "collections": [collection.id],
        "shared-collections": [friend_collection.id],
        "friendships": [user.friend_edges.get().friendship_id],
        "blocks": [friend.id],
    }


@pytest.fixture
def headers(user):
    return {"Authorization": f"Bearer {create_access_token(user)}"}


def validate_case(case, headers):
    """Rolls the request back and resets rate limits, so that each one starts from the fixtures."""
    cache.clear()
    with transaction.atomic():
        response = case.call_and_validate(headers=headers)
        connection.check_constraints()
        transaction.set_rollback(True)
    return response


@schema.parametrize()
@hypothesis_settings(suppress_health_check=list(HealthCheck), deadline=None)
def test_responses_conform_to_the_schema(case, headers, ids_by_resource):
    if validate_case(case, headers).status_code in STATUSES_INDEPENDENT_OF_ID:
        return
    for parameter_name in list(case.path_parameters):
        for row_id in ids_by_resource[case.path.split("/")[1]]:
            case.path_parameters[parameter_name] = str(row_id)
            validate_case(case, headers)
