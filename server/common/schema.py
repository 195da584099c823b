from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "Machine-readable cause."},
        "message": {"type": "string", "description": "Text that can be shown to the user."},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
            "description": "Messages by request field.",
        },
        "existingId": {
            "type": "string",
            "format": "uuid",
            "description": "With status 409, the row that the request duplicates.",
        },
    },
    "required": ["code", "message"],
}

ERROR_DESCRIPTIONS = {
    "4XX": "The request was rejected.",
    "503": "A dependency is unavailable. The request can be retried.",
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """drf-spectacular postprocessing hook that documents the error format on every operation."""
    result["components"].setdefault("schemas", {})["ApiError"] = ERROR_SCHEMA
    content = {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            for status, description in ERROR_DESCRIPTIONS.items():
                operation["responses"][status] = {"description": description, "content": content}
    return result
