"""The behavior that both object stores must have.

The S3 cases run when S3_TEST_ENDPOINT_URL, S3_TEST_ACCESS_KEY_ID and S3_TEST_SECRET_ACCESS_KEY
are set.
"""

import os
from datetime import timedelta
from threading import Thread
from uuid import uuid4
from wsgiref.simple_server import WSGIRequestHandler, make_server

import httpx
import pytest
import time_machine
from django.core.handlers.wsgi import WSGIHandler
from django.utils import timezone

from backup.storage import ObjectStoreError, S3ObjectStore, get_upload_headers
from dev.storage import DiskObjectStore

KEY = "upload/original.mp4"
CONTENT = b"0123456789"
HEADERS = get_upload_headers("video/mp4")
ONE_HOUR = timedelta(hours=1)


class QuietRequestHandler(WSGIRequestHandler):
    def log_message(self, *arguments):
        pass


@pytest.fixture
def disk_store(settings):
    settings.ALLOWED_HOSTS = ["127.0.0.1"]
    with make_server("127.0.0.1", 0, WSGIHandler(), handler_class=QuietRequestHandler) as server:
        settings.DEV_API_URL = f"http://127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield DiskObjectStore()
        server.shutdown()


@pytest.fixture
def s3_store():
    if "S3_TEST_ENDPOINT_URL" not in os.environ:
        pytest.skip("S3_TEST_ENDPOINT_URL is not set")
    store = S3ObjectStore(
        bucket_name=f"liftreel-test-{uuid4()}",
        endpoint_url=os.environ["S3_TEST_ENDPOINT_URL"],
        access_key=os.environ["S3_TEST_ACCESS_KEY_ID"],
        secret_key=os.environ["S3_TEST_SECRET_ACCESS_KEY"],
        region_name="us-east-1",
    )
    store.bucket.create()
    yield store
    store.delete_objects("")
    store.bucket.delete()


@pytest.fixture(params=["disk_store", "s3_store"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture(scope="module")
def http():
    with httpx.Client(trust_env=False) as client:
        yield client


@pytest.fixture
def source_path(tmp_path):
    path = tmp_path / "source"
    path.write_bytes(CONTENT)
    return path


@pytest.fixture
def download_url(store, source_path):
    store.upload_object(KEY, source_path, content_type="video/mp4")
    return store.create_download_url(KEY, lifetime=ONE_HOUR)


def create_upload_url(store):
    return store.create_upload_url(KEY, size_bytes=10, content_type="video/mp4", lifetime=ONE_HOUR)


def test_signed_put_stores_the_object(store, http, tmp_path):
    http.put(create_upload_url(store), content=CONTENT, headers=HEADERS)

    store.download_object(KEY, tmp_path / "download")
    assert (store.get_object_size(KEY), (tmp_path / "download").read_bytes()) == (10, CONTENT)


@pytest.mark.parametrize(
    ("content", "headers"),
    [
        (b"01234", HEADERS),
        (CONTENT * 2, HEADERS),
        (CONTENT, {**HEADERS, "Content-Type": "text/html"}),
        (CONTENT, {"Content-Type": "video/mp4"}),
    ],
    ids=["shorter", "longer", "other-content-type", "no-precondition"],
)
def test_put_that_differs_from_the_signature_is_rejected(store, http, content, headers):
    response = http.put(create_upload_url(store), content=content, headers=headers)

    assert response.is_client_error
    assert store.get_object_size(KEY) is None


def test_replayed_put_cannot_overwrite_the_object(store, http):
    url = create_upload_url(store)
    http.put(url, content=CONTENT, headers=HEADERS)

    assert http.put(url, content=b"9876543210", headers=HEADERS).status_code == 412


def test_expired_upload_url_is_rejected(store, http):
    with time_machine.travel(timezone.now() - 2 * ONE_HOUR):
        url = create_upload_url(store)

    assert http.put(url, content=CONTENT, headers=HEADERS).status_code == 403


def test_signed_get_returns_the_content_and_its_type(http, download_url):
    response = http.get(download_url)

    assert (response.content, response.headers["Content-Type"]) == (CONTENT, "video/mp4")


@pytest.mark.parametrize(
    ("byte_range", "expected_content", "expected_content_range"),
    [
        ("0-1", b"01", "bytes 0-1/10"),
        ("7-", b"789", "bytes 7-9/10"),
        ("-2", b"89", "bytes 8-9/10"),
        ("8-99", b"89", "bytes 8-9/10"),
    ],
)
def test_range_request_returns_partial_content(
    http, download_url, byte_range, expected_content, expected_content_range
):
    response = http.get(download_url, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, expected_content)
    assert response.headers["Content-Range"] == expected_content_range


def test_range_past_the_end_is_unsatisfiable(http, download_url):
    assert http.get(download_url, headers={"Range": "bytes=10-"}).status_code == 416


def test_expired_download_url_is_rejected(store, http, download_url):
    with time_machine.travel(timezone.now() - 2 * ONE_HOUR):
        expired_url = store.create_download_url(KEY, lifetime=ONE_HOUR)

    assert http.get(expired_url).status_code == 403


def test_signature_is_valid_for_one_key_only(http, download_url):
    assert http.get(download_url.replace("original", "rendition")).status_code == 403


def test_unsigned_get_is_rejected(http, download_url):
    assert http.get(download_url.partition("?")[0]).status_code == 403


def test_download_of_a_missing_object_raises(store, tmp_path):
    with pytest.raises(ObjectStoreError):
        store.download_object(KEY, tmp_path / "download")


def test_deletion_removes_exactly_the_objects_under_the_prefix(store, source_path):
    keys = ["upload/original.mp4", "upload/trim/rendition.mp4", "upload-2/original.mp4"]
    for key in keys:
        store.upload_object(key, source_path, content_type="video/mp4")

    store.delete_objects("upload/")
    store.delete_objects("unused/")

    assert [store.get_object_size(key) for key in keys] == [None, None, 10]
