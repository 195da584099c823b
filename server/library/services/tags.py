from uuid import UUID

from common.errors import ApiError
from library.models import ExerciseTag
from library.revisions import (
    allocate_revision,
    delete_with_tombstone,
    lock_library,
    save_with_revision,
)
from library.selectors import find_owned_row, get_available_tags, get_owned_tag
from library.tag_names import normalize_tag_name


def create_tag(owner_id: UUID, tag_id: UUID, *, name: str) -> bool:
    """Returns False, and changes nothing, if `tag_id` exists."""
    with lock_library(owner_id):
        if find_owned_row(ExerciseTag.objects.all(), owner_id, tag_id):
            return False
        _reject_duplicate_name(owner_id, tag_id, name)
        ExerciseTag.objects.create(
            id=tag_id,
            owner_id=owner_id,
            name=name,
            normalized_name=normalize_tag_name(name),
            revision=allocate_revision(owner_id),
        )
    return True


def rename_tag(owner_id: UUID, tag_id: UUID, *, name: str) -> None:
    with lock_library(owner_id):
        tag = get_owned_tag(owner_id, tag_id)
        _reject_duplicate_name(owner_id, tag_id, name)
        save_with_revision(tag, name=name, normalized_name=normalize_tag_name(name))


def delete_tag(owner_id: UUID, tag_id: UUID) -> None:
    """The tag's clips keep their revisions: devices remove the references on the tombstone."""
    with lock_library(owner_id):
        delete_with_tombstone(get_owned_tag(owner_id, tag_id))


def _reject_duplicate_name(owner_id: UUID, tag_id: UUID, name: str) -> None:
    other_tags = get_available_tags(owner_id).exclude(id=tag_id)
    if duplicate := other_tags.filter(normalized_name=normalize_tag_name(name)).first():
        message = "You already have a tag with this name."
        raise ApiError(409, "duplicate_tag_name", message, existing_id=duplicate.id)
