from uuid import UUID

from friendships.selectors import get_current_friendships
from friendships.serializers import describe_friendship
from sharing.selectors.clips import select_shared_clip
from sharing.visibility import Row, get_visible_clips


def get_friendships_with_latest_clip(user_id: UUID) -> list[Row]:
    latest_clips = _get_latest_clip_by_owner(user_id)
    friendships = sorted(
        get_current_friendships(user_id),
        key=lambda friendship: friendship.get_peer(user_id).display_name.casefold(),
    )
    return [
        {
            **describe_friendship(friendship, user_id),
            "latestClip": latest_clips.get(friendship.get_peer(user_id).id),
        }
        for friendship in friendships
    ]


def _get_latest_clip_by_owner(viewer_id: UUID) -> dict[UUID, Row]:
    latest = get_visible_clips(viewer_id).order_by("owner_id", "-shared_at").distinct("owner_id")
    clip_ids = list(latest.values_list("id", flat=True))
    clips = get_visible_clips(viewer_id, select_shared_clip).filter(id__in=clip_ids)
    return {clip["owner_id"]: clip for clip in clips}
