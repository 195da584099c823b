"""Moves a clip's files between the object store and ffmpeg. Writes no rows."""

from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from backup.models import CloudCopy
from backup.renditions import create_poster, create_rendition, cut_rendition
from backup.storage import get_object_store
from backup.work_directory import create_work_directory
from library.models import Trim


@dataclass(frozen=True)
class ProcessingOutputs:
    trim: Trim | None
    rendition_key: str
    shared_rendition_key: str
    poster_key: str


def get_trim_prefix(poster_key: str) -> str:
    """Returns the prefix that holds `poster_key` and the cut rendition of the same trim."""
    return f"{poster_key.rpartition('/')[0]}/"


def create_outputs(copy: CloudCopy, trim: Trim | None) -> ProcessingOutputs:
    store = get_object_store()
    # Each trim has new keys, so that no cache serves the files of an earlier one.
    trim_prefix = f"{copy.key_prefix}{uuid4()}/"
    poster_key = f"{trim_prefix}poster.jpg"
    with create_work_directory() as work_directory:
        rendition = Path(work_directory, "rendition.mp4")
        rendition_key = shared_rendition_key = _obtain_rendition(copy, rendition)
        shared_rendition = rendition
        if trim:
            shared_rendition = Path(work_directory, "cut.mp4")
            shared_rendition_key = f"{trim_prefix}rendition.mp4"
            cut_rendition(rendition, shared_rendition, trim)
            store.upload_object(shared_rendition_key, shared_rendition, content_type="video/mp4")
        poster = Path(work_directory, "poster.jpg")
        create_poster(shared_rendition, poster)
        store.upload_object(poster_key, poster, content_type="image/jpeg")
    return ProcessingOutputs(trim, rendition_key, shared_rendition_key, poster_key)


def _obtain_rendition(copy: CloudCopy, destination: Path) -> str:
    """Writes the whole clip's rendition to `destination` and returns its key."""
    store = get_object_store()
    if copy.rendition_key:
        store.download_object(copy.rendition_key, destination)
        return copy.rendition_key
    # The file has no extension, so ffmpeg detects the format from the content alone.
    original = destination.with_name("original")
    store.download_object(copy.original_key, original)
    create_rendition(original, destination)
    rendition_key = f"{copy.key_prefix}rendition.mp4"
    store.upload_object(rendition_key, destination, content_type="video/mp4")
    return rendition_key
