from uuid import UUID

from django.db import transaction
from django.db.models import Q

from accounts.models import User
from library.models import ClipTag
from notifications.models import Notification, ReactionKind
from notifications.push import get_push_sender
from notifications.services import delete_notifications, send_notifications_changed
from sharing.events import send_reactions_changed
from sharing.models import Reaction
from sharing.visibility import Row, lock_visible_clip

REACTION_EMOJI: dict[str, str] = {
    ReactionKind.LIKE: "❤️",
    ReactionKind.FIRE: "🔥",
    ReactionKind.STRONG: "💪",
    ReactionKind.CLAP: "👏",
}


def set_reaction(user: User, clip_id: UUID, *, kind: str) -> None:
    with lock_visible_clip(user.id, clip_id) as clip:
        Reaction.objects.bulk_create(
            [Reaction(clip_id=clip_id, user_id=user.id, kind=kind)],
            update_conflicts=True,
            unique_fields=["clip", "user"],
            update_fields=["kind"],
        )
        send_reactions_changed(clip["owner_id"], clip_id)
        if clip["is_pr"]:
            _notify_owner(user, clip, kind)


def remove_reaction(user: User, clip_id: UUID) -> None:
    with lock_visible_clip(user.id, clip_id) as clip:
        deleted_count, _ = Reaction.objects.filter(clip_id=clip_id, user=user).delete()
        if deleted_count:
            delete_notifications(Notification.objects.filter(clip_id=clip_id, actor=user))
            send_reactions_changed(clip["owner_id"], clip_id)


def delete_reactions_between(user_id: UUID, peer_id: UUID) -> None:
    """Deletes the two users' reactions to each other's clips, and the notifications of them."""
    Reaction.objects.filter(
        Q(user_id=user_id, clip__owner_id=peer_id) | Q(user_id=peer_id, clip__owner_id=user_id)
    ).delete()
    delete_notifications(
        Notification.objects.filter(
            Q(actor_id=user_id, recipient_id=peer_id) | Q(actor_id=peer_id, recipient_id=user_id)
        )
    )


def _notify_owner(actor: User, clip: Row, kind: str) -> None:
    notification, is_created = Notification.objects.get_or_create(
        recipient_id=clip["owner_id"],
        actor=actor,
        clip_id=clip["id"],
        defaults={"reaction_kind": kind},
    )
    if is_created:
        _send_push(notification)
    elif notification.reaction_kind != kind:
        notification.reaction_kind = kind
        notification.save(update_fields=["reaction_kind"])
        send_notifications_changed([notification.recipient_id])


def _send_push(notification: Notification) -> None:
    tags = ClipTag.objects.filter(clip_id=notification.clip_id).order_by("id")
    tag_name = tags.values_list("tag__name", flat=True).first()
    emoji = REACTION_EMOJI[notification.reaction_kind]
    title = f"{notification.actor.display_name} reacted to your PR"
    body = f"{emoji} on your {tag_name or 'lift'}"
    transaction.on_commit(
        lambda: get_push_sender().send(notification.recipient_id, title, body), robust=True
    )
