from datetime import timedelta

import pytest
from django.utils import timezone

from friendships.tests.factories import create_friend
from sharing.tests.factories import SharedClipFactory
from tests.helpers import fetch_feed_ids, get_ids


def create_story_clip(owner, **age):
    return SharedClipFactory(owner=owner, shared_at=timezone.now() - timedelta(**age))


def fetch_stories(client):
    stories = client.get("/stories").json()["results"]
    return [(story["ownerName"], [clip["id"] for clip in story["clips"]]) for story in stories]


def test_latest_friend_comes_first_with_clips_oldest_first(user, user_client, friend):
    newest = create_story_clip(friend, hours=1)
    oldest = create_story_clip(friend, hours=5)
    other_clip = create_story_clip(create_friend(user, display_name="Jonas"), hours=3)

    assert fetch_stories(user_client) == [
        ("Maya", get_ids(oldest, newest)),
        ("Jonas", get_ids(other_clip)),
    ]


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(23 * 60 + 59, 1), (24 * 60, 0)])
def test_story_lasts_24_hours(user_client, friend, age_minutes, expected_count):
    create_story_clip(friend, minutes=age_minutes)

    assert len(fetch_stories(user_client)) == expected_count


def test_viewed_clip_leaves_the_stories_but_not_the_feed(user_client, friend):
    clip = create_story_clip(friend)

    user_client.put(f"/clips/{clip.id}/view")

    assert fetch_stories(user_client) == []
    assert fetch_feed_ids(user_client) == get_ids(clip)


def test_another_friends_view_does_not_mark_the_clip_seen(user_client, create_client, friend):
    clip = create_story_clip(friend)

    create_client(create_friend(friend)).put(f"/clips/{clip.id}/view")

    assert fetch_stories(user_client) == [("Maya", get_ids(clip))]


def test_repeated_view_succeeds(user_client, friend):
    path = f"/clips/{create_story_clip(friend).id}/view"
    user_client.put(path)

    assert user_client.put(path).status_code == 204


def test_story_holds_the_oldest_30_unseen_clips(user_client, friend):
    clips = [create_story_clip(friend, minutes=60 - index) for index in range(31)]

    assert fetch_stories(user_client) == [("Maya", get_ids(*clips[:30]))]
