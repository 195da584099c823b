"""Every endpoint with an id in its path, called by each kind of user."""

from types import SimpleNamespace

import pytest
from drf_spectacular.generators import SchemaGenerator

from accounts.tests.factories import UserFactory
from friendships.services.friendships import remove_friendship
from friendships.tests.factories import create_friendship, create_pairing
from library.tests.factories import ExerciseTagFactory
from moderation.services.blocks import block_user
from sharing.tests.factories import SharedClipFactory, SharedCollectionFactory

CLIP_BODY = {"recordedAt": "2026-03-14T18:30:00Z", "sessionDate": "2026-03-14", "durationSec": 5}
UPLOAD_BODY = {"sizeBytes": 1000, "contentType": "video/mp4"}

# Method, path, body, the owner's status, a friend's status.
ENDPOINTS = [
    ("get", "/clips/{id}", None, 200, 403),
    ("put", "/clips/{id}", CLIP_BODY, 200, 403),
    ("patch", "/clips/{id}", {"reps": 3}, 200, 403),
    ("delete", "/clips/{id}", None, 204, 403),
    ("post", "/clips/{id}/upload-url", UPLOAD_BODY, 409, 403),
    ("post", "/clips/{id}/uploaded", None, 200, 403),
    ("get", "/clips/{id}/download-url", None, 200, 403),
    ("get", "/clips/{id}/play-url", None, 200, 200),
    ("put", "/clips/{id}/share", None, 200, 403),
    ("delete", "/clips/{id}/share", None, 200, 403),
    ("put", "/clips/{id}/view", None, 403, 204),
    ("put", "/clips/{id}/reaction", {"kind": "fire"}, 403, 204),
    ("delete", "/clips/{id}/reaction", None, 403, 204),
    ("get", "/clips/{id}/reactions", None, 200, 403),
    ("get", "/tags/{id}", None, 200, 403),
    ("put", "/tags/{id}", {"name": "Pause Squat"}, 200, 403),
    ("patch", "/tags/{id}", {"name": "Pause Squat"}, 200, 403),
    ("delete", "/tags/{id}", None, 204, 403),
    ("get", "/collections/{id}", None, 200, 403),
    ("put", "/collections/{id}", {"name": "Meet", "kind": "highlight"}, 200, 403),
    ("patch", "/collections/{id}", {"name": "Meet"}, 200, 403),
    ("delete", "/collections/{id}", None, 204, 403),
    ("put", "/collections/{id}/share", None, 200, 403),
    ("delete", "/collections/{id}/share", None, 200, 403),
    ("get", "/shared-collections/{id}", None, 403, 200),
    ("post", "/friendships/{id}/confirm", None, 200, 403),
    ("delete", "/friendships/{id}", None, 204, 403),
]
DENIED_ROLES = ["pending_friend", "removed_friend", "blocked_user", "blocking_user", "stranger"]


@pytest.fixture
def resources(user):
    tag = ExerciseTagFactory(owner=user)
    clip = SharedClipFactory(owner=user, tags=[tag])
    collection = SharedCollectionFactory(owner=user, clips=[clip])
    return {
        "clips": clip,
        "tags": tag,
        "collections": collection,
        "shared-collections": collection,
        "friendships": create_friendship(user, UserFactory()),
    }


@pytest.fixture
def caller(role, user, create_client, anonymous_client):
    if role == "anonymous":
        return SimpleNamespace(client=anonymous_client)
    if role == "owner":
        return SimpleNamespace(client=create_client(user))
    other_user = UserFactory()
    friendship = create_relationship(role, user, other_user)
    return SimpleNamespace(client=create_client(other_user), friendship=friendship)


def create_relationship(role, owner, other_user):
    if role == "stranger":
        return None
    if role == "pending_friend":
        return create_pairing(owner, other_user)
    friendship = create_friendship(owner, other_user)
    if role == "removed_friend":
        remove_friendship(owner, friendship.id)
    elif role == "blocked_user":
        block_user(owner.id, other_user.id)
    elif role == "blocking_user":
        block_user(other_user.id, owner.id)
    return friendship


@pytest.mark.parametrize("role", ["owner", "friend", *DENIED_ROLES, "anonymous"])
@pytest.mark.parametrize("endpoint", ENDPOINTS, ids=lambda endpoint: " ".join(endpoint[:2]))
def test_status_depends_on_the_relationship_to_the_owner(endpoint, role, resources, caller):
    method, path, body, owner_status, friend_status = endpoint
    expected_statuses = {"owner": owner_status, "friend": friend_status, "anonymous": 401}
    resource = resources[path.split("/")[1]]

    response = getattr(caller.client, method)(path.format(id=resource.id), body)

    assert response.status_code == expected_statuses.get(role, 403)


def test_matrix_covers_every_endpoint_with_an_id():
    paths = SchemaGenerator().get_schema(public=True)["paths"]

    operations = {(method, path) for path in paths if "{id}" in path for method in paths[path]}

    assert operations == {endpoint[:2] for endpoint in ENDPOINTS}


@pytest.mark.parametrize("role", ["owner", *DENIED_ROLES])
@pytest.mark.parametrize("path", ["/feed", "/stories"])
def test_lists_are_empty_without_an_active_friendship(path, resources, caller):
    assert caller.client.get(path).json()["results"] == []


@pytest.mark.parametrize("role", DENIED_ROLES)
def test_feed_of_one_user_requires_an_active_friendship(user, resources, caller):
    assert caller.client.get("/feed", {"ownerId": user.id}).status_code == 403


@pytest.mark.parametrize("role", ["owner", *DENIED_ROLES])
def test_reporting_a_clip_requires_an_active_friendship(user, resources, caller):
    body = {"clipId": resources["clips"].id, "targetUserId": user.id, "reason": "spam"}

    assert caller.client.post("/reports", body).status_code == 403


@pytest.mark.parametrize("role", ["friend", *DENIED_ROLES])
def test_sync_returns_no_rows_of_another_user(resources, caller):
    page = caller.client.get("/sync").json()

    assert (page["clips"], page["tags"], page["collections"]) == ([], [], [])


@pytest.mark.parametrize("role", ["removed_friend", "blocked_user", "blocking_user"])
def test_confirming_does_not_revive_an_ended_friendship(caller):
    response = caller.client.post(f"/friendships/{caller.friendship.id}/confirm")

    assert response.status_code == 410


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/feed"),
        ("get", "/stories"),
        ("get", "/friendships"),
        ("get", "/blocks"),
        ("get", "/sync"),
        ("post", "/reports"),
        ("post", "/pairing-codes"),
        ("post", "/pairing-codes/redeem"),
    ],
)
def test_anonymous_caller_is_rejected(anonymous_client, method, path):
    assert getattr(anonymous_client, method)(path).status_code == 401
