import logging

from backup.errors import FfmpegError, InvalidVideoError
from backup.models import CloudCopy, ProcessingJob
from backup.services.deletion import discard_prefixes, discard_videos
from backup.services.job_queue import (
    MAX_ATTEMPT_COUNT,
    claim_next_job,
    enqueue_job,
    schedule_retry,
)
from backup.services.outputs import ProcessingOutputs, create_outputs, get_trim_prefix
from backup.signals import clip_became_playable
from backup.storage import ObjectStoreError
from library.models import Clip, CloudFailureCode, CloudState
from library.revisions import lock_library, save_with_revision

logger = logging.getLogger(__name__)


def run_next_job() -> bool:
    """Returns False if no job was available."""
    with claim_next_job() as job:
        if job:
            _run_job(job)
        return job is not None


def process_cloud_copy(copy: CloudCopy) -> None:
    """Makes and publishes the rendition and poster. No lock is held while ffmpeg runs."""
    outputs = create_outputs(copy, copy.clip.trim)
    with lock_library(copy.clip.owner_id):
        if current_copy := _reload_copy(copy):
            _publish_outputs(current_copy, outputs)
        else:
            discard_prefixes([copy.key_prefix])


def invalidate_trimmed_outputs(clip: Clip) -> None:
    """Withholds the clip from friends until its outputs show the new trim."""
    if CloudCopy.objects.filter(clip=clip).update(matches_trim=False):
        enqueue_job(clip.id)


def _run_job(job: ProcessingJob) -> None:
    copy = job.cloud_copy
    if not _is_attempt_allowed(copy, job.attempt_count):
        _reject_original(copy, CloudFailureCode.PROCESSING_FAILED)
        return
    try:
        process_cloud_copy(copy)
    except (InvalidVideoError, FfmpegError, ObjectStoreError, OSError) as error:
        logger.warning("Attempt %d for clip %s failed", job.attempt_count, copy.pk, exc_info=True)
        if isinstance(error, InvalidVideoError) and not copy.is_verified:
            _reject_original(copy, error.failure_code)
        elif _is_attempt_allowed(copy, job.attempt_count + 1):
            schedule_retry(job)
        else:
            _reject_original(copy, CloudFailureCode.PROCESSING_FAILED)


def _is_attempt_allowed(copy: CloudCopy, attempt_number: int) -> bool:
    # A verified original may be the only copy, so a failing trim is retried and never rejects it.
    return copy.is_verified or attempt_number <= MAX_ATTEMPT_COUNT


def _publish_outputs(copy: CloudCopy, outputs: ProcessingOutputs) -> None:
    if copy.poster_key:
        discard_prefixes([get_trim_prefix(copy.poster_key)])
    copy.rendition_key = outputs.rendition_key
    copy.shared_rendition_key = outputs.shared_rendition_key
    copy.poster_key = outputs.poster_key
    copy.matches_trim = outputs.trim == copy.clip.trim
    copy.save()
    save_with_revision(copy.clip, cloud_state=CloudState.BACKED_UP)
    if copy.matches_trim:
        ProcessingJob.objects.filter(cloud_copy=copy).delete()
        clip_became_playable.send(Clip, clip=copy.clip)
    else:
        enqueue_job(copy.clip_id)


def _reject_original(copy: CloudCopy, failure_code: CloudFailureCode) -> None:
    with lock_library(copy.clip.owner_id):
        current_copy = _reload_copy(copy)
        if current_copy and not current_copy.is_verified:
            discard_videos(CloudCopy.objects.filter(clip=copy.clip))
            save_with_revision(
                current_copy.clip, cloud_state=CloudState.FAILED, cloud_failure_code=failure_code
            )


def _reload_copy(copy: CloudCopy) -> CloudCopy | None:
    """Returns None if the clip was deleted, or its original replaced, since `copy` was read."""
    copies = CloudCopy.objects.select_related("clip")
    return copies.filter(clip_id=copy.clip_id, upload_id=copy.upload_id).first()
