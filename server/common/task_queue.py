from typing import TYPE_CHECKING, Any

from django.db import transaction

if TYPE_CHECKING:
    from celery.canvas import Signature


def enqueue_after_commit(signature: "Signature[Any]") -> None:
    """Enqueues `signature` after commit. A broker failure is logged, not raised."""
    transaction.on_commit(lambda: signature.apply_async(), robust=True)
