import pytest

from library.tests.factories import ExerciseTagFactory
from sharing.tests.factories import SharedClipFactory
from tests.helpers import get_messages


@pytest.fixture
def clip(user):
    tag = ExerciseTagFactory(owner=user, name="Pause Squat")
    return SharedClipFactory(owner=user, is_pr=True, tags=[tag])


def set_reaction(client, clip, kind):
    return client.put(f"/clips/{clip.id}/reaction", {"kind": kind})


def fetch_reactions(client, clip):
    reactions = client.get(f"/clips/{clip.id}/reactions").json()["results"]
    return [(reaction["userName"], reaction["kind"]) for reaction in reactions]


def fetch_notifications(client):
    notifications = client.get("/notifications").json()["results"]
    return [(item["actorName"], item["reactionKind"]) for item in notifications]


def test_second_reaction_replaces_the_first(user_client, friend_client, clip):
    set_reaction(friend_client, clip, "like")
    set_reaction(friend_client, clip, "fire")

    assert fetch_reactions(user_client, clip) == [("Maya", "fire")]


def test_changed_reaction_updates_the_one_notification(user_client, friend_client, clip):
    set_reaction(friend_client, clip, "like")
    set_reaction(friend_client, clip, "fire")

    assert fetch_notifications(user_client) == [("Maya", "fire")]


def test_only_the_first_reaction_to_a_pr_is_pushed(user, friend_client, clip, sent_pushes):
    set_reaction(friend_client, clip, "fire")
    set_reaction(friend_client, clip, "clap")

    assert sent_pushes == [(user.id, "Maya reacted to your PR", "🔥 on your Pause Squat")]


def test_reaction_to_an_ordinary_clip_creates_no_notification(user, user_client, friend_client):
    set_reaction(friend_client, SharedClipFactory(owner=user), "fire")

    assert fetch_notifications(user_client) == []


def test_owner_is_told_to_refetch_the_reactions(user, friend_client, clip, sent_events):
    set_reaction(friend_client, clip, "strong")

    assert get_messages(sent_events, user) == [{"type": "reactionsChanged", "clipId": str(clip.id)}]


def test_removing_the_reaction_deletes_it_and_its_notification(user_client, friend_client, clip):
    set_reaction(friend_client, clip, "fire")

    friend_client.delete(f"/clips/{clip.id}/reaction")

    assert fetch_reactions(user_client, clip) == fetch_notifications(user_client) == []


@pytest.mark.parametrize("path", ["/clips/{id}", "/account/cloud-copies"])
def test_deleting_the_clip_deletes_its_notifications(user_client, friend_client, clip, path):
    set_reaction(friend_client, clip, "fire")

    user_client.delete(path.format(id=clip.id))

    assert fetch_notifications(user_client) == []


def test_unknown_kind_is_rejected(friend_client, clip):
    response = set_reaction(friend_client, clip, "laugh")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["kind"])
