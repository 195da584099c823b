from uuid import UUID

from friendships.locks import lock_friendships
from friendships.selectors import get_friendships_between
from friendships.services.friendships import end_friendships
from moderation.models import Block
from moderation.selectors import check_were_paired
from sharing.services.reactions import delete_reactions_between


def block_user(blocker_id: UUID, blocked_id: UUID) -> None:
    with lock_friendships():
        check_were_paired(blocker_id, blocked_id)
        Block.objects.get_or_create(blocker_id=blocker_id, blocked_id=blocked_id)
        end_friendships(get_friendships_between(blocker_id, blocked_id))
        delete_reactions_between(blocker_id, blocked_id)


def unblock_user(blocker_id: UUID, blocked_id: UUID) -> None:
    """Allows the users to pair again. It does not restore their friendship."""
    Block.objects.filter(blocker_id=blocker_id, blocked_id=blocked_id).delete()
