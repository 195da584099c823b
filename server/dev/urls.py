from django.urls import path

from config import urls as production
from config.urls import handler400, handler404, handler500
from dev.storage_views import handle_object_request

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [*production.urlpatterns, path("dev/objects/<path:key>", handle_object_request)]
