from django.urls import path

from library import views

urlpatterns = [
    path("clips/<uuid:id>", views.ClipView.as_view()),
    path("tags/<uuid:id>", views.TagView.as_view()),
    path("collections/<uuid:id>", views.CollectionView.as_view()),
    path("sync", views.SyncView.as_view()),
]
