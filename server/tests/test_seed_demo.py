from datetime import UTC, datetime, timedelta

import pytest
from django.core.management import call_command

from accounts.models import User
from library.models import Clip
from moderation.models import Report


@pytest.fixture(autouse=True)
def seed_demo(db, time_machine):
    time_machine.move_to(datetime(2026, 3, 14, 15, tzinfo=UTC))
    call_command("seed_demo")


@pytest.fixture
def create_sam_client(create_client):
    return lambda: create_client(User.objects.get(email="sam@example.com"))


def fetch_story_names(client):
    return [story["ownerName"] for story in client.get("/stories").json()["results"]]


def view_all_stories(client):
    for story in client.get("/stories").json()["results"]:
        for clip in story["clips"]:
            client.put(f"/clips/{clip['id']}/view")


def test_second_run_on_the_same_day_changes_nothing(time_machine):
    clips = list(Clip.objects.order_by("id").values())
    time_machine.shift(timedelta(hours=3))

    call_command("seed_demo")

    assert list(Clip.objects.order_by("id").values()) == clips
    assert (User.objects.count(), Report.objects.count()) == (7, 1)


def test_run_on_a_later_day_refreshes_the_stories(create_sam_client, time_machine):
    view_all_stories(create_sam_client())
    time_machine.shift(timedelta(days=3))

    call_command("seed_demo")

    assert fetch_story_names(create_sam_client()) == ["Maya", "Jonas", "Priya", "Theo"]


def test_deleted_main_account_is_created_again(create_sam_client):
    create_sam_client().delete("/account")

    call_command("seed_demo")

    assert fetch_story_names(create_sam_client()) == ["Maya", "Jonas", "Priya", "Theo"]
