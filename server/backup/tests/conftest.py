import pytest

from backup.tests.uploads import upload_video
from backup.tests.videos import generate_video
from library.tests.factories import ClipFactory


@pytest.fixture(scope="session")
def video_path(tmp_path_factory):
    """Three seconds long: red for the first second, then blue."""
    source = "color=red:size=160x90:rate=10,drawbox=color=blue:t=fill:enable='gte(t,1)'"
    path = tmp_path_factory.mktemp("videos") / "video.mp4"
    return generate_video(path, duration_sec=3, source=source)


@pytest.fixture
def clip(user):
    return ClipFactory(owner=user, duration_sec=3)


@pytest.fixture
def backed_up_clip(user_client, clip, video_path):
    upload_video(user_client, clip, video_path)
    clip.refresh_from_db()
    return clip


@pytest.fixture
def drop_messages(monkeypatch):
    """Loses the messages that would wake a media worker."""
    monkeypatch.setattr("backup.services.job_queue.wake_worker", lambda **options: None)


@pytest.fixture
def run_task(django_capture_on_commit_callbacks):
    def run_with_callbacks(task):
        with django_capture_on_commit_callbacks(execute=True):
            return task()

    return run_with_callbacks
