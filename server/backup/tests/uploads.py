"""Drives the upload endpoints as the app does."""

from pathlib import Path

from django.test import Client

from backup.storage import get_object_store


def request_upload_url(client, clip, size_bytes):
    body = {"sizeBytes": size_bytes, "contentType": "video/mp4"}
    return client.post(f"/clips/{clip.id}/upload-url", body)


def put_object(target, content):
    return Client().put(target["url"], content, "video/mp4", headers=target["headers"])


def upload_video(client, clip, path):
    """Returns the response of POST /clips/{id}/uploaded, after which Celery runs eagerly."""
    content = path.read_bytes()
    put_object(request_upload_url(client, clip, len(content)).json(), content)
    return client.post(f"/clips/{clip.id}/uploaded")


def get_object_path(key):
    return Path(get_object_store().path(key))


def list_object_names():
    return sorted(path.name for path in get_object_path("").rglob("*") if path.is_file())
