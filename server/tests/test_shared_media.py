"""What a friend downloads, through real ffmpeg processing and the disk object store."""

from datetime import UTC, datetime

import pytest
from django.test import Client

from backup.services.processing import run_next_job
from backup.tests.uploads import upload_video
from backup.tests.videos import (
    LOCATION,
    generate_video,
    probe_streams,
    read_location_tags,
    read_pixel,
)
from library.services.clips import update_clip
from library.tests.factories import CollectionFactory
from tests.helpers import fetch_feed_ids, fetch_first_feed_clip, fetch_play_status, get_ids

TRIM = {"trimStartSec": 1.5, "trimEndSec": 2.5}


@pytest.fixture
def download_file(tmp_path):
    def download_url(url, file_name):
        path = tmp_path / file_name
        path.write_bytes(Client().get(url).getvalue())
        return path

    return download_url


@pytest.fixture
def download_video(download_file, clip):
    return lambda client: download_file(
        client.get(f"/clips/{clip.id}/play-url").json()["url"], "download.mp4"
    )


@pytest.fixture
def download_poster(download_file):
    return lambda client: download_file(fetch_first_feed_clip(client)["posterUrl"], "poster.jpg")


@pytest.fixture
def shared_clip(user_client, backed_up_clip):
    user_client.put(f"/clips/{backed_up_clip.id}/share")
    return backed_up_clip


def read_duration_sec(path):
    return round(float(probe_streams(path)[0]["duration"]), 1)


def test_clip_trimmed_before_sharing_is_cut(
    user_client, friend_client, backed_up_clip, download_video
):
    user_client.patch(f"/clips/{backed_up_clip.id}", TRIM)
    user_client.put(f"/clips/{backed_up_clip.id}/share")

    assert read_duration_sec(download_video(friend_client)) == 1.0


def test_clip_trimmed_after_sharing_is_cut_for_friends_only(
    user_client, friend_client, shared_clip, download_video
):
    user_client.patch(f"/clips/{shared_clip.id}", TRIM)

    assert read_duration_sec(download_video(friend_client)) == 1.0
    assert read_duration_sec(download_video(user_client)) == 3.0


def test_poster_comes_from_the_trimmed_range(
    user_client, friend_client, shared_clip, download_poster
):
    user_client.patch(f"/clips/{shared_clip.id}", {"trimStartSec": 0, "trimEndSec": 0.9})

    assert read_pixel(download_poster(friend_client), 5, 5) == pytest.approx((255, 0, 0), abs=30)


def test_clip_is_withheld_until_the_new_trim_is_cut(user, friend_client, shared_clip):
    update_clip(user.id, shared_clip.id, trim_start_sec=1, trim_end_sec=2)
    assert fetch_play_status(friend_client, shared_clip) == 403
    assert fetch_feed_ids(friend_client) == []

    run_next_job()

    assert fetch_play_status(friend_client, shared_clip) == 200


def test_trimming_does_not_restart_the_story(user_client, friend_client, shared_clip):
    shared_at = fetch_first_feed_clip(friend_client)["sharedAt"]

    user_client.patch(f"/clips/{shared_clip.id}", TRIM)

    assert fetch_first_feed_clip(friend_client)["sharedAt"] == shared_at


def test_shared_at_is_when_the_upload_becomes_playable(
    user, friend, create_client, clip, video_path, time_machine
):
    time_machine.move_to(datetime(2026, 3, 14, 19, tzinfo=UTC), tick=False)
    create_client(user).put(f"/clips/{clip.id}/share")
    time_machine.move_to(datetime(2026, 3, 16, 8, tzinfo=UTC), tick=False)

    upload_video(create_client(user), clip, video_path)

    assert fetch_first_feed_clip(create_client(friend))["sharedAt"] == "2026-03-16T08:00:00Z"


def test_clip_unshared_during_its_upload_stays_private(
    user_client, friend_client, clip, video_path
):
    user_client.put(f"/clips/{clip.id}/share")
    user_client.delete(f"/clips/{clip.id}/share")

    upload_video(user_client, clip, video_path)

    assert fetch_play_status(friend_client, clip) == 403


def test_collection_card_appears_with_its_first_playable_clip(
    user, user_client, friend_client, clip, video_path
):
    collection = CollectionFactory(owner=user, clips=[clip])
    user_client.put(f"/collections/{collection.id}/share")
    assert fetch_feed_ids(friend_client) == []

    upload_video(user_client, clip, video_path)

    assert fetch_feed_ids(friend_client) == get_ids(collection)


def test_friend_receives_no_location(
    user_client, friend_client, clip, tmp_path, download_video, download_poster
):
    original = generate_video(tmp_path / "gps.mp4", options=["-metadata", f"location={LOCATION}"])
    assert "GPSPosition" in read_location_tags(original)

    upload_video(user_client, clip, original)
    user_client.put(f"/clips/{clip.id}/share")

    assert read_location_tags(download_video(friend_client)) == []
    assert read_location_tags(download_poster(friend_client)) == []
