import pytest

from friendships.tests.factories import create_friend


@pytest.fixture
def friend(user):
    return create_friend(user, display_name="Maya")


@pytest.fixture
def friend_client(create_client, friend):
    return create_client(friend)
