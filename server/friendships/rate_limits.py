from datetime import timedelta

from common.rate_limit import RateLimit

# Each bump takes the lock that all pairing shares, and probes one location for other users.
BUMP_LIMIT = RateLimit("bump", max_count=60, window=timedelta(minutes=1))
REDEEM_LIMIT_PER_USER = RateLimit("redeem-code-user", max_count=10, window=timedelta(minutes=15))
# Accounts are free, so guesses are also limited by address. Everyone in a gym can share one.
REDEEM_LIMIT_PER_ADDRESS = RateLimit(
    "redeem-code-address", max_count=100, window=timedelta(minutes=15)
)
