from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleted
from friendships.services.friendships import remove_user_from_pairing


@receiver(account_deleted)
def handle_account_deleted(user: User, **kwargs: Any) -> None:
    remove_user_from_pairing(user.id)
