import hashlib
import time
from dataclasses import dataclass
from datetime import timedelta

from django.core.cache import cache
from rest_framework.exceptions import Throttled


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window limit on guessing a secret.

    It counts atomically. REST framework's throttles let concurrent requests exceed their rate.
    """

    name: str
    max_count: int
    window: timedelta

    def record_attempt(self, identifier: str) -> None:
        """Raises Throttled once `identifier` exceeds `max_count` in the current window."""
        key = self._build_key(identifier)
        window_seconds = self.window.total_seconds()
        # The key outlives its window, so it cannot expire between add() and incr().
        cache.add(key, 0, timeout=2 * window_seconds)
        if cache.incr(key) > self.max_count:
            raise Throttled(wait=window_seconds - time.time() % window_seconds)

    def reset_attempts(self, identifier: str) -> None:
        # Deleting the key would make a concurrent incr() raise.
        cache.set(self._build_key(identifier), 0, timeout=2 * self.window.total_seconds())

    def _build_key(self, identifier: str) -> str:
        window_index = int(time.time() // self.window.total_seconds())
        digest = hashlib.sha256(identifier.encode()).hexdigest()
        return f"rate-limit:{self.name}:{window_index}:{digest}"
