from typing import Any
from uuid import UUID

from rest_framework.exceptions import APIException


class ApiError(APIException):
    """A rejection in the API's one error format.

    Clients branch on `code` and may show `message` and `field_errors` to the user.
    """

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        existing_id: UUID | None = None,
    ) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.existing_id = existing_id

    def build_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.field_errors:
            body["fieldErrors"] = self.field_errors
        if self.existing_id:
            body["existingId"] = str(self.existing_id)
        return body
