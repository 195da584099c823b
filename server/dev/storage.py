"""A directory on disk that stands in for the S3 bucket. `dev.storage_views` serves its URLs."""

import shutil
import time
from datetime import timedelta
from pathlib import Path
from urllib.parse import quote, urlencode

from django.conf import settings
from django.core.files.storage import FileSystemStorage
from django.utils.crypto import salted_hmac

from backup.storage import ObjectStore, ObjectStoreError, get_upload_headers


def compute_signature(method: str, key: str, expires: str, header_values: list[str]) -> str:
    message = "\n".join([method, key, expires, *header_values])
    return salted_hmac("dev.storage", message, algorithm="sha256").hexdigest()


class DiskObjectStore(FileSystemStorage, ObjectStore):
    def __init__(self) -> None:
        super().__init__(location=settings.DEV_DATA_DIRECTORY / "objects")

    def create_upload_url(
        self, key: str, *, size_bytes: int, content_type: str, lifetime: timedelta
    ) -> str:
        header_values = [str(size_bytes), *get_upload_headers(content_type).values()]
        return self._sign_url("PUT", key, lifetime, header_values)

    def create_download_url(self, key: str, *, lifetime: timedelta) -> str:
        return self._sign_url("GET", key, lifetime, [])

    def get_object_size(self, key: str) -> int | None:
        return self.size(key) if self.exists(key) else None

    def download_object(self, key: str, destination: Path) -> None:
        if not self.exists(key):
            raise ObjectStoreError(f"Key {key!r} does not exist")
        shutil.copyfile(self.path(key), destination)

    def upload_object(self, key: str, source: Path, *, content_type: str) -> None:
        destination = Path(self.path(key))
        destination.parent.mkdir(parents=True, exist_ok=True)
        # As in S3, a reader sees the whole object or none of it.
        partial_path = destination.with_suffix(".partial")
        shutil.copyfile(source, partial_path)
        partial_path.replace(destination)

    def delete_objects(self, key_prefix: str) -> None:
        if self.exists(key_prefix):
            shutil.rmtree(self.path(key_prefix))

    def _sign_url(
        self, method: str, key: str, lifetime: timedelta, header_values: list[str]
    ) -> str:
        expires = str(int(time.time() + lifetime.total_seconds()))
        signature = compute_signature(method, key, expires, header_values)
        query = urlencode({"expires": expires, "signature": signature})
        return f"{settings.DEV_API_URL}/dev/objects/{quote(key)}?{query}"
