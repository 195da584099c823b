import uuid

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.sessions import revoke_sessions
from accounts.signals import account_deleted
from accounts.tasks import purge_account
from common.task_queue import enqueue_after_commit


@transaction.atomic
def delete_account(user: User) -> None:
    """Deactivates `user`, frees the e-mail address and queues the purge of all their data."""
    # Sent before the user row is locked: a receiver waits for transactions that reference the row.
    account_deleted.send(User, user=user)
    user.is_active = False
    user.deleted_at = timezone.now()
    user.email = f"{uuid.uuid4()}@deleted.invalid"
    user.set_unusable_password()
    user.save(update_fields=["is_active", "deleted_at", "email", "password"])
    revoke_sessions(user.device_sessions.all())
    enqueue_after_commit(purge_account.s(str(user.id)))
