from urllib.parse import quote

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends import console


class ConsoleAndFileEmailBackend(console.EmailBackend):
    """Prints each message and saves each recipient's latest one for the end-to-end tests."""

    def write_message(self, message: EmailMessage) -> None:
        super().write_message(message)
        mail_directory = settings.DEV_DATA_DIRECTORY / "mail"
        mail_directory.mkdir(parents=True, exist_ok=True)
        for recipient in message.to:
            path = mail_directory / f"{quote(recipient, safe='@+')}.txt"
            path.write_text(f"{message.subject}\n\n{message.body}", encoding="utf-8")
