from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sharing.selectors.feed import FeedCursor

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


@extend_schema_field(str)
class FeedCursorField(serializers.Field[FeedCursor, str, str, Any]):
    """Encodes a cursor as `<Unix microseconds>_<id>`."""

    default_error_messages = {"invalid": "cursor must be the nextCursor of a feed page."}

    def to_representation(self, value: FeedCursor) -> str:
        return f"{(value.shared_at - UNIX_EPOCH) // MICROSECOND}_{value.id.hex}"

    def to_internal_value(self, data: str) -> FeedCursor:
        microseconds, _, item_id = data.partition("_")
        try:
            return FeedCursor(UNIX_EPOCH + int(microseconds) * MICROSECOND, UUID(item_id))
        except (OverflowError, ValueError):
            self.fail("invalid")
