from backup.tests.conftest import backed_up_clip, clip, run_task, video_path  # noqa: F401
from sharing.tests.conftest import friend, friend_client  # noqa: F401
