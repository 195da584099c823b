"""Sends the messages that `sharing.websocket` declares."""

from collections.abc import Iterable
from uuid import UUID

from friendships.selectors import get_friend_ids
from library.models import Clip
from notifications.events import send_event
from sharing.visibility import get_viewer_ids


def send_feed_changed(
    owner_id: UUID,
    *,
    recipient_ids: Iterable[UUID] | None = None,
    removed_clip_ids: Iterable[UUID] = (),
    removed_collection_ids: Iterable[UUID] = (),
) -> None:
    """`recipient_ids` defaults to the owner's friends. Pass only ids that they could see."""
    send_event(
        get_friend_ids(owner_id) if recipient_ids is None else recipient_ids,
        {
            "type": "feedChanged",
            "ownerId": owner_id,
            "removedClipIds": list(removed_clip_ids),
            "removedCollectionIds": list(removed_collection_ids),
        },
    )


def send_clip_changed(clip: Clip) -> None:
    if clip.shared_at:
        send_feed_changed(clip.owner_id, recipient_ids=get_viewer_ids(clip.id))


def send_clip_removed(clip: Clip) -> None:
    if clip.shared_at:
        send_feed_changed(clip.owner_id, removed_clip_ids=[clip.id])


def send_reactions_changed(owner_id: UUID, clip_id: UUID) -> None:
    send_event([owner_id], {"type": "reactionsChanged", "clipId": clip_id})
