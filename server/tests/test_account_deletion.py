from uuid import uuid4

import pytest
from django.apps import apps
from django.utils import timezone

from accounts.services.deletion import delete_account
from backup.tests.uploads import list_object_names, put_object, request_upload_url
from friendships.services.bumps import submit_bump
from friendships.tests.factories import create_friend
from library.tests.factories import ClipFactory, CollectionFactory, ExerciseTagFactory
from moderation.services.blocks import block_user
from moderation.services.reports import report_clip
from sharing.services.reactions import set_reaction
from sharing.services.stories import mark_clip_viewed
from sharing.tests.factories import SharedClipFactory
from tests.helpers import fetch_feed_ids, fetch_first_feed_clip


def find_referring_models(*values):
    """Searches every column of every table for `values`, with or without a foreign key."""
    return {
        model.__name__
        for model in apps.get_models(include_auto_created=True)
        for row in model.objects.values_list()
        if any(str(value) in str(row) for value in values)
    }


def create_library(user, client, clip):
    tag_id = uuid4()
    client.put(f"/tags/{tag_id}", {"name": "Pause Squat"})
    client.patch(
        f"/clips/{clip.id}",
        {"isPR": True, "addTagIds": [tag_id], "trimStartSec": 1, "trimEndSec": 2},
    )
    client.put(f"/collections/{CollectionFactory(owner=user, clips=[clip]).id}/share")
    client.delete(f"/tags/{ExerciseTagFactory(owner=user).id}")
    put_object(request_upload_url(client, ClipFactory(owner=user), 5).json(), b"12345")


def interact_with_clip(viewer, clip):
    mark_clip_viewed(viewer.id, clip.id)
    set_reaction(viewer, clip.id, kind="fire")
    report_clip(viewer.id, clip.id, target_user_id=clip.owner_id, reason="spam", text="")


@pytest.fixture
def populated_account(user, user_client, friend, backed_up_clip):
    create_library(user, user_client, backed_up_clip)
    interact_with_clip(friend, backed_up_clip)
    interact_with_clip(user, SharedClipFactory(owner=friend, is_pr=True))
    block_user(user.id, create_friend(user).id)
    block_user(create_friend(user).id, user.id)
    submit_bump(user, tapped_at=timezone.now(), lat=52, lng=13, accuracy_m=10)
    user_client.post("/pairing-codes")
    user_client.post("/account/email-verification")


def test_purge_leaves_no_row_that_refers_to_the_user(user, user_client, clip, populated_account):
    assert find_referring_models(user.id, user.email, clip.id) == {
        *("User", "DeviceSession", "EmailCode", "Notification"),
        *("Clip", "ClipTag", "ExerciseTag", "Collection", "CollectionItem", "Tombstone"),
        "CloudCopy",
        *("Friendship", "FriendEdge", "BumpAttempt", "PairingCode"),
        *("Reaction", "StoryView", "Block", "Report"),
    }

    user_client.delete("/account")

    assert find_referring_models(user.id, user.email, clip.id) == set()


def test_purge_leaves_no_stored_object(user_client, populated_account):
    assert len(list_object_names()) == 5

    user_client.delete("/account")

    assert list_object_names() == []


class TestBeforeThePurge:
    def test_friend_no_longer_sees_the_user_or_their_clips(self, user, friend_client):
        SharedClipFactory(owner=user)

        delete_account(user)

        assert fetch_feed_ids(friend_client) == []
        assert friend_client.get("/friendships").json()["results"] == []

    def test_reactions_no_longer_count(self, user, friend, create_client):
        set_reaction(user, SharedClipFactory(owner=friend).id, kind="fire")

        delete_account(user)

        item = fetch_first_feed_clip(create_client(create_friend(friend)))
        assert item["reactionCounts"]["fire"] == 0

    def test_pairing_code_is_invalid(self, user, user_client, friend_client):
        code = user_client.post("/pairing-codes").json()["code"]

        delete_account(user)

        response = friend_client.post("/pairing-codes/redeem", {"code": code})
        assert response.json()["code"] == "invalid_code"
