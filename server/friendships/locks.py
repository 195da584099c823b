"""The PostgreSQL advisory lock that serializes pairing across server processes."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction

# Arbitrary. PostgreSQL keeps two-integer keys apart from the 64-bit keys of other advisory locks.
FRIENDSHIPS_LOCK_KEY = (1, 1)


@contextmanager
def lock_friendships(*, shared: bool = False) -> Iterator[None]:
    """Opens a transaction in which no other one changes a pairing, friendship or block.

    Pass `shared=True` to rely on a friendship without changing it.
    """
    function_name = "pg_advisory_xact_lock_shared" if shared else "pg_advisory_xact_lock"
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute(f"SELECT {function_name}(%s, %s)", FRIENDSHIPS_LOCK_KEY)
        yield
