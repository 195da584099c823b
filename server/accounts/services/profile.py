from typing import Any

from accounts.models import User
from accounts.signals import profile_updated


def update_profile(user: User, **changes: Any) -> None:
    """Writes only `changes`, so concurrent edits to other fields survive."""
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes)
    profile_updated.send(User, user=user)
