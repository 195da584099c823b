from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from common.errors import ApiError
from common.six_digit_codes import generate_code
from friendships.locks import lock_friendships
from friendships.models import Friendship, PairingCode
from friendships.selectors import are_friends, find_pending_pairing, has_block_between
from friendships.services.friendships import start_pairing

CODE_LIFETIME = timedelta(minutes=5)


def create_pairing_code(user: User) -> PairingCode:
    """Issues a code that replaces the user's previous one."""
    with lock_friendships():
        pairing_code = PairingCode(
            user=user, code=_generate_unused_code(), expires_at=timezone.now() + CODE_LIFETIME
        )
        pairing_code.save()
        return pairing_code


def _generate_unused_code() -> str:
    while True:
        code = generate_code()
        if not PairingCode.objects.filter(code=code).exists():
            return code


def redeem_pairing_code(user: User, code: str) -> Friendship:
    with lock_friendships():
        pairing_code = PairingCode.objects.filter(code=code, expires_at__gt=timezone.now()).first()
        if pairing_code is None or has_block_between(user.id, pairing_code.user_id):
            raise ApiError(400, "invalid_code", "That code is wrong or has expired.")
        _check_can_pair(user, pairing_code.user)
        friendship = start_pairing(pairing_code.user, user)
        pairing_code.delete()
        return friendship


def _check_can_pair(user: User, peer: User) -> None:
    if peer == user:
        raise ApiError(400, "own_code", "That's your own code. Enter your friend's code.")
    if are_friends(user.id, peer.id):
        raise ApiError(409, "already_friends", f"{peer.display_name} is already in your crew.")
    if find_pending_pairing(user.id) or find_pending_pairing(peer.id):
        raise ApiError(
            409, "pairing_in_progress", "One of you has another request open. Finish it first."
        )
