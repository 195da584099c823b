from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from backup.errors import FfmpegError
from backup.models import CloudCopy
from backup.selectors import PLAYABLE_BY_FRIENDS
from backup.services import processing
from backup.services.outputs import create_outputs
from backup.services.processing import run_next_job
from backup.tests.uploads import get_object_path, list_object_names, upload_video
from backup.tests.videos import probe_streams, read_pixel
from library.models import Clip

RED = pytest.approx((255, 0, 0), abs=8)
BLUE = pytest.approx((0, 0, 255), abs=8)


def set_trim(client, clip, start_sec, end_sec):
    client.patch(f"/clips/{clip.id}", {"trimStartSec": start_sec, "trimEndSec": end_sec})


def get_output_path(key_field):
    return get_object_path(getattr(CloudCopy.objects.get(), key_field))


def get_duration_sec(key_field):
    return float(probe_streams(get_output_path(key_field))[0]["duration"])


def is_playable_by_friends(clip):
    return Clip.objects.filter(PLAYABLE_BY_FRIENDS, id=clip.id).exists()


def test_clip_trimmed_before_upload_is_cut(user_client, clip, video_path):
    set_trim(user_client, clip, 1, 2.5)

    upload_video(user_client, clip, video_path)

    assert get_duration_sec("shared_rendition_key") == 1.5


def test_later_trim_is_cut_for_friends_only(user_client, backed_up_clip):
    set_trim(user_client, backed_up_clip, 1, 2)

    assert (get_duration_sec("shared_rendition_key"), get_duration_sec("rendition_key")) == (1, 3)


def test_cut_begins_at_the_trim_start(user_client, backed_up_clip):
    set_trim(user_client, backed_up_clip, 1, 2)

    assert read_pixel(get_output_path("shared_rendition_key"), 80, 44) == BLUE


def test_poster_shows_the_trimmed_range(user_client, backed_up_clip):
    assert read_pixel(get_output_path("poster_key"), 80, 44) == BLUE

    set_trim(user_client, backed_up_clip, 0, 1)

    assert read_pixel(get_output_path("poster_key"), 80, 44) == RED


def test_clip_is_withheld_from_friends_until_the_cut_exists(
    user_client, backed_up_clip, drop_messages
):
    set_trim(user_client, backed_up_clip, 1, 2)
    assert not is_playable_by_friends(backed_up_clip)

    run_next_job()
    assert is_playable_by_friends(backed_up_clip)


def test_cut_of_an_outdated_trim_is_not_playable(
    user_client, backed_up_clip, drop_messages, monkeypatch
):
    def create_outputs_during_trim_change(copy, trim):
        set_trim(user_client, backed_up_clip, 2, 3)
        return create_outputs(copy, trim)

    set_trim(user_client, backed_up_clip, 0, 2)
    monkeypatch.setattr(processing, "create_outputs", create_outputs_during_trim_change)

    run_next_job()
    assert not is_playable_by_friends(backed_up_clip)

    run_next_job()
    assert get_duration_sec("shared_rendition_key") == 1


def test_removing_the_trim_deletes_the_cut(user_client, backed_up_clip):
    set_trim(user_client, backed_up_clip, 1, 2)

    set_trim(user_client, backed_up_clip, None, None)

    assert get_duration_sec("shared_rendition_key") == 3
    assert list_object_names() == ["original.mp4", "poster.jpg", "rendition.mp4"]


def test_failing_cut_never_discards_the_backup(
    user_client, backed_up_clip, monkeypatch, time_machine
):
    monkeypatch.setattr("backup.services.outputs.cut_rendition", Mock(side_effect=FfmpegError))
    set_trim(user_client, backed_up_clip, 1, 2)

    for _ in range(6):
        time_machine.move_to(timezone.now() + timedelta(minutes=31))
        assert run_next_job()

    backed_up_clip.refresh_from_db()
    assert backed_up_clip.cloud_state == "backedUp"
