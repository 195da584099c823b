"""Makes the streaming files of a clip."""

from pathlib import Path

from django.conf import settings

from backup.errors import InvalidVideoError
from backup.ffmpeg import VideoInfo, probe_video, raise_for_exit_code, run_ffmpeg
from library.models import CloudFailureCode, Trim

MAX_LONG_SIDE = 1280
MAX_STANDARD_DEFINITION_HEIGHT = 576
DURATION_TOLERANCE_SEC = 0.5
PREMATURE_END_MESSAGES = ("partial file", "File ended prematurely")

ENCODER_OPTIONS = [
    *["-map", "0:V:0", "-map", "0:a:0?"],
    *["-c:v", "libx264", "-preset", "veryfast", "-crf", "23", "-pix_fmt", "yuv420p"],
    *["-maxrate", "2M", "-bufsize", "2M", "-g", "60", "-fpsmax", "60"],
    # Playback waits for the first frames, so the first ten get a third of the bitrate.
    *["-x264-params", "zones=0,9,b=0.33"],
    *["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"],
    *["-c:a", "aac", "-b:a", "96k", "-ac", "2", "-movflags", "+faststart"],
]
TONE_MAPPING_FILTER = (
    "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,"
    "tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv"
)
# JPEG decoders assume full-range BT.601.
POSTER_FILTER = "scale=in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc,format=yuvj420p"


def create_rendition(original: Path, destination: Path) -> None:
    """Verifies `original` and converts it to upright H.264 in BT.709."""
    info = probe_video(original)
    _reject_excessive_duration(info)
    # The output limit bounds the work for a file whose declared duration is absent or false.
    output_limit_sec = settings.BACKUP_MAX_CLIP_SECONDS + 1
    process = run_ffmpeg(
        original,
        destination,
        ["-t", str(output_limit_sec), "-vf", _build_video_filter(info), *ENCODER_OPTIONS],
        timeout_sec=_compute_timeout_sec(info.duration_sec or output_limit_sec),
    )
    # A recording without a declared duration has no defined end, so it cannot end too early.
    if info.duration_sec and any(message in process.stderr for message in PREMATURE_END_MESSAGES):
        raise InvalidVideoError(CloudFailureCode.VIDEO_TRUNCATED)
    raise_for_exit_code(process)
    _reject_excessive_duration(probe_video(destination))


def cut_rendition(rendition: Path, destination: Path, trim: Trim) -> None:
    """Re-encodes the range, because a stream copy would keep frames from before its start."""
    info = probe_video(rendition)
    duration_sec = min(trim.end_sec - trim.start_sec, settings.BACKUP_MAX_CLIP_SECONDS)
    process = run_ffmpeg(
        rendition,
        destination,
        ["-t", f"{max(duration_sec, 2 * info.frame_duration_sec):.3f}", *ENCODER_OPTIONS],
        # Phones measure duration differently from ffmpeg, so `trim` can lie beyond the last frame.
        start_sec=min(trim.start_sec, _compute_last_seekable_sec(info)),
        timeout_sec=_compute_timeout_sec(duration_sec),
    )
    raise_for_exit_code(process)


def create_poster(rendition: Path, destination: Path) -> None:
    """Uses the middle frame, as the app's thumbnails do: the first shows the walk to the bar."""
    info = probe_video(rendition)
    process = run_ffmpeg(
        rendition,
        destination,
        ["-vf", POSTER_FILTER, "-frames:v", "1", "-q:v", "5", "-update", "1"],
        start_sec=_compute_last_seekable_sec(info) / 2,
        timeout_sec=_compute_timeout_sec(0),
    )
    raise_for_exit_code(process)


def _build_video_filter(info: VideoInfo) -> str:
    # ffmpeg applies the rotation before this filter. H.264 requires even dimensions.
    factor = f"min(1,{MAX_LONG_SIDE}/max(iw*sar,ih))"
    width, height = (f"'max(2,trunc(round({side}*{factor})/2)*2)'" for side in ("iw*sar", "ih"))
    resize = f"yadif=deint=interlaced,scale={width}:{height}"
    if info.is_hdr:
        return f"{resize},setsar=1,{TONE_MAPPING_FILTER}"
    # Players read untagged HD video as BT.709, whereas ffmpeg would assume BT.601.
    is_untagged_hd = info.color_space is None and info.height > MAX_STANDARD_DEFINITION_HEIGHT
    input_matrix = "bt709" if is_untagged_hd else "auto"
    return f"{resize}:in_color_matrix={input_matrix}:out_color_matrix=bt709:out_range=tv,setsar=1"


def _reject_excessive_duration(info: VideoInfo) -> None:
    if (info.duration_sec or 0) > settings.BACKUP_MAX_CLIP_SECONDS + DURATION_TOLERANCE_SEC:
        raise InvalidVideoError(CloudFailureCode.CLIP_TOO_LONG)


def _compute_last_seekable_sec(info: VideoInfo) -> float:
    """Returns a position just before the last frame. Seeking past that frame yields no output."""
    return max((info.duration_sec or 0) - 1.5 * info.frame_duration_sec, 0)


def _compute_timeout_sec(duration_sec: float) -> float:
    return 120 + 20 * duration_sec
