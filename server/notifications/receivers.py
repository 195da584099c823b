from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleted, profile_updated, sessions_revoked
from notifications.events import close_connections, send_event
from notifications.models import Notification
from notifications.services import delete_notifications


@receiver(profile_updated)
def send_account_changed(user: User, **kwargs: Any) -> None:
    send_event([user.id], {"type": "accountChanged"})


@receiver(sessions_revoked)
def close_revoked_connections(session_ids: list[UUID], **kwargs: Any) -> None:
    close_connections(session_ids)


@receiver(account_deleted)
def delete_actor_notifications(user: User, **kwargs: Any) -> None:
    delete_notifications(Notification.objects.filter(actor=user))
