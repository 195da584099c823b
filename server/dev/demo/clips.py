from accounts.models import User
from backup.models import CloudCopy
from dev.demo.lifts import DemoLift, compute_session_date
from dev.demo.videos import SampleVideo, link_cloud_copy
from library.models import Clip, ClipTag, CloudState
from library.selectors import get_available_tags

HEAVY_WEIGHT = 150


def create_backed_up_clips(owner: User, lifts: list[DemoLift], samples: list[SampleVideo]) -> None:
    """Inserts in bulk, bypassing the services. `owner` must be new in this transaction."""
    owner.refresh_from_db()
    tags = {tag.name: tag for tag in get_available_tags(owner.id)}
    clips, copies = [], []
    for lift in lifts:
        sample = _choose_sample(lift, samples)
        owner.sync_revision += 1
        clips.append(_build_clip(owner, lift, sample))
        copies.append(link_cloud_copy(sample, lift.id))
    owner.save(update_fields=["sync_revision"])
    Clip.objects.bulk_create(clips)
    CloudCopy.objects.bulk_create(copies)
    ClipTag.objects.bulk_create(
        ClipTag(clip_id=lift.id, tag=tags[lift.exercise]) for lift in lifts if lift.is_tagged
    )


def _choose_sample(lift: DemoLift, samples: list[SampleVideo]) -> SampleVideo:
    # A variation such as "Pause Squat" uses the videos of its base exercise.
    candidates = [sample for sample in samples if lift.exercise.endswith(sample.exercise)]
    # The manifest lists an exercise's video with the heaviest bar first.
    return candidates[0 if (lift.weight or 0) >= HEAVY_WEIGHT else -1]


def _build_clip(owner: User, lift: DemoLift, sample: SampleVideo) -> Clip:
    return Clip(
        id=lift.id,
        owner=owner,
        revision=owner.sync_revision,
        recorded_at=lift.recorded_at,
        session_date=compute_session_date(lift.recorded_at),
        duration_sec=sample.duration_sec,
        width=sample.width,
        height=sample.height,
        is_pr=lift.is_pr,
        is_favorite=lift.is_favorite,
        weight=lift.weight,
        weight_unit=owner.units if lift.weight else None,
        reps=lift.reps,
        note=lift.note,
        cloud_state=CloudState.BACKED_UP,
        shared=lift.shared_at is not None,
        is_shared_directly=lift.shared_at is not None,
        shared_at=lift.shared_at,
    )
