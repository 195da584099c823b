from uuid import uuid4

import pytest

pytestmark = pytest.mark.django_db

CLIP_BODY = {"recordedAt": "2026-03-14T18:00:00Z", "sessionDate": "2026-03-14", "durationSec": 12}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/clips", CLIP_BODY),
        ("/tags", {"name": "Pause squat"}),
        ("/collections", {"name": "Meet prep", "kind": "highlight"}),
    ],
)
def test_creation_from_before_cloud_copies_were_removed_is_rejected(user_client, path, body):
    epoch = user_client.get("/sync").json()["syncEpoch"]
    user_client.delete("/account/cloud-copies")

    response = user_client.put(f"{path}/{uuid4()}?syncEpoch={epoch}", body)

    assert (response.status_code, response.json()["code"]) == (409, "sync_epoch_changed")


def test_creation_in_the_current_epoch_succeeds(user_client):
    user_client.delete("/account/cloud-copies")
    epoch = user_client.get("/sync").json()["syncEpoch"]

    response = user_client.put(f"/clips/{uuid4()}?syncEpoch={epoch}", CLIP_BODY)

    assert response.status_code == 201
