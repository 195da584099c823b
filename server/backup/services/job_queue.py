"""The queue of ffmpeg work, kept in PostgreSQL.

A worker chooses its job when it starts, not when the message is sent. So a clip that is shared
while it waits moves to the front, and a lost message loses no work.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from celery import signature
from django.db import connection
from django.db.models import QuerySet
from django.utils import timezone

from backup.models import ProcessingJob
from common.task_queue import enqueue_after_commit

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=30))
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS) + 1

# First key of the two-key advisory locks that mark running jobs.
LOCK_NAMESPACE = 0x4A4F42
# Must exceed the number of concurrent media workers, whose jobs are among the candidates.
CANDIDATE_COUNT = 200


def enqueue_job(clip_id: UUID) -> None:
    ProcessingJob.objects.update_or_create(
        cloud_copy_id=clip_id, defaults={"attempt_count": 0, "next_attempt_at": timezone.now()}
    )
    wake_worker()


def wake_worker(*, delay: timedelta | None = None) -> None:
    countdown = delay.total_seconds() if delay else None
    task_name = "backup.tasks.process_next_clip"
    enqueue_after_commit(signature(task_name, queue="media", countdown=countdown))


def get_due_jobs() -> QuerySet[ProcessingJob]:
    return ProcessingJob.objects.filter(next_attempt_at__lte=timezone.now())


@contextmanager
def claim_next_job() -> Iterator[ProcessingJob | None]:
    """Yields the most urgent due job that no other worker is running, with its attempt counted."""
    candidates = get_due_jobs().order_by("-cloud_copy__clip__shared", "next_attempt_at")
    for job_id in candidates.values_list("id", flat=True)[:CANDIDATE_COUNT]:
        with _try_lock_job(job_id) as is_locked:
            if is_locked and (job := _start_attempt(job_id)):
                yield job
                return
    yield None


def schedule_retry(job: ProcessingJob) -> None:
    wake_worker(delay=_postpone_job(job))


def _start_attempt(job_id: int) -> ProcessingJob | None:
    job = get_due_jobs().select_related("cloud_copy__clip").filter(id=job_id).first()
    if job:
        # Recorded in advance, so that an attempt that kills its worker counts as a failed one.
        job.attempt_count += 1
        _postpone_job(job)
    return job


def _postpone_job(job: ProcessingJob) -> timedelta:
    delay = RETRY_DELAYS[min(job.attempt_count, len(RETRY_DELAYS)) - 1]
    ProcessingJob.objects.filter(id=job.id).update(
        attempt_count=job.attempt_count, next_attempt_at=timezone.now() + delay
    )
    return delay


@contextmanager
def _try_lock_job(job_id: int) -> Iterator[bool]:
    """Takes a session lock: it needs no open transaction, and ends when the worker dies."""
    keys = [LOCK_NAMESPACE, job_id % 2**31]
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s, %s)", keys)
        (is_locked,) = cursor.fetchone()
        try:
            yield is_locked
        finally:
            if is_locked:
                cursor.execute("SELECT pg_advisory_unlock(%s, %s)", keys)
