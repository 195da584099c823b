from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_purging
from backup.models import CloudCopy
from backup.services.deletion import discard_videos, discard_videos_of_owner
from backup.services.processing import invalidate_trimmed_outputs
from library.models import Clip
from library.signals import clip_deleting, clip_trim_changed


@receiver(clip_trim_changed)
def handle_clip_trim_changed(clip: Clip, **kwargs: Any) -> None:
    invalidate_trimmed_outputs(clip)


@receiver(clip_deleting)
def handle_clip_deleting(clip: Clip, **kwargs: Any) -> None:
    discard_videos(clip.pending_uploads.all())
    discard_videos(CloudCopy.objects.filter(clip=clip))


@receiver(account_purging)
def handle_account_purging(user: User, **kwargs: Any) -> None:
    discard_videos_of_owner(user.id)
