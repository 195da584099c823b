from uuid import uuid4

import pytest

from library.signals import clip_trim_changed
from library.tests.factories import DEADLIFT_TAG_ID, SQUAT_TAG_ID, ClipFactory, ExerciseTagFactory

CLIP_ID = "3f0c7d5e-8a41-4b6f-9c2d-1e5a7b9c0d11"
REQUIRED_FIELDS = {
    "recordedAt": "2026-03-15T04:47:00Z",
    "sessionDate": "2026-03-14",
    "durationSec": 14.5,
}


def put_clip(client, clip_id=CLIP_ID, **fields):
    return client.put(f"/clips/{clip_id}", {**REQUIRED_FIELDS, **fields})


def test_put_creates_a_clip_with_every_field(user_client):
    fields = {
        "fingerprint": "1773550020:14.5:1080x1920",
        "isDateEstimated": True,
        "width": 1080,
        "height": 1920,
        "tagIds": [str(SQUAT_TAG_ID)],
        "isPR": True,
        "isFavorite": True,
        "liked": True,
        "weight": 101.25,
        "weightUnit": "kg",
        "reps": 3,
        "note": "Belt, no sleeves",
        "trimStartSec": 2.5,
        "trimEndSec": 9.0,
    }

    response = put_clip(user_client, **fields)

    assert response.status_code == 201
    assert response.json() == {
        "id": CLIP_ID,
        **REQUIRED_FIELDS,
        **fields,
        "cloudState": "none",
        "cloudFailureCode": None,
        "shared": False,
        "isSharedDirectly": False,
        "sharedAt": None,
        "moderationState": "visible",
    }


def test_session_date_is_stored_as_the_phone_computed_it(user_client):
    put_clip(user_client, recordedAt="2026-03-15T04:47:00Z", sessionDate="2026-03-14")

    assert user_client.get(f"/clips/{CLIP_ID}").json()["sessionDate"] == "2026-03-14"


def test_repeated_put_changes_nothing(user_client):
    put_clip(user_client, note="first")

    response = put_clip(user_client, note="second")

    assert (response.status_code, response.json()["note"]) == (200, "first")


def test_duplicate_fingerprint_returns_the_existing_id(user_client):
    put_clip(user_client, fingerprint="abc")

    response = put_clip(user_client, uuid4(), fingerprint="abc")

    assert (response.status_code, response.json()["existingId"]) == (409, CLIP_ID)


def test_clips_without_a_fingerprint_are_not_duplicates(user_client):
    put_clip(user_client, fingerprint=None)

    assert put_clip(user_client, uuid4(), fingerprint=None).status_code == 201


def test_fingerprints_are_unique_per_owner_only(user_client):
    ClipFactory(fingerprint="abc")

    assert put_clip(user_client, fingerprint="abc").status_code == 201


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"weight": 0, "weightUnit": "kg"}, "weight"),
        ({"weight": 2000.01, "weightUnit": "kg"}, "weight"),
        ({"weight": 100.125, "weightUnit": "kg"}, "weight"),
        ({"weight": 100}, "weightUnit"),
        ({"weight": None}, "weightUnit"),
        ({"weight": None, "weightUnit": "kg"}, "weightUnit"),
        ({"reps": 0}, "reps"),
        ({"reps": 1000}, "reps"),
        ({"note": "x" * 301}, "note"),
        ({"durationSec": "NaN"}, "durationSec"),
        ({"trimStartSec": 1}, "trimEndSec"),
        ({"trimStartSec": 3, "trimEndSec": 3}, "trimEndSec"),
    ],
)
def test_invalid_field_is_named_in_the_error(user, user_client, fields, invalid_field):
    response = user_client.patch(f"/clips/{ClipFactory(owner=user).id}", fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [invalid_field])


def test_note_length_counts_code_points(user_client):
    assert put_clip(user_client, note="💪" * 300).status_code == 201


def test_edits_to_different_fields_both_survive(user_client):
    put_clip(user_client)
    user_client.patch(f"/clips/{CLIP_ID}", {"isPR": True})

    clip = user_client.patch(f"/clips/{CLIP_ID}", {"reps": 5}).json()

    assert (clip["isPR"], clip["reps"]) == (True, 5)


def test_server_owned_fields_cannot_be_written(user_client):
    fields = {"shared": True, "cloudState": "backedUp"}
    put_clip(user_client, **fields)

    clip = user_client.patch(f"/clips/{CLIP_ID}", fields).json()

    assert (clip["shared"], clip["cloudState"]) == (False, "none")


def test_patch_adds_and_removes_tags(user, user_client):
    tag = ExerciseTagFactory(owner=user)
    put_clip(user_client, tagIds=[SQUAT_TAG_ID, DEADLIFT_TAG_ID])

    changes = {"addTagIds": [tag.id, SQUAT_TAG_ID], "removeTagIds": [DEADLIFT_TAG_ID]}
    response = user_client.patch(f"/clips/{CLIP_ID}", changes)

    assert response.json()["tagIds"] == [str(SQUAT_TAG_ID), str(tag.id)]


def test_unknown_and_foreign_tag_ids_are_ignored(user_client):
    response = put_clip(user_client, tagIds=[uuid4(), ExerciseTagFactory().id])

    assert response.json()["tagIds"] == []


@pytest.mark.parametrize(("trim_end_sec", "expected_count"), [(5, 0), (6, 1)])
def test_trim_signal_is_sent_only_for_a_different_trim(
    user_client, record_signal, trim_end_sec, expected_count
):
    put_clip(user_client, trimStartSec=1, trimEndSec=5)
    calls = record_signal(clip_trim_changed)

    user_client.patch(f"/clips/{CLIP_ID}", {"trimStartSec": 1, "trimEndSec": trim_end_sec})

    assert len(calls) == expected_count
