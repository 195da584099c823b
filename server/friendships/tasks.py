from datetime import timedelta

from celery import shared_task

from common.task_queue import enqueue_after_commit
from friendships.services.expiry import expire_overdue_pairings


@shared_task
def expire_pairings() -> None:
    """Runs at each deadline, and periodically in case that message was lost."""
    expire_overdue_pairings()


def schedule_expiry(delay: timedelta) -> None:
    enqueue_after_commit(expire_pairings.si().set(countdown=delay.total_seconds()))
