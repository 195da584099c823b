from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_input(
    serializer_class: type[BaseSerializer[Any]], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Returns the validated `data`, keyed by each field's source, or raises ValidationError."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
