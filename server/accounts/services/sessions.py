from dataclasses import dataclass

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import DeviceSession, User
from accounts.rate_limits import SIGN_IN_LIMIT
from accounts.signals import sessions_revoked
from accounts.tokens import (
    SESSION_ID_CLAIM,
    USER_ID_CLAIM,
    InvalidTokenError,
    create_refresh_token,
    decode_token,
)
from common.errors import ApiError


@dataclass(frozen=True)
class AuthSession:
    access_token: str
    refresh_token: str
    user: User


def sign_up(*, email: str, password: str) -> AuthSession:
    try:
        with transaction.atomic():
            return start_session(User.objects.create_user(email, password))
    except IntegrityError as error:
        message = "There's already an account with this email. Sign in instead."
        raise ApiError(409, "email_taken", message, field_errors={"email": [message]}) from error


def sign_in(*, email: str, password: str) -> AuthSession:
    SIGN_IN_LIMIT.record_attempt(email)
    user = authenticate(username=email, password=password)
    with transaction.atomic():
        if user is None or not lock_unchanged_password(user):
            raise ApiError(401, "invalid_credentials", "Wrong email or password.")
        SIGN_IN_LIMIT.reset_attempts(email)
        return start_session(user)


def lock_unchanged_password(user: User) -> bool:
    """Returns False if a reset or deletion, which revokes all sessions, ran during the hashing."""
    users = User.objects.select_for_update(no_key=True)
    return users.filter(id=user.id, password=user.password).exists()


def start_session(user: User) -> AuthSession:
    return issue_tokens(DeviceSession.objects.create(user=user))


def refresh_session(*, refresh_token: str) -> AuthSession:
    """Issues new tokens. `refresh_token` stays valid, so a lost response can be retried."""
    token = decode_token(RefreshToken, refresh_token)
    if not User.objects.filter(id=token[USER_ID_CLAIM], deleted_at=None).exists():
        raise ApiError(401, "account_deleted", "This account was deleted.")
    sessions = DeviceSession.objects.filter(id=token[SESSION_ID_CLAIM], user__is_active=True)
    session = sessions.select_related("user").first()
    if session is None:
        raise InvalidTokenError
    sessions.update(refreshed_at=timezone.now())
    return issue_tokens(session)


def issue_tokens(session: DeviceSession) -> AuthSession:
    refresh_token = create_refresh_token(session)
    return AuthSession(str(refresh_token.access_token), str(refresh_token), session.user)


def sign_out(*, refresh_token: str) -> None:
    token = decode_token(RefreshToken, refresh_token)
    revoke_sessions(DeviceSession.objects.filter(id=token[SESSION_ID_CLAIM]))


def revoke_sessions(sessions: QuerySet[DeviceSession]) -> None:
    session_ids = list(sessions.values_list("id", flat=True))
    sessions.delete()
    sessions_revoked.send(DeviceSession, session_ids=session_ids)


def revoke_expired_sessions() -> None:
    cutoff = timezone.now() - RefreshToken.lifetime
    revoke_sessions(DeviceSession.objects.filter(refreshed_at__lt=cutoff))
