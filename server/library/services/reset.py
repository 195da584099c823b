from uuid import UUID

from django.db.models import F

from accounts.models import User
from library.models import Clip, Collection, ExerciseTag
from library.revisions import allocate_revision, lock_library


def reset_library(owner_id: UUID) -> None:
    """Deletes the owner's rows without tombstones. The new epoch tells devices to keep theirs."""
    with lock_library(owner_id):
        Collection.objects.filter(owner_id=owner_id).delete()
        Clip.objects.filter(owner_id=owner_id).only("id").delete()
        ExerciseTag.objects.filter(owner_id=owner_id).delete()
        User.objects.filter(id=owner_id).update(sync_epoch=F("sync_epoch") + 1)
        allocate_revision(owner_id)
