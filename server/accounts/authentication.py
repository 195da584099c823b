from datetime import timedelta
from uuid import UUID

from django.utils import timezone
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, User
from accounts.tokens import SESSION_ID_CLAIM, InvalidTokenError, decode_token

ACTIVITY_UPDATE_INTERVAL = timedelta(hours=1)


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, access_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = authenticate_access_token(access_token.strip())
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


def authenticate_access_token(access_token: str) -> DeviceSession:
    return get_active_session(UUID(decode_token(AccessToken, access_token)[SESSION_ID_CLAIM]))


def get_active_session(session_id: UUID) -> DeviceSession:
    """Returns the session and its user in one primary-key query."""
    sessions = DeviceSession.objects.select_related("user")
    try:
        session = sessions.get(id=session_id, user__is_active=True)
    except DeviceSession.DoesNotExist as error:
        raise InvalidTokenError from error
    record_activity(session.user)
    return session


def record_activity(user: User) -> None:
    now = timezone.now()
    if now - user.last_active_at >= ACTIVITY_UPDATE_INTERVAL:
        User.objects.filter(id=user.id).update(last_active_at=now)


def get_request_user(request: Request) -> User:
    """Narrows `request.user` to User in a view that requires authentication."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user
