"""Processes each sample video once and hard-links the result for every demo clip."""

import json
import os
import shutil
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.files.storage import default_storage

from backup.models import CloudCopy
from backup.services.outputs import ProcessingOutputs, create_outputs
from backup.storage import get_object_store

SAMPLE_DIRECTORY = settings.BASE_DIR.parent / "dev" / "samples"


@dataclass(frozen=True)
class SampleVideo:
    exercise: str
    duration_sec: float
    width: int
    height: int
    # Unsaved. It names the stored objects that the clips link to.
    source: CloudCopy
    outputs: ProcessingOutputs


@contextmanager
def process_sample_videos() -> Iterator[list[SampleVideo]]:
    manifest = json.loads((SAMPLE_DIRECTORY / "manifest.json").read_text())
    with ThreadPoolExecutor(max_workers=4) as executor:
        samples = list(executor.map(_process_sample, manifest))
    try:
        yield samples
    finally:
        for sample in samples:
            get_object_store().delete_objects(sample.source.key_prefix)


def link_cloud_copy(sample: SampleVideo, clip_id: UUID) -> CloudCopy:
    """Returns an unsaved copy with its own keys, so that deleting one clip affects no other."""
    source = sample.source
    copy = CloudCopy(clip_id=clip_id, size_bytes=source.size_bytes, content_type="video/mp4")
    shutil.copytree(
        default_storage.path(source.key_prefix),
        default_storage.path(copy.key_prefix),
        copy_function=os.link,
    )
    copy.rendition_key = sample.outputs.rendition_key.replace(source.key_prefix, copy.key_prefix)
    copy.poster_key = sample.outputs.poster_key.replace(source.key_prefix, copy.key_prefix)
    copy.shared_rendition_key = copy.rendition_key
    copy.matches_trim = True
    return copy


def _process_sample(entry: dict[str, Any]) -> SampleVideo:
    path = SAMPLE_DIRECTORY / entry["file"]
    source = CloudCopy(size_bytes=path.stat().st_size, content_type="video/mp4")
    # The samples already have the rendition's format, so only the poster needs ffmpeg.
    source.rendition_key = f"{source.key_prefix}rendition.mp4"
    for key in (source.original_key, source.rendition_key):
        get_object_store().upload_object(key, path, content_type=source.content_type)
    return SampleVideo(
        exercise=entry["exercise"].replace(" and ", " & "),
        duration_sec=entry["durationSec"],
        width=entry["width"],
        height=entry["height"],
        source=source,
        outputs=create_outputs(source, None),
    )
