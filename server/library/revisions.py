"""The per-user revision counter behind GET /sync.

Every write to a synced row follows one pattern:

    with lock_library(owner_id):
        clip = Clip.objects.get(id=clip_id)
        save_with_revision(clip, shared=True)
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, cast
from uuid import UUID

from django.db import transaction
from django.db.models import F

from accounts.models import User
from common.errors import ApiError
from library.models import Clip, Collection, ExerciseTag, Tombstone
from notifications.events import send_event

SyncedRow = ExerciseTag | Clip | Collection


@contextmanager
def lock_library(owner_id: UUID) -> Iterator[None]:
    """Opens a transaction that holds the owner's row lock, so revisions commit in order."""
    with transaction.atomic():
        # FOR NO KEY UPDATE does not block inserts that reference the user.
        User.objects.select_for_update(no_key=True).filter(id=owner_id).values("id").first()
        yield


@contextmanager
def lock_library_at_epoch(owner_id: UUID, sync_epoch: int | None) -> Iterator[None]:
    """As `lock_library`, but stops a device from recreating rows that the owner has removed."""
    with lock_library(owner_id):
        current_epoch = User.objects.values_list("sync_epoch", flat=True).get(id=owner_id)
        if sync_epoch not in (None, current_epoch):
            raise ApiError(409, "sync_epoch_changed", "Your cloud copies were removed.")
        yield


def save_with_revision(row: SyncedRow, **changes: Any) -> None:
    """Writes `changes`, and no other field, to the existing `row` under a new revision."""
    with transaction.atomic(savepoint=False):
        row.revision = allocate_revision(_get_owner_id(row))
        for field_name, value in changes.items():
            setattr(row, field_name, value)
        row.save(update_fields=["revision", *changes])


def delete_with_tombstone(row: SyncedRow) -> None:
    owner_id = _get_owner_id(row)
    Tombstone.objects.create(
        owner_id=owner_id,
        entity_type=row.entity_type,
        entity_id=row.id,
        revision=allocate_revision(owner_id),
    )
    # Model.delete() would clear `row.id`, which signal receivers read afterwards.
    type(row).objects.filter(id=row.id).delete()


def allocate_revision(owner_id: UUID) -> int:
    """Returns the owner's next revision and notifies their devices. Requires a transaction."""
    owner = User.objects.filter(id=owner_id)
    owner.update(sync_revision=F("sync_revision") + 1)
    revision = owner.values_list("sync_revision", flat=True).get()
    send_event([owner_id], {"type": "sync", "revision": revision})
    return revision


def _get_owner_id(row: SyncedRow) -> UUID:
    # Only built-in tags lack an owner, and they are never written.
    return cast(UUID, row.owner_id)
