import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class WeightUnit(models.TextChoices):
    KG = "kg"
    LB = "lb"


class TrainingStyle(models.TextChoices):
    POWERLIFTING = "powerlifting"
    OLYMPIC_LIFTING = "olympicLifting"
    BODYBUILDING = "bodybuilding"
    CROSSFIT = "crossfit"


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str, **fields: Any) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    email_verified = models.BooleanField(default=False)
    # Empty until the user completes onboarding.
    display_name = models.CharField(max_length=30, blank=True)
    units = models.CharField(max_length=2, choices=WeightUnit.choices, default=WeightUnit.KG)
    styles = ArrayField(models.CharField(max_length=30), default=list, blank=True)
    goals = models.CharField(max_length=200, blank=True)
    backup_enabled = models.BooleanField(default=False)
    backup_wifi_only = models.BooleanField(default=True)
    reminder_enabled = models.BooleanField(default=False)
    # 0 is Sunday.
    reminder_day = models.PositiveSmallIntegerField(default=0)
    # "HH:mm" on the phone's wall clock.
    reminder_time = models.CharField(max_length=5, default="18:00")
    # The library app advances both with UPDATE, so every save() of a user must pass update_fields.
    sync_revision = models.PositiveBigIntegerField(default=0)
    sync_epoch = models.PositiveIntegerField(default=0)
    is_staff = models.BooleanField("moderator", default=False)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_active_at = models.DateTimeField(default=timezone.now)
    # Set, with is_active=False, from account deletion until the purge job removes the row.
    deleted_at = models.DateTimeField(null=True, blank=True, db_index=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"


class DeviceSession(models.Model):
    """One signed-in device. Its tokens carry the row's id, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    refreshed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class EmailCode(models.Model):
    """The latest one-time code that was e-mailed to a user for one purpose."""

    class Purpose(models.TextChoices):
        EMAIL_VERIFICATION = "email_verification"
        PASSWORD_RESET = "password_reset"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="email_codes")
    purpose = models.CharField(max_length=20, choices=Purpose.choices)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "purpose"], name="unique_email_code_purpose"),
        ]

    def __str__(self) -> str:
        return f"{self.purpose} code of {self.user_id}"
