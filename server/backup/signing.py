from datetime import datetime, timedelta
from functools import lru_cache
from time import time
from typing import NamedTuple

from django.utils import timezone

from backup.storage import get_object_store

URL_LIFETIME = timedelta(hours=1)
URL_REUSE_SEC = 300


class SignedUrl(NamedTuple):
    url: str
    expires_at: datetime


def sign_download_url(key: str) -> SignedUrl:
    """Returns a GET URL for `key` that expires one hour after signing.

    Signing dominates the cost of a feed page, so a process reuses each URL for up to five minutes.
    The caller must have authorized access to `key`.
    """
    # The offset keeps the cache's entries from all expiring in the same instant.
    offset_sec = hash(key) % URL_REUSE_SEC
    return _sign_for_interval(key, int((time() + offset_sec) // URL_REUSE_SEC))


@lru_cache(maxsize=20_000)
def _sign_for_interval(key: str, interval_index: int) -> SignedUrl:
    expires_at = timezone.now().replace(microsecond=0) + URL_LIFETIME
    return SignedUrl(get_object_store().create_download_url(key, lifetime=URL_LIFETIME), expires_at)
