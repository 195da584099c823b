"""Sam, the main test login."""

from datetime import datetime, timedelta
from uuid import uuid4

from accounts.models import TrainingStyle, User
from dev.demo.clips import create_backed_up_clips
from dev.demo.lifts import DemoLift
from dev.demo.training_log import generate_training_log
from dev.demo.users import create_demo_user
from dev.demo.videos import SampleVideo
from library.models import CollectionKind
from library.services.collections import create_collection
from library.services.tags import create_tag

MAIN_USER_NAME = "Sam"
SHARED_PR_COUNT = 3


def create_main_user(now: datetime, samples: list[SampleVideo]) -> User:
    lifts = generate_training_log(now)
    user = create_demo_user(
        MAIN_USER_NAME,
        styles=[TrainingStyle.POWERLIFTING, TrainingStyle.OLYMPIC_LIFTING],
        goals="Squat 180 kg at the October meet.",
        backup_enabled=True,
        created_at=lifts[0].recorded_at,
    )
    records = [lift for lift in lifts if lift.is_pr]
    for lift in records[-SHARED_PR_COUNT:]:
        lift.shared_at = lift.recorded_at + timedelta(minutes=5)
    create_tag(user.id, uuid4(), name="Pause Squat")
    create_backed_up_clips(user, lifts, samples)

    squats = [lift for lift in _filter_lifts(lifts, "Squat") if lift.reps == 3]
    powerlifts = _filter_lifts(records, "Deadlift", "Bench press")
    olympic_lifts = _filter_lifts(records, "Snatch", "Clean & jerk")
    _create_collection(user, "Road to 180", CollectionKind.TRANSFORMATION, squats)
    _create_collection(user, "Meet prep", CollectionKind.HIGHLIGHT, powerlifts[-6:])
    _create_collection(user, "Best Olympic lifts", CollectionKind.HIGHLIGHT, olympic_lifts[-5:])
    return user


def _filter_lifts(lifts: list[DemoLift], *exercises: str) -> list[DemoLift]:
    return [lift for lift in lifts if lift.exercise in exercises]


def _create_collection(owner: User, name: str, kind: str, lifts: list[DemoLift]) -> None:
    create_collection(
        owner.id,
        uuid4(),
        name=name,
        kind=kind,
        clip_ids=[lift.id for lift in lifts],
        updated_at=lifts[-1].recorded_at,
    )
