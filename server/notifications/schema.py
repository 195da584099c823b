from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework.views import APIView

from notifications.registry import (
    SerializerClass,
    get_message_type,
    message_routes,
    server_messages,
)
from notifications.websocket import AuthMessageSerializer


def add_message_unions(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """drf-spectacular postprocessing hook that adds the WebSocket messages as components."""
    routed_messages = [route.serializer_class for route in message_routes.values()]
    unions: dict[str, list[SerializerClass]] = {
        "ClientMessage": [AuthMessageSerializer, *routed_messages],
        "ServerMessage": server_messages,
    }
    # AutoSchema resolves a serializer only in the context of an operation.
    schema = AutoSchema()
    schema.view = APIView()
    schema.view.request = None  # type: ignore[assignment]
    schema.method = "GET"
    schema.registry = generator.registry
    for name, messages in unions.items():
        union = PolymorphicProxySerializer(
            component_name=name,
            serializers={get_message_type(message): message for message in messages},
            resource_type_field_name="type",
        )
        schema.resolve_serializer(union, direction="response")
    return {**result, "components": generator.registry.build({})}
