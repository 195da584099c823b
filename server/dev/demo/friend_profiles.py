from typing import NamedTuple

from accounts.models import TrainingStyle, WeightUnit


class SharedLift(NamedTuple):
    age_hours: float
    exercise: str
    weight: float | None
    reps: int
    is_pr: bool = False


class FriendProfile(NamedTuple):
    name: str
    style: TrainingStyle
    units: WeightUnit
    friendship_age_days: int
    lifts: list[SharedLift]


FRIEND_PROFILES = [
    FriendProfile(
        "Maya",
        TrainingStyle.POWERLIFTING,
        WeightUnit.KG,
        friendship_age_days=280,
        lifts=[
            SharedLift(2, "Bench press", 72.5, 3, is_pr=True),
            SharedLift(3.5, "Squat", 105, 5),
            SharedLift(8, "Row", 55, 10),
            SharedLift(75, "Squat", 117.5, 2, is_pr=True),
            SharedLift(170, "Overhead press", 40, 5),
            SharedLift(340, "Bench press", 70, 3),
            SharedLift(510, "Squat", 110, 3),
        ],
    ),
    FriendProfile(
        "Jonas",
        TrainingStyle.CROSSFIT,
        WeightUnit.KG,
        friendship_age_days=210,
        lifts=[
            SharedLift(3, "Pull-up", None, 18),
            SharedLift(6, "Clean", 105, 2),
            SharedLift(52, "Clean & jerk", 112.5, 1, is_pr=True),
            SharedLift(145, "Deadlift", 170, 5),
            SharedLift(290, "Snatch", 77.5, 2),
            SharedLift(460, "Pull-up", None, 16),
        ],
    ),
    FriendProfile(
        "Priya",
        TrainingStyle.OLYMPIC_LIFTING,
        WeightUnit.KG,
        friendship_age_days=150,
        lifts=[
            SharedLift(5, "Snatch", 61, 1),
            SharedLift(30, "Row", 60, 8),
            SharedLift(98, "Clean & jerk", 80, 1, is_pr=True),
            SharedLift(220, "Squat", 95, 3),
            SharedLift(390, "Clean", 75, 2),
        ],
    ),
    FriendProfile(
        "Theo",
        TrainingStyle.BODYBUILDING,
        WeightUnit.LB,
        friendship_age_days=85,
        lifts=[
            SharedLift(7, "Overhead press", 135, 8),
            SharedLift(120, "Deadlift", 405, 3, is_pr=True),
            SharedLift(260, "Bench press", 225, 8),
            SharedLift(430, "Row", 185, 12),
        ],
    ),
]
