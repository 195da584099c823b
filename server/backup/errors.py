from common.errors import ApiError
from library.models import CloudFailureCode


class NotBackedUpError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "not_backed_up", "This clip isn't backed up yet.")


class InvalidVideoError(Exception):
    """The original can never be processed, so a retry is pointless."""

    def __init__(self, failure_code: CloudFailureCode) -> None:
        super().__init__(f"The original was rejected with failure_code={failure_code}")
        self.failure_code = failure_code


class FfmpegError(Exception):
    """ffmpeg or ffprobe failed for a possibly transient reason, such as a full disk."""
