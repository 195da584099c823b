from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import DeviceSession
from common.errors import ApiError

SESSION_ID_CLAIM = "sid"
USER_ID_CLAIM = "user_id"


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_token", "Your session has ended. Sign in again.")


def create_refresh_token(session: DeviceSession) -> RefreshToken:
    token = RefreshToken()
    token[USER_ID_CLAIM] = str(session.user_id)
    token[SESSION_ID_CLAIM] = str(session.id)
    return token


def decode_token(token_class: type[Token], encoded_token: str) -> Token:
    """Verifies the signature, expiry and type of `encoded_token`, but not its session."""
    try:
        # simplejwt annotates the encoded string as Token.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError from error
