import re
import unicodedata
from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.models import UserManager

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# Control characters, zero-width spaces and bidirectional overrides hide or reorder nearby text.
INVISIBLE_CHARACTERS = re.compile("[\x01-\x08\x0e-\x1b\x7f\u200b\u202a-\u202e\u2060-\u2069\ufeff]")


class NormalizedEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        return UserManager.normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        # Keyboards encode an accented letter as either one code point or two.
        return unicodedata.normalize("NFC", super().to_internal_value(data))


class NewPasswordField(PasswordField):
    def __init__(self) -> None:
        super().__init__(min_length=MIN_PASSWORD_LENGTH, validators=[validate_password])


class DisplayNameField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        name = INVISIBLE_CHARACTERS.sub("", super().to_internal_value(data))
        return " ".join(unicodedata.normalize("NFC", name).split())
