from uuid import UUID, uuid4

import pytest

from library.signals import collection_clips_changed, collection_deleted
from library.tests.factories import ClipFactory

COLLECTION_PATH = "/collections/7b1d2c3e-4f50-4a61-8b72-9c8d7e6f5a40"


@pytest.fixture
def clip_ids(user):
    return [str(clip.id) for clip in ClipFactory.create_batch(3, owner=user)]


def put_collection(client, clip_ids):
    body = {"name": "Road to 180", "kind": "transformation", "clipIds": clip_ids}
    return client.put(COLLECTION_PATH, {**body, "updatedAt": "2026-03-14T10:00:00Z"})


def test_put_creates_a_collection_in_the_given_order(user_client, clip_ids):
    response = put_collection(user_client, clip_ids)

    assert response.json() == {
        "id": "7b1d2c3e-4f50-4a61-8b72-9c8d7e6f5a40",
        "name": "Road to 180",
        "kind": "transformation",
        "clipIds": clip_ids,
        "updatedAt": "2026-03-14T10:00:00Z",
        "shared": False,
    }


def test_repeated_unknown_and_foreign_clip_ids_are_ignored(user_client, clip_ids):
    response = put_collection(user_client, [clip_ids[0], clip_ids[0], uuid4(), ClipFactory().id])

    assert response.json()["clipIds"] == [clip_ids[0]]


def test_added_clips_go_last_and_members_keep_their_position(user_client, clip_ids):
    first, second, third = clip_ids
    put_collection(user_client, [first, second])

    response = user_client.patch(COLLECTION_PATH, {"addClipIds": [third, first]})

    assert response.json()["clipIds"] == [first, second, third]


def test_reorder_keeps_a_clip_that_another_device_added(user_client, clip_ids):
    first, second, third = clip_ids
    put_collection(user_client, [first, second, third])

    response = user_client.patch(COLLECTION_PATH, {"clipOrder": [second, first]})

    assert response.json()["clipIds"] == [second, first, third]


def test_reorder_does_not_restore_a_clip_that_another_device_removed(user_client, clip_ids):
    first, second, third = clip_ids
    put_collection(user_client, [first, second, third])
    user_client.patch(COLLECTION_PATH, {"removeClipIds": [second]})

    response = user_client.patch(COLLECTION_PATH, {"clipOrder": [third, second, first]})

    assert response.json()["clipIds"] == [third, first]


def test_edit_advances_updated_at(user_client):
    put_collection(user_client, [])

    response = user_client.patch(COLLECTION_PATH, {"name": "Road to 200"})

    assert response.json()["updatedAt"] > "2026-03-14T10:00:00Z"


def test_deleting_a_clip_removes_it_from_collections(user_client, clip_ids):
    put_collection(user_client, clip_ids)

    user_client.delete(f"/clips/{clip_ids[0]}")

    assert user_client.get(COLLECTION_PATH).json()["clipIds"] == clip_ids[1:]


def test_membership_signal_names_only_real_changes(user_client, clip_ids, record_signal):
    first, second, third = map(UUID, clip_ids)
    put_collection(user_client, [first, second])
    calls = record_signal(collection_clips_changed)

    changes = {"addClipIds": [second, third], "removeClipIds": [first, uuid4()]}
    user_client.patch(COLLECTION_PATH, changes)

    assert (calls[0]["added_clip_ids"], calls[0]["removed_clip_ids"]) == ({third}, {first})


def test_deletion_signal_names_the_former_members(user_client, clip_ids, record_signal):
    put_collection(user_client, clip_ids)
    calls = record_signal(collection_deleted)

    user_client.delete(COLLECTION_PATH)

    assert [str(clip_id) for clip_id in calls[0]["clip_ids"]] == clip_ids
