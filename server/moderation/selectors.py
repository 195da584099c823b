from uuid import UUID

from django.db.models import Count, F, Q, QuerySet

from common.errors import ApiError
from friendships.selectors import get_friendships_between
from moderation.models import Block, Report, ReportStatus


def get_blocks(blocker_id: UUID) -> QuerySet[Block]:
    blocks = Block.objects.filter(blocker_id=blocker_id, blocked__is_active=True)
    return blocks.select_related("blocked").order_by("-created_at")


def check_were_paired(user_id: UUID, peer_id: UUID) -> None:
    """Rejects strangers, so that a user id alone reveals no name and attracts no report."""
    friendships = get_friendships_between(user_id, peer_id)
    if not friendships.filter(user_a__is_active=True, user_b__is_active=True).exists():
        raise ApiError(403, "user_unavailable", "This person isn't available.")


def get_reports_with_same_subject(report: Report) -> QuerySet[Report]:
    """Returns all reports of the same clip or, for a user report, of the same user."""
    if report.clip_id:
        return Report.objects.filter(clip_id=report.clip_id)
    return Report.objects.filter(
        target_user_id=report.target_user_id, clip=None, clip_fingerprint=report.clip_fingerprint
    )


def get_report_queue() -> QuerySet[Report]:
    """Orders open reports oldest first, and closed ones by their latest review."""
    same_user_reports = "target_user__received_reports"
    return (
        Report.objects.filter(target_user__is_active=True)
        .select_related("reporter", "target_user", "reviewed_by", "clip__cloud_copy")
        .annotate(
            user_report_count=Count(same_user_reports),
            clip_report_count=Count(
                same_user_reports, filter=Q(target_user__received_reports__clip=F("clip"))
            ),
        )
        .order_by("-reviewed_at", "created_at")
    )


def count_reports_by_status() -> dict[str, int]:
    return Report.objects.filter(target_user__is_active=True).aggregate(
        **{status: Count("id", filter=Q(status=status)) for status in ReportStatus.values}
    )
