from datetime import UTC, date, datetime
from uuid import UUID

import factory
from factory.django import DjangoModelFactory

from accounts.tests.factories import UserFactory
from library.models import Clip, ClipTag, Collection, CollectionItem, CollectionKind, ExerciseTag
from library.revisions import allocate_revision
from library.tag_names import normalize_tag_name

SQUAT_TAG_ID = UUID("00000000-0000-4000-8000-000000000001")
DEADLIFT_TAG_ID = UUID("00000000-0000-4000-8000-000000000002")


class SyncedRowFactory(DjangoModelFactory):
    class Meta:
        abstract = True
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    revision = factory.LazyAttribute(lambda row: allocate_revision(row.owner.id))


class ExerciseTagFactory(SyncedRowFactory):
    class Meta:
        model = ExerciseTag

    name = factory.Sequence(lambda index: f"Exercise {index}")
    normalized_name = factory.LazyAttribute(lambda tag: normalize_tag_name(tag.name))


class ClipFactory(SyncedRowFactory):
    class Meta:
        model = Clip

    recorded_at = datetime(2026, 3, 14, 18, 30, tzinfo=UTC)
    session_date = date(2026, 3, 14)
    duration_sec = 12.0
    width = 1080
    height = 1920

    @factory.post_generation
    def tags(self, create, extracted):
        for tag in extracted or []:
            ClipTag.objects.create(clip=self, tag=tag)


class CollectionFactory(SyncedRowFactory):
    class Meta:
        model = Collection

    name = factory.Sequence(lambda index: f"Collection {index}")
    kind = CollectionKind.HIGHLIGHT

    @factory.post_generation
    def clips(self, create, extracted):
        for position, clip in enumerate(extracted or []):
            CollectionItem.objects.create(collection=self, clip=clip, position=position)
