from abc import ABC, abstractmethod
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING, Any, cast

from boto3.exceptions import Boto3Error
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.storage import storages
from storages.backends.s3 import S3Storage

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client


class ObjectStoreError(Exception):
    """The object store is unreachable or rejected the operation."""


class ObjectStore(ABC):
    """A private bucket that clients reach only through signed URLs."""

    @abstractmethod
    def create_upload_url(
        self, key: str, *, size_bytes: int, content_type: str, lifetime: timedelta
    ) -> str:
        """Signs a PUT of exactly `size_bytes` that must carry `get_upload_headers`."""

    @abstractmethod
    def create_download_url(self, key: str, *, lifetime: timedelta) -> str:
        """Signs a GET, which supports Range requests."""

    @abstractmethod
    def get_object_size(self, key: str) -> int | None:
        """Returns the size in bytes, or None if `key` does not exist."""

    @abstractmethod
    def download_object(self, key: str, destination: Path) -> None: ...

    @abstractmethod
    def upload_object(self, key: str, source: Path, *, content_type: str) -> None: ...

    @abstractmethod
    def delete_objects(self, key_prefix: str) -> None:
        """Deletes every object under `key_prefix`, which ends in a slash."""


def get_object_store() -> ObjectStore:
    return cast(ObjectStore, storages["default"])


def get_upload_headers(content_type: str) -> dict[str, str]:
    # If-None-Match stops a replay of the URL from overwriting a verified original.
    return {"Content-Type": content_type, "If-None-Match": "*"}


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (Boto3Error, BotoCoreError, ClientError) as error:
        raise ObjectStoreError(f"S3 request for key {key!r} failed") from error


class S3ObjectStore(S3Storage, ObjectStore):  # type: ignore[misc]
    def get_default_settings(self) -> dict[str, Any]:
        # SigV2, boto3's default for presigning, does not sign Content-Length. The timeouts keep
        # an API request within the app's 15 s limit when the store does not answer.
        client_config = Config(
            signature_version="s3v4",
            connect_timeout=3,
            read_timeout=6,
            retries={"total_max_attempts": 2, "mode": "standard"},
        )
        return {**super().get_default_settings(), "client_config": client_config}

    @cached_property
    def client(self) -> "S3Client":
        """Thread-safe. The thread-local `connection` would be rebuilt for every ASGI request."""
        return cast("S3Client", self.connection.meta.client)

    def create_upload_url(
        self, key: str, *, size_bytes: int, content_type: str, lifetime: timedelta
    ) -> str:
        return self.client.generate_presigned_url(
            "put_object",
            Params={
                "Bucket": self.bucket_name,
                "Key": key,
                "ContentLength": size_bytes,
                "ContentType": content_type,
                "IfNoneMatch": "*",
            },
            ExpiresIn=int(lifetime.total_seconds()),
        )

    def create_download_url(self, key: str, *, lifetime: timedelta) -> str:
        return self.client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self.bucket_name, "Key": key},
            ExpiresIn=int(lifetime.total_seconds()),
        )

    def get_object_size(self, key: str) -> int | None:
        with _translate_errors(key):
            try:
                return self.client.head_object(Bucket=self.bucket_name, Key=key)["ContentLength"]
            except ClientError as error:
                if error.response["ResponseMetadata"]["HTTPStatusCode"] == 404:
                    return None
                raise

    def download_object(self, key: str, destination: Path) -> None:
        with _translate_errors(key):
            self.bucket.download_file(key, str(destination))

    def upload_object(self, key: str, source: Path, *, content_type: str) -> None:
        with _translate_errors(key):
            self.bucket.upload_file(str(source), key, ExtraArgs={"ContentType": content_type})

    def delete_objects(self, key_prefix: str) -> None:
        # A prefix holds a few objects. Unlike DeleteObjects, single deletions raise on failure.
        with _translate_errors(key_prefix):
            for summary in self.bucket.objects.filter(Prefix=key_prefix):
                summary.delete()
