import factory
from factory.django import DjangoModelFactory, Password

from accounts.models import DeviceSession, User
from accounts.tokens import create_refresh_token

PASSWORD = "chalk-and-iron"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"lifter{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Lifter {index}")
    password = Password(PASSWORD)


def create_access_token(user):
    """Signs `user` in on a new device."""
    return str(create_refresh_token(DeviceSession.objects.create(user=user)).access_token)
