from typing import ClassVar, NamedTuple
from uuid import UUID


class PushMessage(NamedTuple):
    user_id: UUID
    title: str
    body: str


class InMemoryPushSender:
    """PushSender that records messages for tests."""

    messages: ClassVar[list[PushMessage]] = []

    def send(self, user_id: UUID, title: str, body: str) -> None:
        self.messages.append(PushMessage(user_id, title, body))
