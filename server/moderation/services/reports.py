from uuid import UUID

from library.models import Clip, ModerationState
from library.revisions import lock_library, save_with_revision
from moderation.models import Report, ReportStatus
from moderation.selectors import check_were_paired
from sharing.events import send_clip_changed, send_clip_removed, send_feed_changed
from sharing.services.clips import mark_clip_private
from sharing.visibility import ClipUnavailableError, get_visible_clips

REPORT_COUNT_TO_HIDE = 3


def report_user(reporter_id: UUID, *, target_user_id: UUID, reason: str, text: str) -> None:
    """Has no effect while the reporter's previous report of that user is open."""
    check_were_paired(reporter_id, target_user_id)
    Report.objects.get_or_create(
        reporter_id=reporter_id,
        target_user_id=target_user_id,
        clip_fingerprint="",
        status=ReportStatus.OPEN,
        defaults={"reason": reason, "text": text},
    )


def report_clip(
    reporter_id: UUID, clip_id: UUID, *, target_user_id: UUID, reason: str, text: str
) -> None:
    """Hides the clip from the reporter permanently. A repeated report has no effect."""
    with lock_library(target_user_id):
        if Report.objects.filter(reporter_id=reporter_id, clip_id=clip_id).exists():
            return
        clip = get_visible_clips(reporter_id).filter(id=clip_id, owner_id=target_user_id).first()
        if clip is None:
            raise ClipUnavailableError
        Report.objects.create(
            reporter_id=reporter_id,
            target_user_id=target_user_id,
            clip=clip,
            clip_fingerprint=_get_fingerprint(clip),
            reason=reason,
            text=text,
        )
        send_feed_changed(clip.owner_id, recipient_ids=[reporter_id], removed_clip_ids=[clip.id])
        update_moderation_state(clip)


def relink_reports(clip: Clip) -> None:
    """Attaches the reports of a deleted clip to a new row for the same video.

    Otherwise, removing and adding a clip would undo its moderation. Requires `lock_library`.
    """
    reports = Report.objects.filter(
        target_user_id=clip.owner_id, clip=None, clip_fingerprint=_get_fingerprint(clip)
    )
    if reports.update(clip=clip):
        update_moderation_state(clip)


def delete_filed_reports(reporter_id: UUID) -> None:
    """Also unhides a clip that is left without an open report, which no moderator would see."""
    for report in Report.objects.filter(reporter_id=reporter_id):
        with lock_library(report.target_user_id):
            clip = Clip.objects.filter(reports=report).first()
            report.delete()
            if clip:
                update_moderation_state(clip)


def update_moderation_state(clip: Clip) -> None:
    """Applies the state that the clip's reports imply. Requires `lock_library`."""
    state = _compute_moderation_state(clip)
    if state == clip.moderation_state:
        return
    save_with_revision(clip, moderation_state=state)
    if state == ModerationState.VISIBLE:
        send_clip_changed(clip)
    else:
        send_clip_removed(clip)
    if state == ModerationState.REMOVED:
        mark_clip_private(clip)


def _compute_moderation_state(clip: Clip) -> ModerationState:
    statuses = list(clip.reports.values_list("status", flat=True))
    if clip.moderation_state == ModerationState.REMOVED or ReportStatus.ACTIONED in statuses:
        return ModerationState.REMOVED
    is_hidden = clip.moderation_state == ModerationState.UNDER_REVIEW
    if statuses.count(ReportStatus.OPEN) >= (1 if is_hidden else REPORT_COUNT_TO_HIDE):
        return ModerationState.UNDER_REVIEW
    return ModerationState.VISIBLE


def _get_fingerprint(clip: Clip) -> str:
    return clip.fingerprint or str(clip.id)
