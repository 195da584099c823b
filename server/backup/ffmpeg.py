"""Runs ffmpeg and ffprobe on untrusted files."""

import json
import subprocess
from dataclasses import dataclass
from pathlib import Path

from backup.errors import FfmpegError, InvalidVideoError
from library.models import CloudFailureCode

# Without these, a text playlist named .mp4 makes ffmpeg read other files and URLs.
INPUT_RESTRICTIONS = ["-format_whitelist", "mov,matroska,avi,mpegts", "-protocol_whitelist", "file"]
PROBE_TIMEOUT_SEC = 60
MISSING_INDEX_MESSAGE = "moov atom not found"


@dataclass(frozen=True)
class VideoInfo:
    # None for recordings whose container declares no duration, such as WebM from a browser.
    duration_sec: float | None
    frame_count: int
    height: int
    color_space: str | None
    color_transfer: str | None

    @property
    def frame_duration_sec(self) -> float:
        return (self.duration_sec or 0) / max(self.frame_count, 1)

    @property
    def is_hdr(self) -> bool:
        return self.color_transfer in ("arib-std-b67", "smpte2084")


def probe_video(path: Path) -> VideoInfo:
    """Describes the first video stream. "V" excludes cover art, which audio files can have."""
    options = ["-select_streams", "V:0", "-show_streams", "-show_format", "-of", "json"]
    process = _run_process(["ffprobe", *options, *_build_input_options(path)], PROBE_TIMEOUT_SEC)
    if process.returncode < 0:
        raise FfmpegError(f"ffprobe was terminated by signal {-process.returncode}")
    if MISSING_INDEX_MESSAGE in process.stderr and _has_mp4_header(path):
        raise InvalidVideoError(CloudFailureCode.VIDEO_TRUNCATED)

    report = json.loads(process.stdout) if process.returncode == 0 else {}
    stream = next(iter(report.get("streams", [])), None)
    if stream is None or not stream.get("height") or "codec_name" not in stream:
        raise InvalidVideoError(CloudFailureCode.NOT_A_VIDEO)
    duration = stream.get("duration") or report["format"].get("duration")
    return VideoInfo(
        duration_sec=float(duration) if duration else None,
        frame_count=int(stream.get("nb_frames", 0)),
        height=stream["height"],
        color_space=stream.get("color_space"),
        color_transfer=stream.get("color_transfer"),
    )


def run_ffmpeg(
    source: Path,
    destination: Path,
    output_options: list[str],
    *,
    start_sec: float = 0,
    timeout_sec: float,
) -> subprocess.CompletedProcess[str]:
    """Converts `source` from `start_sec` on. The output has no metadata, so no location."""
    seek_options = ["-ss", f"{start_sec:.3f}"] if start_sec else []
    command = [
        *["ffmpeg", "-nostdin", "-y", *seek_options, *_build_input_options(source)],
        *["-map_metadata", "-1", "-map_chapters", "-1", *output_options, str(destination)],
    ]
    return _run_process(command, timeout_sec)


def raise_for_exit_code(process: subprocess.CompletedProcess[str]) -> None:
    if process.returncode != 0:
        raise FfmpegError(f"ffmpeg exited with code {process.returncode}: {process.stderr[-1000:]}")


def _build_input_options(path: Path) -> list[str]:
    return ["-loglevel", "error", *INPUT_RESTRICTIONS, "-i", str(path)]


def _has_mp4_header(path: Path) -> bool:
    with path.open("rb") as file:
        return file.read(8)[4:] == b"ftyp"


def _run_process(command: list[str], timeout_sec: float) -> subprocess.CompletedProcess[str]:
    try:
        return subprocess.run(
            command, capture_output=True, encoding="utf-8", errors="replace", timeout=timeout_sec
        )
    except subprocess.TimeoutExpired as error:
        raise FfmpegError(f"{command[0]} exceeded timeout_sec={timeout_sec}") from error
