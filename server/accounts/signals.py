"""Account events for the apps that `accounts` must not import."""

from django.dispatch import Signal

# Argument: user. Sent after a field of GET /account has changed.
profile_updated = Signal()

# Argument: session_ids. Sent after these DeviceSession rows were deleted.
sessions_revoked = Signal()

# Argument: user. Sent inside the deletion transaction, for effects that others must see at once.
account_deleted = Signal()

# Argument: user. Sent by the purge job before it deletes the row and its cascade. Receivers delete
# what no foreign key reaches, such as stored objects. They must be idempotent: an exception makes
# the job retry.
account_purging = Signal()
