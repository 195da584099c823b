from accounts.models import User
from notifications.models import Notification

MAX_LISTED_NOTIFICATIONS = 100


def list_notifications(user: User) -> list[Notification]:
    notifications = user.notifications.select_related("actor").order_by("-created_at")
    return list(notifications[:MAX_LISTED_NOTIFICATIONS])
