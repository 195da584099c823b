from uuid import UUID

from django.db.models import OuterRef, Subquery

from friendships.models import FriendEdge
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
    friend_clips = get_visible_clips(viewer_id).filter(owner_id=OuterRef("friend_id"))
    latest_clip_id = Subquery(friend_clips.order_by("-shared_at").values("id")[:1])
    edges = FriendEdge.objects.filter(user_id=viewer_id)
    clip_ids = list(edges.values_list(latest_clip_id, flat=True))
    clips = get_visible_clips(viewer_id, select_shared_clip).filter(id__in=clip_ids)
    return {clip["owner_id"]: clip for clip in clips}
