from django.urls import path

from friendships import views

# GET /friendships includes each friend's latest shared clip, so `sharing` serves it.
urlpatterns = [
    path("pairing-codes", views.PairingCodeView.as_view()),
    path("pairing-codes/redeem", views.RedeemPairingCodeView.as_view()),
    path("friendships/<uuid:id>", views.FriendshipView.as_view()),
    path("friendships/<uuid:id>/confirm", views.ConfirmFriendshipView.as_view()),
]
