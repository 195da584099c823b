from decimal import Decimal
from typing import Any

from rest_framework import serializers

from accounts.models import WeightUnit
from library.models import (
    MAX_COLLECTION_NAME_LENGTH,
    MAX_FINGERPRINT_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_TAG_NAME_LENGTH,
    CloudFailureCode,
    CloudState,
    CollectionKind,
    EntityType,
    ModerationState,
)

MAX_ID_COUNT = 20_000
MAX_DIMENSION = 65_535
MAX_REVISION = 2**53 - 1


def create_id_list_field(source: str) -> serializers.ListField:
    return serializers.ListField(
        child=serializers.UUIDField(), source=source, max_length=MAX_ID_COUNT, required=False
    )


class TagInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_TAG_NAME_LENGTH)


class TagSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class ClipFieldsSerializer(serializers.Serializer[Any]):
    fingerprint = serializers.CharField(
        max_length=MAX_FINGERPRINT_LENGTH, trim_whitespace=False, allow_null=True, required=False
    )
    recordedAt = serializers.DateTimeField(source="recorded_at")
    isDateEstimated = serializers.BooleanField(source="is_date_estimated", required=False)
    sessionDate = serializers.DateField(source="session_date")
    durationSec = serializers.FloatField(source="duration_sec", min_value=0)
    width = serializers.IntegerField(min_value=0, max_value=MAX_DIMENSION, required=False)
    height = serializers.IntegerField(min_value=0, max_value=MAX_DIMENSION, required=False)
    isPR = serializers.BooleanField(source="is_pr", required=False)
    isFavorite = serializers.BooleanField(source="is_favorite", required=False)
    liked = serializers.BooleanField(required=False)
    weight = serializers.DecimalField(
        max_digits=6,
        decimal_places=2,
        min_value=Decimal("0.01"),
        max_value=Decimal(2000),
        allow_null=True,
        required=False,
    )
    weightUnit = serializers.ChoiceField(
        WeightUnit.choices, source="weight_unit", allow_null=True, required=False
    )
    reps = serializers.IntegerField(min_value=1, max_value=999, allow_null=True, required=False)
    note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, trim_whitespace=False, allow_blank=True, required=False
    )
    trimStartSec = serializers.FloatField(
        source="trim_start_sec", min_value=0, allow_null=True, required=False
    )
    trimEndSec = serializers.FloatField(
        source="trim_end_sec", min_value=0, allow_null=True, required=False
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        self._validate_pair(attrs, "weight", "weightUnit")
        self._validate_pair(attrs, "trimStartSec", "trimEndSec")
        trim_end_sec = attrs.get("trim_end_sec")
        if trim_end_sec is not None and trim_end_sec <= attrs["trim_start_sec"]:
            raise serializers.ValidationError(
                {"trimEndSec": "trimEndSec must be greater than trimStartSec."}
            )
        return attrs

    def _validate_pair(self, attrs: dict[str, Any], first_name: str, second_name: str) -> None:
        """A pair is one value: merging its halves from two devices would corrupt it."""
        first, second = (str(self.fields[name].source) for name in (first_name, second_name))
        has_same_presence = (first in attrs) == (second in attrs)
        has_same_nullness = (attrs.get(first) is None) == (attrs.get(second) is None)
        if not (has_same_presence and has_same_nullness):
            message = (
                f"{first_name} and {second_name} must be sent together, both set or both null."
            )
            raise serializers.ValidationError({second_name: message})


class ClipCreateSerializer(ClipFieldsSerializer):
    tagIds = create_id_list_field("tag_ids")


class ClipUpdateSerializer(ClipFieldsSerializer):
    addTagIds = create_id_list_field("add_tag_ids")
    removeTagIds = create_id_list_field("remove_tag_ids")


class ClipSerializer(ClipCreateSerializer):
    id = serializers.UUIDField()
    cloudState = serializers.ChoiceField(CloudState.choices, source="cloud_state")
    cloudFailureCode = serializers.ChoiceField(
        CloudFailureCode.choices, source="cloud_failure_code", allow_null=True
    )
    shared = serializers.BooleanField()
    isSharedDirectly = serializers.BooleanField(source="is_shared_directly")
    sharedAt = serializers.DateTimeField(
        source="shared_at", allow_null=True, help_text="Null until friends can play the clip."
    )
    moderationState = serializers.ChoiceField(ModerationState.choices, source="moderation_state")

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        """Marks the inherited input fields as required, since a response contains them all."""
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields


class CollectionCreateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_COLLECTION_NAME_LENGTH)
    kind = serializers.ChoiceField(CollectionKind.choices)
    clipIds = create_id_list_field("clip_ids")
    updatedAt = serializers.DateTimeField(source="updated_at", required=False)


class CollectionUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_COLLECTION_NAME_LENGTH)
    addClipIds = create_id_list_field("add_clip_ids")
    removeClipIds = create_id_list_field("remove_clip_ids")
    clipOrder = create_id_list_field("clip_order")


class CollectionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(CollectionKind.choices)
    clipIds = serializers.ListField(child=serializers.UUIDField(), source="clip_ids")
    updatedAt = serializers.DateTimeField(source="updated_at")
    shared = serializers.BooleanField()


class TombstoneSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(EntityType.choices, source="entity_type")
    id = serializers.UUIDField(source="entity_id")


class SyncQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_REVISION, default=0)


class SyncPageSerializer(serializers.Serializer[Any]):
    tags = TagSerializer(many=True)
    clips = ClipSerializer(many=True)
    collections = CollectionSerializer(many=True)
    tombstones = TombstoneSerializer(many=True)
    cursor = serializers.IntegerField()
    hasMore = serializers.BooleanField(source="has_more")
    syncEpoch = serializers.IntegerField(source="sync_epoch")


class EpochQuerySerializer(serializers.Serializer[Any]):
    syncEpoch = serializers.IntegerField(
        source="sync_epoch",
        required=False,
        min_value=0,
        help_text="The epoch of the last pull. An outdated one gets 409 `sync_epoch_changed`.",
    )
