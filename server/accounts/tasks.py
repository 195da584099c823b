from celery import shared_task
from django.core.management import call_command
from django.db import OperationalError
from django.utils import timezone

from accounts.models import EmailCode, User
from accounts.services.email_codes import find_verified_user, send_code
from accounts.services.sessions import revoke_expired_sessions
from accounts.signals import account_purging

# smtplib's exceptions are subclasses of OSError.
TRANSIENT_MAIL_ERRORS = (OSError, OperationalError)


@shared_task(autoretry_for=TRANSIENT_MAIL_ERRORS, retry_backoff=5, max_retries=5)
def send_verification_code(user_id: str) -> None:
    if user := User.objects.filter(id=user_id, is_active=True).first():
        send_code(user, EmailCode.Purpose.EMAIL_VERIFICATION)


@shared_task(autoretry_for=TRANSIENT_MAIL_ERRORS, retry_backoff=5, max_retries=5)
def send_password_reset_code(email: str) -> None:
    """Looks `email` up in the worker, so that response time does not reveal whether it exists."""
    if user := find_verified_user(email):
        send_code(user, EmailCode.Purpose.PASSWORD_RESET)


@shared_task(autoretry_for=(Exception,), retry_backoff=60, max_retries=3)
def purge_account(user_id: str) -> None:
    if user := User.objects.filter(id=user_id, deleted_at__isnull=False).first():
        account_purging.send(User, user=user)
        user.delete()


@shared_task
def requeue_account_purges() -> None:
    """Recovers purges whose message was lost or whose retries ran out."""
    for user_id in User.objects.filter(deleted_at__isnull=False).values_list("id", flat=True):
        purge_account.delay(str(user_id))


@shared_task
def delete_expired_credentials() -> None:
    revoke_expired_sessions()
    EmailCode.objects.filter(expires_at__lte=timezone.now()).delete()
    call_command("clearsessions")
