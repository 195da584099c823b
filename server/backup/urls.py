from django.urls import path

from backup import views

urlpatterns = [
    path("clips/<uuid:id>/upload-url", views.UploadUrlView.as_view()),
    path("clips/<uuid:id>/uploaded", views.UploadedView.as_view()),
    path("clips/<uuid:id>/download-url", views.DownloadUrlView.as_view()),
    path("poster-urls", views.PosterUrlsView.as_view()),
    path("account/storage", views.StorageUsageView.as_view()),
    path("account/cloud-copies", views.CloudCopiesView.as_view()),
]
