from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from backup.models import PendingUpload
from backup.storage import ObjectStoreError, get_object_store
from backup.tasks import remove_abandoned_uploads
from backup.tests.factories import BackedUpClipFactory
from backup.tests.uploads import list_object_names, put_object, request_upload_url, upload_video
from library.tests.factories import ClipFactory


def get_error(response):
    return response.status_code, response.json()["code"]


def test_confirmed_upload_is_processing(user_client, clip, video_path, drop_messages):
    assert upload_video(user_client, clip, video_path).json()["cloudState"] == "processing"


def test_each_upload_url_has_a_new_key(user_client, clip):
    urls = [request_upload_url(user_client, clip, 100).json()["url"] for _ in range(2)]

    assert urls[0].partition("?")[0] != urls[1].partition("?")[0]


def test_repeated_confirmation_reports_the_current_state(user_client, backed_up_clip):
    response = user_client.post(f"/clips/{backed_up_clip.id}/uploaded")

    assert (response.status_code, response.json()["cloudState"]) == (200, "backedUp")


def test_backed_up_original_cannot_be_replaced(user_client, backed_up_clip):
    response = request_upload_url(user_client, backed_up_clip, 100)

    assert get_error(response) == (409, "already_uploaded")


def test_asking_before_the_upload_arrives_does_not_cancel_it(user_client, clip, drop_messages):
    target = request_upload_url(user_client, clip, 5).json()

    early_response = user_client.post(f"/clips/{clip.id}/uploaded")
    put_object(target, b"video")

    assert get_error(early_response) == (409, "upload_missing")
    assert user_client.post(f"/clips/{clip.id}/uploaded").status_code == 200


def test_second_device_does_not_invalidate_a_running_upload(user_client, clip, drop_messages):
    first_target = request_upload_url(user_client, clip, 5).json()
    request_upload_url(user_client, clip, 5)

    put_object(first_target, b"video")

    assert user_client.post(f"/clips/{clip.id}/uploaded").status_code == 200


def test_clip_has_at_most_three_pending_uploads(user_client, clip):
    for _ in range(5):
        request_upload_url(user_client, clip, 100)

    assert clip.pending_uploads.count() == 3


@pytest.fixture
def partial_upload_response(user_client, clip, tmp_path):
    request_upload_url(user_client, clip, 1_000_000)
    (tmp_path / "partial").write_bytes(bytes(400_000))
    key = clip.pending_uploads.get().original_key
    get_object_store().upload_object(key, tmp_path / "partial", content_type="video/mp4")
    return user_client.post(f"/clips/{clip.id}/uploaded")


def test_partial_object_is_rejected(user_client, clip, partial_upload_response):
    assert get_error(partial_upload_response) == (409, "upload_incomplete")
    assert user_client.get(f"/clips/{clip.id}").json()["cloudState"] == "none"


def test_partial_object_is_deleted(partial_upload_response):
    assert list_object_names() == []


def test_unreachable_store_returns_503(user_client, clip, monkeypatch):
    request_upload_url(user_client, clip, 100)
    monkeypatch.setattr(get_object_store(), "get_object_size", Mock(side_effect=ObjectStoreError))

    assert get_error(user_client.post(f"/clips/{clip.id}/uploaded")) == (503, "storage_unavailable")


def test_clip_over_4_gib_is_rejected(user_client, clip):
    assert request_upload_url(user_client, clip, 4 * 1024**3 + 1).json() == {
        "code": "clip_too_large",
        "message": "Videos over 4.0\u00a0GB can't be backed up.",
    }


def test_clip_over_60_minutes_is_rejected(user, user_client):
    clip = ClipFactory(owner=user, duration_sec=3601)

    assert request_upload_url(user_client, clip, 100).json() == {
        "code": "clip_too_long",
        "message": "Videos over 60 minutes can't be backed up.",
    }


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(100, 200), (101, 422)])
def test_quota_counts_stored_and_pending_bytes_of_other_clips(
    user, user_client, clip, settings, size_bytes, expected_status
):
    settings.BACKUP_MAX_ACCOUNT_BYTES = 1000
    BackedUpClipFactory(owner=user, cloud_copy__size_bytes=600)
    request_upload_url(user_client, ClipFactory(owner=user), 300)
    request_upload_url(user_client, clip, 100)

    assert request_upload_url(user_client, clip, size_bytes).status_code == expected_status


def test_content_type_must_be_a_video(user_client, clip):
    body = {"sizeBytes": 100, "contentType": "text/html"}

    assert user_client.post(f"/clips/{clip.id}/upload-url", body).status_code == 400


def test_new_upload_clears_an_earlier_failure(user, user_client):
    clip = ClipFactory(owner=user, cloud_state="failed", cloud_failure_code="processing_failed")

    request_upload_url(user_client, clip, 100)

    clip.refresh_from_db()
    assert (clip.cloud_state, clip.cloud_failure_code) == ("none", None)


@pytest.mark.parametrize(("age_hours", "expected_names"), [(23, ["original.mp4"]), (25, [])])
def test_unconfirmed_upload_is_removed_after_a_day(
    user_client, clip, run_task, age_hours, expected_names
):
    put_object(request_upload_url(user_client, clip, 5).json(), b"video")
    PendingUpload.objects.update(created_at=timezone.now() - timedelta(hours=age_hours))

    run_task(remove_abandoned_uploads)

    assert list_object_names() == expected_names


@pytest.mark.parametrize(
    ("method", "action"), [("post", "upload-url"), ("post", "uploaded"), ("get", "download-url")]
)
def test_another_users_clip_returns_403(user_client, method, action):
    path = f"/clips/{BackedUpClipFactory().id}/{action}"

    response = getattr(user_client, method)(path, {"sizeBytes": 100, "contentType": "video/mp4"})

    assert response.status_code == 403
