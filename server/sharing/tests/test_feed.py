from datetime import UTC, datetime, timedelta
from decimal import Decimal
from unittest.mock import ANY

import pytest

from backup.tests.factories import BackedUpClipFactory
from friendships.tests.factories import create_friend
from library.tests.factories import ExerciseTagFactory
from sharing.models import Reaction
from sharing.tests.factories import SharedClipFactory, SharedCollectionFactory
from tests.helpers import fetch_feed_ids, fetch_first_feed_clip, get_ids, get_item_ids

NOON = datetime(2026, 3, 15, 12, tzinfo=UTC)
MINUTE = timedelta(minutes=1)


def create_collection(owner, **fields):
    clip = SharedClipFactory(owner=owner, is_shared_directly=False)
    return SharedCollectionFactory(owner=owner, clips=[clip], **fields)


def fetch_all_pages(client):
    pages = [client.get("/feed").json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/feed", {"cursor": cursor}).json())
    return [get_item_ids(page) for page in pages]


def test_clip_item_has_only_the_fields_that_friends_may_see(user_client, friend):
    tag = ExerciseTagFactory(owner=friend, name="Pause Squat")
    clip = SharedClipFactory(
        owner=friend,
        shared_at=NOON,
        tags=[tag],
        is_pr=True,
        is_favorite=True,
        weight=Decimal("72.5"),
        weight_unit="kg",
        reps=3,
        note="Knee hurt",
        cloud_copy__poster_key="upload/poster.jpg",
    )

    assert fetch_first_feed_clip(user_client) == {
        "id": str(clip.id),
        "ownerId": str(friend.id),
        "ownerName": "Maya",
        "sharedAt": "2026-03-15T12:00:00Z",
        "sessionDate": "2026-03-14",
        "durationSec": 12,
        "width": 1080,
        "height": 1920,
        "tags": [{"id": str(tag.id), "name": "Pause Squat"}],
        "isPR": True,
        "weight": 72.5,
        "weightUnit": "kg",
        "reps": 3,
        "posterUrl": ANY,
        "posterCacheKey": "upload/poster.jpg",
        "reactionCounts": {"like": 0, "fire": 0, "strong": 0, "clap": 0},
        "viewerReaction": None,
    }


def test_duration_is_that_of_the_trimmed_range(user_client, friend):
    SharedClipFactory(owner=friend, duration_sec=12, trim_start_sec=2.5, trim_end_sec=7)

    assert fetch_first_feed_clip(user_client)["durationSec"] == 4.5


def test_clip_item_counts_everyones_reactions(user, user_client, friend):
    clip = SharedClipFactory(owner=friend)
    Reaction.objects.create(clip=clip, user=user, kind="clap")
    Reaction.objects.create(clip=clip, user=create_friend(friend), kind="fire")
    Reaction.objects.create(clip=clip, user=create_friend(friend), kind="fire")

    item = fetch_first_feed_clip(user_client)

    assert item["reactionCounts"] == {"like": 0, "fire": 2, "strong": 0, "clap": 1}
    assert item["viewerReaction"] == "clap"


def test_clips_and_collections_are_merged_newest_first(user, user_client, friend):
    oldest = SharedClipFactory(owner=friend, shared_at=NOON)
    newest = SharedClipFactory(owner=create_friend(user), shared_at=NOON + 2 * MINUTE)
    collection = create_collection(friend, shared_at=NOON + MINUTE)

    assert fetch_feed_ids(user_client) == get_ids(newest, collection, oldest)


def test_private_clip_is_omitted(user_client, friend):
    BackedUpClipFactory(owner=friend)

    assert fetch_feed_ids(user_client) == []


def test_friend_of_a_friend_is_omitted(user_client, friend):
    SharedClipFactory(owner=create_friend(friend))

    assert fetch_feed_ids(user_client) == []


def test_collection_card_summarizes_only_visible_clips(user_client, friend):
    create_friend(friend)
    clips = [
        SharedClipFactory(owner=friend, is_shared_directly=False, cloud_copy__poster_key=key)
        for key in "edcba"
    ]
    private_clip = BackedUpClipFactory(owner=friend)
    collection = SharedCollectionFactory(
        owner=friend, name="Meet day", shared_at=NOON, clips=[private_clip, *clips]
    )

    [item] = user_client.get("/feed").json()["results"]

    assert item["collection"] == {
        "id": str(collection.id),
        "ownerId": str(friend.id),
        "ownerName": "Maya",
        "sharedAt": "2026-03-15T12:00:00Z",
        "name": "Meet day",
        "kind": "highlight",
        "clipCount": 5,
        "durationSec": 60,
        "posters": [
            {"clipId": str(clips[index].id), "url": ANY, "cacheKey": key}
            for index, key in [(0, "e"), (1, "d"), (2, "c"), (4, "a")]
        ],
    }


def test_clip_in_two_collections_counts_once_in_each(user_client, friend):
    clip = SharedClipFactory(owner=friend, is_shared_directly=False)
    SharedCollectionFactory.create_batch(2, owner=friend, clips=[clip])

    items = user_client.get("/feed").json()["results"]

    assert [item["collection"]["clipCount"] for item in items] == [1, 1]


def test_owner_id_restricts_the_feed_to_one_friend(user, user_client, friend):
    clip = SharedClipFactory(owner=friend, shared_at=NOON)
    collection = create_collection(friend, shared_at=NOON + MINUTE)
    other_friend = create_friend(user)
    SharedClipFactory(owner=other_friend)
    create_collection(other_friend)

    assert fetch_feed_ids(user_client, ownerId=friend.id) == get_ids(collection, clip)


@pytest.mark.parametrize("interval", [MINUTE, timedelta(0)], ids=["distinct times", "equal times"])
def test_pages_contain_each_item_once(user_client, friend, interval):
    rows = [
        (SharedClipFactory if index % 5 else create_collection)(
            owner=friend, shared_at=NOON - index * interval
        )
        for index in range(45)
    ]

    pages = fetch_all_pages(user_client)

    assert [len(page) for page in pages] == [20, 20, 5]
    assert {item_id for page in pages for item_id in page} == set(get_ids(*rows))


def test_page_of_hidden_clips_is_skipped(user_client, friend):
    clip = SharedClipFactory(owner=friend, shared_at=NOON)
    SharedClipFactory.create_batch(20, owner=friend, moderation_state="underReview")

    assert fetch_feed_ids(user_client) == get_ids(clip)


def test_exactly_full_page_has_no_next_cursor(user_client, friend):
    SharedClipFactory.create_batch(20, owner=friend)

    assert user_client.get("/feed").json()["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["abc", "1_2", f"{10**30}_{'0' * 32}"])
def test_malformed_cursor_is_rejected(user_client, cursor):
    response = user_client.get("/feed", {"cursor": cursor})

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


@pytest.mark.parametrize("friend_count", [1, 12])
@pytest.mark.parametrize(
    ("path", "query_count"), [("/feed", 4), ("/stories", 2), ("/friendships", 4)]
)
def test_query_count_is_independent_of_items_and_friends(
    user, user_client, django_assert_num_queries, path, query_count, friend_count
):
    for _ in range(friend_count):
        friend = create_friend(user)
        tag = ExerciseTagFactory(owner=friend)
        for clip in SharedClipFactory.create_batch(2, owner=friend, tags=[tag]):
            Reaction.objects.create(clip=clip, user=user, kind="fire")
        create_collection(friend)

    with django_assert_num_queries(query_count):
        user_client.get(path)
