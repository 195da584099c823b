from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from notifications.events import send_event
from notifications.models import Notification


def mark_notifications_read(user: User, *, ids: list[UUID] | None = None) -> None:
    """Marks the notifications in `ids`, or all of them if `ids` is None."""
    notifications = user.notifications.filter(read_at=None)
    if ids is not None:
        notifications = notifications.filter(id__in=ids)
    if notifications.update(read_at=timezone.now()):
        send_notifications_changed([user.id])


def delete_notifications(notifications: QuerySet[Notification]) -> None:
    recipient_ids = list(notifications.values_list("recipient_id", flat=True))
    notifications.delete()
    send_notifications_changed(recipient_ids)


def send_notifications_changed(recipient_ids: list[UUID]) -> None:
    send_event(recipient_ids, {"type": "notificationsChanged"})
