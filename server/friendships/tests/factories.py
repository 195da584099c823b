from datetime import timedelta

from django.utils import timezone

from accounts.tests.factories import UserFactory
from friendships.models import Friendship
from friendships.services.friendships import activate_friendship


def create_pairing(user, peer):
    expires_at = timezone.now() + timedelta(seconds=60)
    return Friendship.objects.create(user_a=user, user_b=peer, expires_at=expires_at)


def create_friendship(user, peer):
    friendship = create_pairing(user, peer)
    friendship.is_confirmed_by_a = friendship.is_confirmed_by_b = True
    friendship.save()
    activate_friendship(friendship)
    return friendship


def create_friend(user, **user_fields):
    friend = UserFactory(**user_fields)
    create_friendship(user, friend)
    return friend
