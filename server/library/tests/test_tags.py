from uuid import uuid4

import pytest

from library.models import ExerciseTag
from library.tests.factories import SQUAT_TAG_ID, ClipFactory, ExerciseTagFactory


def test_built_in_tags_have_fixed_ids(db):
    tags = ExerciseTag.objects.filter(owner=None)

    assert {str(tag.id): tag.name for tag in tags} == {
        "00000000-0000-4000-8000-000000000001": "Squat",
        "00000000-0000-4000-8000-000000000002": "Deadlift",
        "00000000-0000-4000-8000-000000000003": "Bench press",
        "00000000-0000-4000-8000-000000000004": "Overhead press",
        "00000000-0000-4000-8000-000000000005": "Clean",
        "00000000-0000-4000-8000-000000000006": "Snatch",
        "00000000-0000-4000-8000-000000000007": "Clean & jerk",
        "00000000-0000-4000-8000-000000000008": "Pull-up",
        "00000000-0000-4000-8000-000000000009": "Row",
        "00000000-0000-4000-8000-000000000010": "Other",
    }


def test_name_is_trimmed_and_keeps_its_case(user_client):
    response = user_client.put(f"/tags/{uuid4()}", {"name": " Pause Squat "})

    assert (response.status_code, response.json()["name"]) == (201, "Pause Squat")


@pytest.mark.parametrize(
    "name", ["développé couché", "  DÉVELOPPÉ   COUCHÉ ", "De\u0301veloppe\u0301\u00a0couché"]
)
def test_equivalent_name_returns_the_existing_id(user, user_client, name):
    tag = ExerciseTagFactory(owner=user, name="Développé couché")

    response = user_client.put(f"/tags/{uuid4()}", {"name": name})

    assert (response.status_code, response.json()["existingId"]) == (409, str(tag.id))


def test_name_of_a_built_in_tag_is_a_duplicate(user_client):
    response = user_client.put(f"/tags/{uuid4()}", {"name": "SQUAT"})

    assert (response.status_code, response.json()["existingId"]) == (409, str(SQUAT_TAG_ID))


def test_two_users_can_use_one_name(user_client):
    ExerciseTagFactory(name="Pause Squat")

    assert user_client.put(f"/tags/{uuid4()}", {"name": "Pause Squat"}).status_code == 201


@pytest.mark.parametrize("name", ["", "   ", "x" * 31])
def test_name_needs_1_to_30_characters(user_client, name):
    assert user_client.put(f"/tags/{uuid4()}", {"name": name}).status_code == 400


def test_rename_can_change_only_the_case(user, user_client):
    tag = ExerciseTagFactory(owner=user, name="rdl")

    assert user_client.patch(f"/tags/{tag.id}", {"name": "RDL"}).json()["name"] == "RDL"


def test_rename_to_another_tags_name_is_a_duplicate(user, user_client):
    response = user_client.patch(f"/tags/{ExerciseTagFactory(owner=user).id}", {"name": "squat"})

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_tag_name")


@pytest.mark.parametrize("method", ["put", "patch", "delete"])
def test_built_in_tag_cannot_be_changed(user_client, method):
    response = getattr(user_client, method)(f"/tags/{SQUAT_TAG_ID}", {"name": "Back squat"})

    assert (response.status_code, response.json()["code"]) == (403, "built_in_tag")


def test_deleting_a_tag_removes_it_from_clips(user, user_client):
    tag = ExerciseTagFactory(owner=user)
    clip = ClipFactory(owner=user, tags=[tag])

    user_client.delete(f"/tags/{tag.id}")

    assert user_client.get(f"/clips/{clip.id}").json()["tagIds"] == []
