import pytest

from accounts.tests.factories import UserFactory
from backup.tests.factories import BackedUpClipFactory
from library.tests.factories import ClipFactory
from sharing.tests.factories import SharedClipFactory
from tests.helpers import fetch_feed_ids, fetch_play_status, get_ids, get_messages


def test_shared_clip_appears_in_a_friends_feed(user, user_client, friend_client):
    clip = BackedUpClipFactory(owner=user)

    user_client.put(f"/clips/{clip.id}/share")

    assert fetch_feed_ids(friend_client) == get_ids(clip)


def test_sharing_notifies_friends_only(user, user_client, friend, sent_events):
    UserFactory()

    user_client.put(f"/clips/{BackedUpClipFactory(owner=user).id}/share")

    recipient_ids = [user_id for user_id, event in sent_events if event["type"] == "feedChanged"]
    assert recipient_ids == [friend.id]


def test_sharing_reaches_the_owners_other_devices(user, user_client):
    clip = BackedUpClipFactory(owner=user)

    user_client.put(f"/clips/{clip.id}/share")

    [synced_clip] = user_client.get("/sync", {"cursor": clip.revision}).json()["clips"]
    assert (synced_clip["shared"], synced_clip["isSharedDirectly"]) == (True, True)


def test_clip_without_a_video_has_no_shared_at(user, user_client):
    response = user_client.put(f"/clips/{ClipFactory(owner=user).id}/share")

    assert (response.json()["shared"], response.json()["sharedAt"]) == (True, None)


def test_repeated_sharing_keeps_shared_at(user, user_client):
    clip = SharedClipFactory(owner=user, shared_at="2026-03-14T12:00:00Z")

    assert user_client.put(f"/clips/{clip.id}/share").json()["sharedAt"] == "2026-03-14T12:00:00Z"


def test_metadata_edit_cannot_share_a_clip(user, user_client, friend_client):
    clip = BackedUpClipFactory(owner=user)

    user_client.patch(f"/clips/{clip.id}", {"shared": True, "sharedAt": "2026-03-14T12:00:00Z"})

    assert fetch_play_status(friend_client, clip) == 403


def test_editing_a_shared_clip_notifies_friends(user, user_client, friend, sent_events):
    user_client.patch(f"/clips/{SharedClipFactory(owner=user).id}", {"reps": 5})

    assert len(get_messages(sent_events, friend, "feedChanged")) == 1


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_changing_a_private_clip_notifies_no_friend(user, user_client, friend, sent_events, method):
    getattr(user_client, method)(f"/clips/{BackedUpClipFactory(owner=user).id}", {"reps": 5})

    assert get_messages(sent_events, friend) == []


@pytest.mark.parametrize("path", ["/clips/{id}/share", "/clips/{id}", "/account/cloud-copies"])
class TestEndOfSharing:
    def test_friend_loses_access(self, user, user_client, friend_client, path):
        clip = SharedClipFactory(owner=user)

        user_client.delete(path.format(id=clip.id))

        assert fetch_play_status(friend_client, clip) == 403

    def test_friend_is_told_to_drop_the_clip(self, user, user_client, friend, sent_events, path):
        clip = SharedClipFactory(owner=user)

        user_client.delete(path.format(id=clip.id))

        assert get_messages(sent_events, friend) == [
            {
                "type": "feedChanged",
                "ownerId": str(user.id),
                "removedClipIds": [str(clip.id)],
                "removedCollectionIds": [],
            }
        ]


def test_owner_gets_no_play_url_before_backup(user, user_client):
    response = user_client.get(f"/clips/{ClipFactory(owner=user).id}/play-url")

    assert (response.status_code, response.json()["code"]) == (409, "not_backed_up")


def test_friendship_list_has_the_latest_visible_clip(user_client, friend):
    SharedClipFactory(owner=friend, shared_at="2026-03-13T12:00:00Z")
    clip = SharedClipFactory(owner=friend, shared_at="2026-03-14T12:00:00Z", is_pr=True)
    SharedClipFactory(owner=friend, moderation_state="underReview")

    [friendship] = user_client.get("/friendships").json()["results"]

    assert friendship["latestClip"] == {
        "id": str(clip.id),
        "sharedAt": "2026-03-14T12:00:00Z",
        "tags": [],
        "isPR": True,
    }
