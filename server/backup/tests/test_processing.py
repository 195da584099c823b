from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connections
from django.utils import timezone

from backup.models import ProcessingJob
from backup.services import processing
from backup.services.job_queue import LOCK_NAMESPACE, claim_next_job
from backup.services.outputs import create_outputs
from backup.services.processing import run_next_job
from backup.storage import ObjectStoreError, get_object_store
from backup.tasks import process_next_clip, requeue_stalled_work
from backup.tests.uploads import list_object_names, upload_video
from library.tests.factories import ClipFactory


@pytest.fixture
def uploaded_clip(user_client, clip, video_path, drop_messages, time_machine):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    upload_video(user_client, clip, video_path)
    return clip


@pytest.fixture
def clip_with_invalid_original(user_client, clip, tmp_path):
    (tmp_path / "notes.mp4").write_text("5 x 5 at 100 kg")
    upload_video(user_client, clip, tmp_path / "notes.mp4")
    return clip


def get_cloud_status(clip):
    clip.refresh_from_db()
    return clip.cloud_state, clip.cloud_failure_code


def abandon_attempt():
    """Has the effect of a worker that is killed: the job is claimed and never finished."""
    with claim_next_job():
        pass


def test_processing_marks_the_clip_as_backed_up(backed_up_clip):
    assert get_cloud_status(backed_up_clip) == ("backedUp", None)


def test_processing_stores_a_rendition_and_a_poster(backed_up_clip):
    assert list_object_names() == ["original.mp4", "poster.jpg", "rendition.mp4"]


def test_result_reaches_devices_through_sync(user_client, uploaded_clip):
    cursor = user_client.get("/sync").json()["cursor"]

    run_next_job()

    clips = user_client.get("/sync", {"cursor": cursor}).json()["clips"]
    assert [clip["cloudState"] for clip in clips] == ["backedUp"]


def test_redelivered_message_changes_nothing(backed_up_clip, run_task):
    revision = backed_up_clip.revision

    run_task(process_next_clip)

    backed_up_clip.refresh_from_db()
    assert backed_up_clip.revision == revision


def test_invalid_original_fails_at_once(clip_with_invalid_original):
    assert get_cloud_status(clip_with_invalid_original) == ("failed", "not_a_video")


def test_invalid_original_is_deleted(clip_with_invalid_original):
    assert list_object_names() == []


def test_lost_message_is_replaced_by_the_periodic_task(uploaded_clip, run_task):
    run_task(requeue_stalled_work)

    assert get_cloud_status(uploaded_clip) == ("backedUp", None)


def test_shared_clip_is_processed_first(user, user_client, uploaded_clip, video_path, time_machine):
    time_machine.shift(timedelta(seconds=1))
    shared_clip = ClipFactory(owner=user, shared=True)
    upload_video(user_client, shared_clip, video_path)

    with claim_next_job() as job:
        assert job.cloud_copy.clip == shared_clip


def test_failure_is_retried_after_1_5_and_30_minutes(uploaded_clip, monkeypatch, time_machine):
    monkeypatch.setattr(get_object_store(), "download_object", Mock(side_effect=ObjectStoreError))

    attempt_minutes = []
    for minute in range(70):
        if run_next_job():
            attempt_minutes.append(minute)
        time_machine.shift(timedelta(minutes=1))

    assert attempt_minutes == [0, 1, 6, 36]
    assert get_cloud_status(uploaded_clip) == ("failed", "processing_failed")


def test_job_of_a_killed_worker_runs_again(uploaded_clip, run_task, time_machine):
    abandon_attempt()
    time_machine.shift(timedelta(minutes=1))

    run_task(requeue_stalled_work)

    assert get_cloud_status(uploaded_clip) == ("backedUp", None)


def test_original_that_kills_four_workers_fails(uploaded_clip, time_machine):
    for _ in range(4):
        abandon_attempt()
        time_machine.shift(timedelta(minutes=30))

    run_next_job()

    assert get_cloud_status(uploaded_clip) == ("failed", "processing_failed")


def test_job_that_another_worker_is_running_is_skipped(uploaded_clip):
    other_connection = connections.create_connection("default")
    with other_connection.cursor() as cursor:
        keys = [LOCK_NAMESPACE, ProcessingJob.objects.get().id]
        cursor.execute("SELECT pg_advisory_lock(%s, %s)", keys)

    has_run = run_next_job()
    other_connection.close()

    assert has_run is False


def test_clip_deleted_during_processing_leaves_no_objects(
    user, uploaded_clip, monkeypatch, run_task
):
    def create_outputs_of_deleted_clip(copy, trim):
        outputs = create_outputs(copy, trim)
        user.clips.all().delete()
        return outputs

    monkeypatch.setattr(processing, "create_outputs", create_outputs_of_deleted_clip)

    run_task(process_next_clip)

    assert list_object_names() == []
