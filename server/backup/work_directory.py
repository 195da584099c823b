import shutil
import time
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory, gettempdir

NAME_PREFIX = "liftreel-job-"
# Exceeds the sum of the ffmpeg timeouts for a clip of 60 minutes.
MAX_JOB_DURATION = timedelta(hours=48)


def create_work_directory() -> TemporaryDirectory[str]:
    """Also deletes the directories of killed jobs, which hold users' videos."""
    for path in Path(gettempdir()).glob(f"{NAME_PREFIX}*"):
        created_at = int(path.name.removeprefix(NAME_PREFIX).partition("-")[0])
        if time.time() - created_at > MAX_JOB_DURATION.total_seconds():
            # Another worker may be deleting the same directory.
            shutil.rmtree(path, ignore_errors=True)
    return TemporaryDirectory(prefix=f"{NAME_PREFIX}{int(time.time())}-")
