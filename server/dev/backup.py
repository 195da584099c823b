from pathlib import Path

from backup.models import CloudCopy
from backup.services.processing import process_cloud_copy
from backup.storage import get_object_store
from library.models import Clip


def back_up_video(clip: Clip, path: Path) -> None:
    """Stores the MP4 at `path` as the clip's original and processes it without a worker."""
    copy = CloudCopy.objects.create(
        clip_id=clip.id, size_bytes=path.stat().st_size, content_type="video/mp4"
    )
    get_object_store().upload_object(copy.original_key, path, content_type=copy.content_type)
    process_cloud_copy(copy)
    clip.refresh_from_db()
