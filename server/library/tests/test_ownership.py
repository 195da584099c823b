from uuid import uuid4

import pytest

from library.tests.factories import ClipFactory, CollectionFactory, ExerciseTagFactory

METHODS = ["get", "put", "patch", "delete"]
# Valid for every resource, since each ignores the other resources' fields.
BODY = {
    "name": "Pause Squat",
    "kind": "highlight",
    "recordedAt": "2026-03-14T18:30:00Z",
    "sessionDate": "2026-03-14",
    "durationSec": 12,
}
FACTORIES = {"clips": ClipFactory, "tags": ExerciseTagFactory, "collections": CollectionFactory}

pytestmark = pytest.mark.parametrize("resource", FACTORIES)


@pytest.mark.parametrize("method", METHODS)
def test_another_users_row_returns_403(user_client, resource, method):
    row = FACTORIES[resource]()

    assert getattr(user_client, method)(f"/{resource}/{row.id}", BODY).status_code == 403


@pytest.mark.parametrize("method", METHODS)
def test_deleted_row_returns_410(user, user_client, resource, method):
    path = f"/{resource}/{FACTORIES[resource](owner=user).id}"
    user_client.delete(path)

    assert getattr(user_client, method)(path, BODY).status_code == 410


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_unknown_id_returns_404(user_client, resource, method):
    assert getattr(user_client, method)(f"/{resource}/{uuid4()}", BODY).status_code == 404
