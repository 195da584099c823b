from django.contrib import admin
from django.urls import URLPattern, URLResolver, include, path

urlpatterns: list[URLPattern | URLResolver] = [
    path("", include("sharing.urls")),
    path("", include("library.urls")),
    path("", include("backup.urls")),
    path("", include("accounts.urls")),
    path("", include("notifications.urls")),
    path("", include("friendships.urls")),
    path("", include("moderation.urls")),
    path("", include("common.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
