"""Generates ten months of training for the main test login."""

from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple

from dev.demo.lifts import DemoLift, compute_session_date

DAY_COUNT = 305
WEIGHT_INCREMENT_KG = 2.5
SET_INTERVAL = timedelta(minutes=14)


class Progression(NamedTuple):
    initial_max_kg: float
    final_max_kg: float
    # For each week of the four-week cycle.
    reps: tuple[int, int, int, int]


PROGRESSIONS = {
    "Squat": Progression(150, 175, (5, 3, 1, 8)),
    "Pause Squat": Progression(125, 147, (3, 3, 2, 5)),
    "Bench press": Progression(97, 118, (8, 5, 3, 1)),
    "Deadlift": Progression(178, 212, (3, 1, 5, 2)),
    "Overhead press": Progression(58, 70, (5, 8, 3, 5)),
    "Row": Progression(90, 108, (8, 10, 6, 8)),
    "Snatch": Progression(66, 83, (3, 2, 1, 2)),
    "Clean": Progression(92, 110, (2, 3, 2, 1)),
    "Clean & jerk": Progression(86, 105, (1, 2, 1, 2)),
}
# Monday, Wednesday and Friday, for even and odd weeks.
EXERCISES_BY_WEEKDAY = {
    0: (["Squat", "Bench press", "Row"], ["Squat", "Bench press", "Pull-up"]),
    2: (["Snatch", "Clean & jerk", "Pause Squat", "Pull-up"], ["Clean", "Snatch", "Row"]),
    4: (["Deadlift", "Overhead press"], ["Deadlift", "Clean & jerk", "Overhead press"]),
}
NOTES = {
    "Squat": ["Depth is there. Brace earlier.", "Knees caved on the last rep.", "New shoes."],
    "Pause Squat": ["Full two count in the hole.", "Lost tightness at the bottom."],
    "Bench press": ["Competition pause on every rep.", "Left elbow flares.", "More leg drive."],
    "Deadlift": ["Hook grip held.", "Hips shot up first.", "Bar drifted away from the shins."],
    "Overhead press": ["Less layback than last week.", "No belt."],
    "Row": ["Strict, no hip drive.", "Straps on the last set."],
    "Snatch": ["Caught it a little forward.", "Best turnover so far.", "Early arm bend."],
    "Clean": ["Faster elbows.", "Bar crashed on me."],
    "Clean & jerk": ["Split was too short.", "Dip stayed vertical."],
    "Pull-up": ["Dead hang between reps.", "Chest to bar on the first five."],
}


def generate_training_log(now: datetime) -> list[DemoLift]:
    """Returns the lifts in chronological order, ending with a session shortly before `now`."""
    random = Random(1)
    first_date = compute_session_date(now) - timedelta(days=DAY_COUNT)
    lifts: list[DemoLift] = []
    for day_index in range(DAY_COUNT):
        session_date = first_date + timedelta(days=day_index)
        start_time = datetime.combine(session_date, time(17, random.randrange(60)), now.tzinfo)
        for set_index, exercise in enumerate(_get_exercises(session_date, day_index // 7)):
            lift = DemoLift(exercise, start_time + set_index * SET_INTERVAL)
            _assign_load(lift, day_index, random)
            # The first cycle only establishes a baseline for each rep count.
            lift.is_pr = day_index >= 28 and _is_record(lift, lifts) and random.random() < 0.45
            lift.is_favorite = random.random() < (0.4 if lift.is_pr else 0.04)
            lift.note = random.choice(NOTES[exercise]) if random.random() < 0.18 else ""
            lifts.append(lift)
    return [*lifts, *_generate_latest_session(now)]


def _get_exercises(session_date: date, week_index: int) -> list[str]:
    return EXERCISES_BY_WEEKDAY.get(session_date.weekday(), ([], []))[week_index % 2]


def _assign_load(lift: DemoLift, day_index: int, random: Random) -> None:
    progress = day_index / DAY_COUNT
    if lift.exercise == "Pull-up":
        lift.reps = round(7 + 7 * progress - random.random() * 1.5)
        return
    initial_max_kg, final_max_kg, reps = PROGRESSIONS[lift.exercise]
    lift.reps = reps[day_index // 7 % len(reps)]
    max_kg = (initial_max_kg + (final_max_kg - initial_max_kg) * progress) * random.uniform(0.98, 1)
    weight = max_kg if lift.reps == 1 else max_kg / (1 + lift.reps / 30)
    lift.weight = round(weight / WEIGHT_INCREMENT_KG) * WEIGHT_INCREMENT_KG


def _is_record(lift: DemoLift, earlier_lifts: list[DemoLift]) -> bool:
    return not any(
        earlier.exercise == lift.exercise
        and (earlier.reps or 0) >= (lift.reps or 0)
        and (earlier.weight or 0) >= (lift.weight or 0)
        for earlier in earlier_lifts
    )


def _generate_latest_session(now: datetime) -> list[DemoLift]:
    minute = timedelta(minutes=1)
    return [
        DemoLift(
            "Squat",
            now - 50 * minute,
            weight=162.5,
            reps=3,
            is_pr=True,
            is_favorite=True,
            note="Belt, sleeves. Third rep drifted forward.",
        ),
        DemoLift("Bench press", now - 38 * minute, weight=100, reps=5),
        DemoLift("Deadlift", now - 26 * minute, is_tagged=False),
        DemoLift("Row", now - 15 * minute, is_tagged=False),
        DemoLift("Pull-up", now - 8 * minute, is_tagged=False),
    ]
