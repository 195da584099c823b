from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.validation import validate_input
from notifications.selectors import list_notifications
from notifications.serializers import NotificationListSerializer, ReadNotificationsSerializer
from notifications.services import mark_notifications_read


class NotificationListView(APIView):
    @extend_schema("listNotifications", responses=NotificationListSerializer)
    def get(self, request: Request) -> Response:
        """The latest 100 notifications, newest first."""
        notifications = list_notifications(get_request_user(request))
        unread_count = sum(notification.read_at is None for notification in notifications)
        page = {"results": notifications, "unread_count": unread_count}
        return Response(NotificationListSerializer(page).data)


class ReadNotificationsView(APIView):
    @extend_schema(
        "markNotificationsRead", request=ReadNotificationsSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(ReadNotificationsSerializer, request.data)
        mark_notifications_read(get_request_user(request), **data)
        return Response(status=204)
