import re
import secrets
import unicodedata
from typing import Any

from rest_framework import serializers


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


class SixDigitCodeField(serializers.CharField):
    """Accepts a code as people type or paste it: "123 456", "123-456" or full-width digits."""

    default_error_messages = {"invalid_code": "Enter the 6-digit code."}

    def to_internal_value(self, data: Any) -> str:
        text = unicodedata.normalize("NFKC", super().to_internal_value(data))
        code = re.sub(r"[\s-]", "", text)
        if not re.fullmatch(r"[0-9]{6}", code):
            self.fail("invalid_code")
        return code
