"""Generates small videos with ffmpeg, and inspects them."""

import json
import subprocess

LOCATION = "+48.8584+002.2945/"


def run_command(*arguments):
    return subprocess.run(list(map(str, arguments)), capture_output=True, check=True).stdout


def generate_video(
    path, *, duration_sec=1, size="160x90", frame_rate=15, source=None, has_audio=True, options=()
):
    """`source` is a lavfi graph; the default is a moving test pattern."""
    source = source or f"testsrc2=size={size}:rate={frame_rate}"
    audio_input = ["-f", "lavfi", "-i", "sine"] if has_audio else []
    run_command(
        *["ffmpeg", "-f", "lavfi", "-i", source, *audio_input, "-t", duration_sec],
        *["-c:v", "libx264", "-preset", "ultrafast", *options, path],
    )
    return path


def set_rotation(path, degrees_clockwise):
    """Writes the first track's display matrix; ffmpeg's option for it differs between versions."""
    cosine, sine = {90: (0, 1), 180: (-1, 0), 270: (0, -1)}[degrees_clockwise]
    values = [cosine << 16, sine << 16, 0, -sine << 16, cosine << 16]
    content = bytearray(path.read_bytes())
    offset = content.index(b"tkhd") + 44
    content[offset : offset + 20] = b"".join(value.to_bytes(4, signed=True) for value in values)
    path.write_bytes(content)


def probe_streams(path):
    return json.loads(run_command("ffprobe", "-show_streams", "-of", "json", path))["streams"]


def read_pixel(path, x, y):
    """Returns the RGB value at (x, y) of the first frame, ignoring any rotation metadata."""
    options = ["-vf", f"format=rgb24,crop=1:1:{x}:{y}", "-frames:v", "1", "-f", "rawvideo", "-"]
    return tuple(run_command("ffmpeg", "-noautorotate", "-i", path, *options))


def read_location_tags(path):
    (tags,) = json.loads(run_command("exiftool", "-ee", "-json", path))
    return [name for name in tags if "GPS" in name or "Location" in name]
