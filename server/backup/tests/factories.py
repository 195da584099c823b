import uuid

import factory
from factory.django import DjangoModelFactory

from backup.models import CloudCopy
from library.models import CloudState
from library.tests.factories import ClipFactory


class CloudCopyFactory(DjangoModelFactory):
    """A processed copy. Its keys name no stored objects."""

    class Meta:
        model = CloudCopy

    clip = factory.SubFactory(ClipFactory, cloud_state=CloudState.BACKED_UP)
    upload_id = factory.LazyFunction(uuid.uuid4)
    size_bytes = 1_000_000
    content_type = "video/mp4"
    rendition_key = factory.LazyAttribute(lambda copy: f"{copy.upload_id}/rendition.mp4")
    shared_rendition_key = factory.SelfAttribute("rendition_key")
    poster_key = factory.LazyAttribute(lambda copy: f"{copy.upload_id}/trim/poster.jpg")
    matches_trim = True


class BackedUpClipFactory(ClipFactory):
    """Override the copy's fields with a prefix, such as `cloud_copy__matches_trim=False`."""

    cloud_state = CloudState.BACKED_UP
    cloud_copy = factory.RelatedFactory(CloudCopyFactory, factory_related_name="clip")
