from datetime import timedelta
from pathlib import Path

import pytest
from django.utils import timezone

from backup.work_directory import create_work_directory


@pytest.mark.parametrize(("age_hours", "is_kept"), [(47, True), (49, False)])
def test_a_job_deletes_directories_older_than_48_hours(time_machine, age_hours, is_kept):
    with create_work_directory() as earlier_directory:
        time_machine.move_to(timezone.now() + timedelta(hours=age_hours))
        with create_work_directory():
            assert Path(earlier_directory).exists() is is_kept
