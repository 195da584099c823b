from django.urls import path

from sharing.views import clips, collections, feed

urlpatterns = [
    path("feed", feed.FeedView.as_view()),
    path("stories", feed.StoryListView.as_view()),
    path("friendships", feed.FriendshipListView.as_view()),
    path("clips/<uuid:id>/play-url", clips.PlayUrlView.as_view()),
    path("clips/<uuid:id>/reaction", clips.ReactionView.as_view()),
    path("clips/<uuid:id>/reactions", clips.ReactionListView.as_view()),
    path("clips/<uuid:id>/view", clips.MarkClipViewedView.as_view()),
    path("clips/<uuid:id>/share", clips.ClipShareView.as_view()),
    path("collections/<uuid:id>/share", collections.CollectionShareView.as_view()),
    path("shared-collections/<uuid:id>", collections.SharedCollectionView.as_view()),
]
