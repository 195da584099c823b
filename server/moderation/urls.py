from django.urls import path

from moderation import views

urlpatterns = [
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:userId>", views.BlockView.as_view()),
    path("reports", views.ReportView.as_view()),
]
