from collections import defaultdict
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.utils import timezone

from sharing.models import StoryView
from sharing.selectors.clips import select_shared_clip
from sharing.visibility import ClipQuerySet, Row, get_visible_clips

STORY_LIFETIME = timedelta(hours=24)
# The remaining clips follow once these are seen.
MAX_CLIPS_PER_STORY = 30


class Story(NamedTuple):
    owner_id: UUID
    owner_name: str
    clips: list[Row]


def get_stories(viewer_id: UUID) -> list[Story]:
    """Returns each friend's unseen clips, oldest first. The friend who shared last comes first."""
    clips = get_visible_clips(viewer_id, _select_unseen_clip)
    clips_by_owner: defaultdict[UUID, list[Row]] = defaultdict(list)
    for clip in clips.filter(shared_at__gt=timezone.now() - STORY_LIFETIME):
        clips_by_owner[clip["owner_id"]].append(clip)
    groups = sorted(clips_by_owner.values(), key=lambda group: group[-1]["shared_at"], reverse=True)
    return [
        Story(group[0]["owner_id"], group[0]["owner_name"], group[:MAX_CLIPS_PER_STORY])
        for group in groups
    ]


def _select_unseen_clip(clips: ClipQuerySet) -> ClipQuerySet:
    views = StoryView.objects.filter(clip_id=OuterRef("id"), viewer_id=OuterRef("viewer_id"))
    return select_shared_clip(clips.filter(~Exists(views))).order_by("shared_at", "id")
