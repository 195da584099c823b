from uuid import uuid4

from accounts.tests.factories import UserFactory
from friendships.tests.factories import create_friend, create_pairing
from notifications.models import Notification
from sharing.models import Reaction
from sharing.services.reactions import set_reaction
from sharing.tests.factories import SharedClipFactory
from tests.helpers import fetch_feed_ids, get_message_types


def fetch_blocked_names(client):
    return [block["userName"] for block in client.get("/blocks").json()["results"]]


def test_block_hides_clips_in_both_directions(user_client, friend, friend_client, clip):
    SharedClipFactory(owner=friend)

    user_client.put(f"/blocks/{friend.id}")

    assert fetch_feed_ids(user_client) == fetch_feed_ids(friend_client) == []


def test_block_removes_the_friendship(user_client, friend, friend_client):
    user_client.put(f"/blocks/{friend.id}")

    assert friend_client.get("/friendships").json()["results"] == []


def test_blocked_user_gets_the_event_of_an_ordinary_removal(user_client, friend, sent_events):
    user_client.put(f"/blocks/{friend.id}")

    assert get_message_types(sent_events, friend) == ["friendshipEnded"]


def test_block_deletes_only_the_pairs_reactions_and_notifications(user, user_client, friend):
    other_friend = create_friend(user)
    own_clip = SharedClipFactory(owner=user, is_pr=True)
    set_reaction(other_friend, own_clip.id, kind="clap")
    set_reaction(friend, own_clip.id, kind="fire")
    set_reaction(user, SharedClipFactory(owner=friend, is_pr=True).id, kind="like")

    user_client.put(f"/blocks/{friend.id}")

    assert Reaction.objects.get().user == other_friend
    assert Notification.objects.get().actor == other_friend


def test_block_cancels_a_pending_pairing(user, user_client):
    peer = UserFactory()
    create_pairing(user, peer)

    user_client.put(f"/blocks/{peer.id}")

    assert user_client.get("/friendships").json()["results"] == []


def test_repeated_block_is_listed_once(user_client, friend):
    user_client.put(f"/blocks/{friend.id}")
    user_client.put(f"/blocks/{friend.id}")

    assert fetch_blocked_names(user_client) == ["Maya"]


def test_blocked_user_can_neither_list_nor_remove_the_block(
    user, user_client, friend, friend_client
):
    user_client.put(f"/blocks/{friend.id}")

    friend_client.delete(f"/blocks/{user.id}")

    assert fetch_blocked_names(friend_client) == []
    assert fetch_blocked_names(user_client) == ["Maya"]


def test_unblocking_does_not_restore_the_friendship(user_client, friend, friend_client, clip):
    user_client.put(f"/blocks/{friend.id}")

    user_client.delete(f"/blocks/{friend.id}")

    assert fetch_blocked_names(user_client) == []
    assert fetch_feed_ids(friend_client) == []


def test_only_a_paired_user_can_be_blocked(user, user_client):
    user_ids = [user.id, UserFactory().id, uuid4()]

    statuses = [user_client.put(f"/blocks/{user_id}").status_code for user_id in user_ids]

    assert statuses == [403, 403, 403]
