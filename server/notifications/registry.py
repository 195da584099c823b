"""WebSocket message types. Each app registers its own in a `websocket` module."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any, TypeVar

from rest_framework import serializers

from accounts.models import User

SerializerClass = type[serializers.Serializer[Any]]
SerializerClassT = TypeVar("SerializerClassT", bound=SerializerClass)
MessageHandler = Callable[[User, dict[str, Any]], Mapping[str, Any] | None]


class MessageTypeField(serializers.ChoiceField):
    """The constant `type` field that discriminates a message."""

    def __init__(self, message_type: str) -> None:
        super().__init__(choices=[message_type])
        self.message_type = message_type


@dataclass(frozen=True)
class MessageRoute:
    serializer_class: SerializerClass
    handler: MessageHandler


server_messages: list[SerializerClass] = []
message_routes: dict[str, MessageRoute] = {}


def get_message_type(serializer_class: SerializerClass) -> str:
    field = serializer_class().fields["type"]
    if not isinstance(field, MessageTypeField):
        raise TypeError(f"{serializer_class.__name__}.type must be a MessageTypeField")
    return field.message_type


def register_server_message(serializer_class: SerializerClassT) -> SerializerClassT:
    """Class decorator that adds a message to the schema's ServerMessage union."""
    server_messages.append(serializer_class)
    return serializer_class


def register_message_handler(
    serializer_class: SerializerClass,
) -> Callable[[MessageHandler], MessageHandler]:
    """Routes a client message to the decorated function and adds it to the ClientMessage union.

    The handler is synchronous and receives the user and the validated data. Its return value, if
    any, is the reply on the same connection. An ApiError becomes an `error` message.
    """

    def register_handler(handler: MessageHandler) -> MessageHandler:
        message_routes[get_message_type(serializer_class)] = MessageRoute(serializer_class, handler)
        return handler

    return register_handler
