from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce, JSONObject, Least

from backup.errors import NotBackedUpError
from backup.signing import SignedUrl, sign_download_url
from library.models import Clip, ClipTag
from library.selectors import get_owned_clip
from sharing.models import Reaction
from sharing.visibility import ClipQuerySet, get_visible_clip

# PostgreSQL's LEAST ignores a null `trim_end_sec`.
TRIMMED_DURATION_SEC = Least("trim_end_sec", "duration_sec") - Coalesce("trim_start_sec", 0.0)


def select_shared_clip(clips: ClipQuerySet) -> ClipQuerySet:
    """The projection for SharedClipSerializer: everything that a friend learns about a clip."""
    tags = ClipTag.objects.filter(clip_id=OuterRef("id")).order_by("id")
    reactions = Reaction.objects.filter(clip_id=OuterRef("id")).values("kind")
    return clips.values(
        "id",
        "owner_id",
        "shared_at",
        "session_date",
        "width",
        "height",
        "is_pr",
        "weight",
        "weight_unit",
        "reps",
        owner_name=F("owner__display_name"),
        trimmed_duration_sec=TRIMMED_DURATION_SEC,
        poster_key=F("cloud_copy__poster_key"),
        tag_list=ArraySubquery(tags.values(json=JSONObject(id="tag_id", name="tag__name"))),
        reaction_kinds=ArraySubquery(reactions),
        viewer_reaction=Subquery(reactions.filter(user_id=OuterRef("viewer_id"))),
    )


def get_play_url(user_id: UUID, clip_id: UUID) -> SignedUrl:
    """Signs the whole rendition for the owner, and the one cut to the current trim for a friend."""
    own_clips = Clip.objects.filter(id=clip_id, owner_id=user_id)
    own_keys = list(own_clips.values_list("cloud_copy__rendition_key", flat=True))
    if not own_keys:
        return sign_download_url(get_visible_clip(user_id, clip_id)["rendition_key"])
    if not own_keys[0]:
        raise NotBackedUpError
    return sign_download_url(own_keys[0])


def get_reactions(owner_id: UUID, clip_id: UUID) -> QuerySet[Reaction]:
    reactions = get_owned_clip(owner_id, clip_id).reactions
    return reactions.select_related("user").order_by("-created_at")
