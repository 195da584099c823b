from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_purging
from library.models import Clip
from moderation.services.reports import delete_filed_reports, relink_reports


@receiver(post_save, sender=Clip)
def handle_clip_saved(instance: Clip, created: bool, **kwargs: Any) -> None:
    if created:
        relink_reports(instance)


@receiver(account_purging)
def handle_account_purging(user: User, **kwargs: Any) -> None:
    delete_filed_reports(user.id)
