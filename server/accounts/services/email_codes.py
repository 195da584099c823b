from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import EmailCode, User
from accounts.rate_limits import SIGN_IN_LIMIT
from accounts.services.profile import update_profile
from accounts.services.sessions import AuthSession, revoke_sessions, start_session
from common.errors import ApiError
from common.six_digit_codes import generate_code

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5

SUBJECTS = {
    EmailCode.Purpose.EMAIL_VERIFICATION: "Verify your email for Liftreel",
    EmailCode.Purpose.PASSWORD_RESET: "Reset your Liftreel password",
}


class InvalidCodeError(ApiError):
    """One response for every cause, so that it does not reveal whether an account exists."""

    def __init__(self) -> None:
        message = "That code is wrong or has expired. Check it, or send a new one."
        super().__init__(400, "invalid_code", message, field_errors={"code": [message]})


def send_code(user: User, purpose: EmailCode.Purpose) -> None:
    """E-mails a new code, which replaces the user's previous code for `purpose`."""
    code = generate_code()
    EmailCode.objects.update_or_create(
        user=user,
        purpose=purpose,
        defaults={
            "code_hash": hash_code(user, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    body = render_to_string(f"accounts/{purpose}.txt", context)
    send_mail(SUBJECTS[purpose], body, from_email=None, recipient_list=[user.email])


def consume_code(user: User, purpose: EmailCode.Purpose, code: str) -> None:
    """Must run outside a transaction, so that a failed attempt stays counted."""
    codes = EmailCode.objects.filter(user=user, purpose=purpose, expires_at__gt=timezone.now())
    is_attempt_allowed = codes.filter(attempt_count__lt=MAX_CODE_ATTEMPTS).update(
        attempt_count=F("attempt_count") + 1
    )
    if not is_attempt_allowed:
        raise InvalidCodeError
    deleted_count, _ = codes.filter(code_hash=hash_code(user, code)).delete()
    if not deleted_count:
        raise InvalidCodeError


def hash_code(user: User, code: str) -> str:
    return salted_hmac(f"email-code:{user.id}", code, algorithm="sha256").hexdigest()


def verify_email(user: User, *, code: str) -> None:
    if user.email_verified:
        return
    consume_code(user, EmailCode.Purpose.EMAIL_VERIFICATION, code)
    update_profile(user, email_verified=True)


def find_verified_user(email: str) -> User | None:
    """An unverified address may be a typing error, and its real owner must not gain access."""
    return User.objects.filter(email=email, email_verified=True, is_active=True).first()


def reset_password(*, email: str, code: str, password: str) -> AuthSession:
    user = find_verified_user(email)
    if user is None:
        raise InvalidCodeError
    consume_code(user, EmailCode.Purpose.PASSWORD_RESET, code)
    SIGN_IN_LIMIT.reset_attempts(email)
    user.set_password(password)
    with transaction.atomic():
        user.save(update_fields=["password"])
        revoke_sessions(user.device_sessions.all())
        return start_session(user)
