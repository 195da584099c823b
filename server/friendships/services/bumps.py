from datetime import datetime, timedelta

from django.utils import timezone

from accounts.models import User
from friendships import events
from friendships.distance import compute_distance_m
from friendships.locks import lock_friendships
from friendships.models import BumpAttempt
from friendships.rate_limits import BUMP_LIMIT
from friendships.selectors import are_friends, find_pending_pairing, has_block_between
from friendships.services.friendships import start_pairing
from friendships.tasks import schedule_expiry

MAX_TAP_INTERVAL = timedelta(seconds=2)
MAX_DISTANCE_M = 100
# MAX_TAP_INTERVAL plus an allowance for the other phone's network latency.
ATTEMPT_LIFETIME = timedelta(seconds=5)


def submit_bump(
    user: User, *, tapped_at: datetime, lat: float, lng: float, accuracy_m: float | None
) -> None:
    """Pairs the tap with a waiting attempt, or stores it in place of the user's previous one."""
    BUMP_LIMIT.record_attempt(str(user.id))
    with lock_friendships():
        if pairing := find_pending_pairing(user.id):
            events.send_match(pairing, user.id)
            return
        attempt = BumpAttempt(
            user=user,
            tapped_at=tapped_at,
            lat=lat,
            lng=lng,
            accuracy_m=accuracy_m,
            expires_at=timezone.now() + ATTEMPT_LIFETIME,
        )
        peer = _find_peer(attempt)
        if peer is None:
            attempt.save()
            schedule_expiry(ATTEMPT_LIFETIME)
        elif are_friends(user.id, peer.id):
            BumpAttempt.objects.filter(user__in=[user, peer]).delete()
            events.send_already_friends(user, peer)
        else:
            start_pairing(peer, user)


def _find_peer(attempt: BumpAttempt) -> User | None:
    """Returns the user of the matching attempt that is closest in time."""
    waiting_attempts = (
        BumpAttempt.objects.filter(expires_at__gt=timezone.now())
        .exclude(user_id=attempt.user_id)
        .select_related("user")
    )
    candidates = [other for other in waiting_attempts if _is_match(attempt, other)]
    if not candidates:
        return None
    return min(candidates, key=lambda other: abs(other.tapped_at - attempt.tapped_at)).user


def _is_match(attempt: BumpAttempt, other: BumpAttempt) -> bool:
    return (
        abs(other.tapped_at - attempt.tapped_at) <= MAX_TAP_INTERVAL
        and compute_distance_m(attempt.lat, attempt.lng, other.lat, other.lng) <= MAX_DISTANCE_M
        and not has_block_between(attempt.user_id, other.user_id)
    )
