from celery import shared_task

from backup.services.deletion import delete_next_discarded_prefix, discard_abandoned_uploads
from backup.services.job_queue import get_due_jobs, wake_worker
from backup.services.processing import run_next_job

DELETION_BATCH_SIZE = 100


@shared_task
def process_next_clip() -> None:
    if run_next_job():
        requeue_stalled_work()


@shared_task
def requeue_stalled_work() -> None:
    """Replaces a lost message. Each job that runs repeats this, until none is due."""
    if get_due_jobs().exists():
        wake_worker()


@shared_task
def remove_abandoned_uploads() -> None:
    discard_abandoned_uploads()


@shared_task
def delete_discarded_objects() -> None:
    """Works in batches, so that purging a large library does not delay e-mail on this queue."""
    if all(delete_next_discarded_prefix() for _ in range(DELETION_BATCH_SIZE)):
        delete_discarded_objects.delay()
