"""A moderator's decisions. Each one closes every open report of the same subject."""

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.services.deletion import delete_account
from library.models import Clip
from library.revisions import lock_library
from moderation.models import Report, ReportStatus
from moderation.selectors import get_reports_with_same_subject
from moderation.services.reports import update_moderation_state


def dismiss_report(report: Report, moderator: User) -> None:
    """Shows a hidden clip again, except to its reporters."""
    _resolve_subject(report, moderator, ReportStatus.DISMISSED)


def remove_reported_clip(report: Report, moderator: User) -> None:
    """Ends the clip's sharing permanently. The owner keeps the clip and its backup."""
    _resolve_subject(report, moderator, ReportStatus.ACTIONED)


@transaction.atomic
def remove_reported_account(report: Report, moderator: User) -> None:
    delete_account(report.target_user)
    _close_reports(report.target_user.received_reports.all(), moderator, ReportStatus.ACTIONED)


def _resolve_subject(report: Report, moderator: User, status: ReportStatus) -> None:
    with lock_library(report.target_user_id):
        _close_reports(get_reports_with_same_subject(report), moderator, status)
        if clip := Clip.objects.filter(reports=report).first():
            update_moderation_state(clip)


def _close_reports(reports: QuerySet[Report], moderator: User, status: ReportStatus) -> None:
    reports.filter(status=ReportStatus.OPEN).update(
        status=status, reviewed_by=moderator, reviewed_at=timezone.now()
    )
