from datetime import UTC, datetime, timedelta
from threading import Thread
from unittest.mock import patch

from backup.signing import sign_download_url
from backup.storage import S3ObjectStore, get_object_store

START_TIME = datetime(2026, 3, 14, 10, 0, tzinfo=UTC)


def test_repeated_requests_for_a_key_sign_once(time_machine):
    time_machine.move_to(START_TIME, tick=False)

    with patch.object(get_object_store(), "create_download_url") as create_download_url:
        sign_download_url("repeated/rendition.mp4")
        sign_download_url("repeated/rendition.mp4")

    assert create_download_url.call_count == 1


def test_url_is_signed_again_after_five_minutes(time_machine):
    time_machine.move_to(START_TIME, tick=False)
    sign_download_url("renewed/rendition.mp4")

    time_machine.shift(timedelta(minutes=5))

    assert f"{sign_download_url('renewed/rendition.mp4').expires_at:%H:%M}" == "11:05"


def test_threads_share_one_s3_session():
    store = S3ObjectStore(
        bucket_name="clips", access_key="unused", secret_key="unused", region_name="us-east-1"
    )

    with patch.object(store, "_create_session", wraps=store._create_session) as create_session:
        for _ in range(2):
            thread = Thread(target=lambda: store.create_download_url("key", lifetime=timedelta(1)))
            thread.start()
            thread.join()

    assert create_session.call_count == 1
