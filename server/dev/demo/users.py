from typing import Any

from accounts.models import User

DEMO_PASSWORD = "liftreel-demo"


def find_demo_user(name: str) -> User | None:
    return User.objects.filter(email=_get_email(name)).first()


def create_demo_user(name: str, **fields: Any) -> User:
    return User.objects.create_user(
        _get_email(name), DEMO_PASSWORD, display_name=name, email_verified=True, **fields
    )


def _get_email(name: str) -> str:
    return f"{name.lower()}@example.com"
