from typing import Any

from rest_framework import serializers

from accounts.fields import DisplayNameField, NewPasswordField, NormalizedEmailField, PasswordField
from accounts.models import TrainingStyle, User, WeightUnit
from accounts.services.sessions import AuthSession
from common.six_digit_codes import SixDigitCodeField


class ProfileSerializer(serializers.Serializer[User]):
    """The account fields that the user edits."""

    displayName: serializers.CharField = DisplayNameField(
        source="display_name", min_length=2, max_length=30
    )
    units = serializers.ChoiceField(WeightUnit.choices)
    styles = serializers.ListField(child=serializers.ChoiceField(TrainingStyle.choices))
    goals = serializers.CharField(max_length=200, allow_blank=True)
    backupEnabled = serializers.BooleanField(source="backup_enabled")
    backupWifiOnly = serializers.BooleanField(source="backup_wifi_only")
    reminderEnabled = serializers.BooleanField(source="reminder_enabled")
    reminderDay = serializers.IntegerField(
        source="reminder_day", min_value=0, max_value=6, help_text="0 is Sunday."
    )
    reminderTime = serializers.RegexField(
        r"^([01][0-9]|2[0-3]):[0-5][0-9]$",
        source="reminder_time",
        error_messages={"invalid": "Enter a time as HH:mm, such as 18:00."},
    )

    def validate_styles(self, styles: list[str]) -> list[str]:
        return list(dict.fromkeys(styles))


class UserSerializer(ProfileSerializer):
    """The signed-in user's own account."""

    id = serializers.UUIDField()
    email = serializers.CharField()
    emailVerified = serializers.BooleanField(source="email_verified")
    displayName = serializers.CharField(
        source="display_name", help_text="Empty until onboarding is complete."
    )
    createdAt = serializers.DateTimeField(source="created_at")


class AuthSessionSerializer(serializers.Serializer[AuthSession]):
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")
    user = UserSerializer()


class SignUpSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()
    password = NewPasswordField()


class SignInSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()
    password = PasswordField()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refreshToken = serializers.CharField(source="refresh_token", max_length=1000)


class PasswordResetSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()


class PasswordResetConfirmSerializer(PasswordResetSerializer):
    code = SixDigitCodeField()
    password = NewPasswordField()


class EmailVerificationConfirmSerializer(serializers.Serializer[Any]):
    code = SixDigitCodeField()
