import pytest

from backup.tests.factories import BackedUpClipFactory
from library.tests.factories import CollectionFactory
from sharing.tests.factories import SharedClipFactory, SharedCollectionFactory
from tests.helpers import fetch_feed_ids, fetch_play_status, get_ids, get_messages


def fetch_clip_ids(client, collection):
    clips = client.get(f"/shared-collections/{collection.id}").json()["clips"]
    return [clip["id"] for clip in clips]


def unshare_collection(client, collection, clip):
    client.delete(f"/collections/{collection.id}/share")


def delete_collection(client, collection, clip):
    client.delete(f"/collections/{collection.id}")


def remove_clip(client, collection, clip):
    client.patch(f"/collections/{collection.id}", {"removeClipIds": [clip.id]})


@pytest.fixture
def clips(user):
    return BackedUpClipFactory.create_batch(3, owner=user)


@pytest.fixture
def collection(user, user_client, clips):
    collection = CollectionFactory(owner=user, clips=clips)
    user_client.put(f"/collections/{collection.id}/share")
    return collection


def test_shared_collection_is_one_feed_card(friend_client, collection):
    assert fetch_feed_ids(friend_client) == get_ids(collection)


def test_friend_sees_the_owners_order(user, user_client, friend_client, collection, clips):
    CollectionFactory(owner=user, clips=clips)
    clip_order = get_ids(clips[2], clips[0], clips[1])

    user_client.patch(f"/collections/{collection.id}", {"clipOrder": clip_order})

    assert fetch_clip_ids(friend_client, collection) == clip_order


def test_private_collection_of_shared_clips_is_denied(user, friend_client, collection, clips):
    private_collection = CollectionFactory(owner=user, clips=clips)

    assert friend_client.get(f"/shared-collections/{private_collection.id}").status_code == 403


def test_unshared_member_is_hidden(user_client, friend_client, collection, clips):
    user_client.delete(f"/clips/{clips[0].id}/share")

    assert fetch_clip_ids(friend_client, collection) == get_ids(*clips[1:])


def test_added_clip_stays_private(user, user_client, friend_client, collection):
    clip = BackedUpClipFactory(owner=user)

    user_client.patch(f"/collections/{collection.id}", {"addClipIds": [clip.id]})

    assert fetch_play_status(friend_client, clip) == 403


def test_clip_ids_limit_which_members_are_shared(user, user_client, friend_client, clips):
    collection = CollectionFactory(owner=user, clips=clips[:2])

    user_client.put(f"/collections/{collection.id}/share", {"clipIds": get_ids(*clips[1:])})

    assert [fetch_play_status(friend_client, clip) for clip in clips] == [403, 200, 403]


def test_member_removed_by_a_moderator_is_not_shared(user, user_client):
    clip = BackedUpClipFactory(owner=user, moderation_state="removed")

    user_client.put(f"/collections/{CollectionFactory(owner=user, clips=[clip]).id}/share")

    assert user_client.get(f"/clips/{clip.id}").json()["shared"] is False


@pytest.mark.parametrize("end_sharing", [unshare_collection, delete_collection])
def test_friend_is_told_to_drop_the_card(user_client, collection, friend, sent_events, end_sharing):
    end_sharing(user_client, collection, None)

    [message] = get_messages(sent_events, friend)
    assert message["removedCollectionIds"] == get_ids(collection)
    assert len(message["removedClipIds"]) == 3


@pytest.mark.parametrize("end_sharing", [unshare_collection, delete_collection, remove_clip])
class TestEndOfSharingThroughCollection:
    def test_indirectly_shared_clip_becomes_private(
        self, user_client, friend_client, collection, clips, end_sharing
    ):
        end_sharing(user_client, collection, clips[0])

        assert fetch_play_status(friend_client, clips[0]) == 403

    def test_directly_shared_clip_stays_shared(self, user, user_client, friend_client, end_sharing):
        clip = SharedClipFactory(owner=user)

        end_sharing(user_client, SharedCollectionFactory(owner=user, clips=[clip]), clip)

        assert fetch_feed_ids(friend_client) == get_ids(clip)

    def test_clip_in_another_shared_collection_stays_shared(
        self, user, user_client, friend_client, collection, clips, end_sharing
    ):
        SharedCollectionFactory(owner=user, clips=[clips[0]])

        end_sharing(user_client, collection, clips[0])

        assert fetch_play_status(friend_client, clips[0]) == 200
