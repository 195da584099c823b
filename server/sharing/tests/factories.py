import factory
from django.utils import timezone

from backup.tests.factories import BackedUpClipFactory
from library.tests.factories import CollectionFactory


class SharedClipFactory(BackedUpClipFactory):
    shared = True
    is_shared_directly = True
    shared_at = factory.LazyFunction(timezone.now)


class SharedCollectionFactory(CollectionFactory):
    shared = True
    shared_at = factory.LazyFunction(timezone.now)
