from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

SESSION_START_HOUR = 4


@dataclass
class DemoLift:
    """The description of one demo clip."""

    exercise: str
    # In the demo's time zone.
    recorded_at: datetime
    weight: float | None = None
    reps: int | None = None
    is_tagged: bool = True
    is_pr: bool = False
    is_favorite: bool = False
    note: str = ""
    shared_at: datetime | None = None
    id: UUID = field(default_factory=uuid4)


def compute_session_date(recorded_at: datetime) -> date:
    is_previous_day = recorded_at.hour < SESSION_START_HOUR
    return recorded_at.date() - timedelta(days=1 if is_previous_day else 0)
