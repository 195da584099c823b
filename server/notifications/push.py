from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from notifications.events import send_event


class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str) -> None: ...


class WebSocketPushSender:
    """Delivers to connected devices. The others read GET /notifications later."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        send_event([user_id], {"type": "notice", "title": title, "body": body})


def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return sender_class()
