from django.urls import path
from django.views.generic import RedirectView

from moderation import views

urlpatterns = [
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:userId>", views.BlockView.as_view()),
    path("reports", views.ReportView.as_view()),
    # Replaces the admin's index, which would hold only a link to the queue.
    path("admin/", RedirectView.as_view(pattern_name="admin:moderation_report_changelist")),
]
