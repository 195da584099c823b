from django.utils import timezone

from friendships import events
from friendships.locks import lock_friendships
from friendships.models import BumpAttempt, Friendship, FriendshipStatus, PairingCode


def expire_overdue_pairings() -> None:
    """Ends every bump attempt, pending friendship and pairing code that is past `expires_at`."""
    with lock_friendships():
        now = timezone.now()

        attempts = BumpAttempt.objects.filter(expires_at__lte=now)
        events.send_no_match(attempts.values_list("user_id", flat=True))
        attempts.delete()

        pairings = Friendship.objects.filter(status=FriendshipStatus.PENDING, expires_at__lte=now)
        for friendship in pairings:
            events.send_pairing_expired(friendship)
        pairings.update(status=FriendshipStatus.REMOVED)

        PairingCode.objects.filter(expires_at__lte=now).delete()
