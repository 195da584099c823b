import pytest

from backup.errors import InvalidVideoError
from backup.renditions import create_poster, create_rendition, cut_rendition
from backup.tests.videos import (
    LOCATION,
    generate_video,
    probe_streams,
    read_location_tags,
    read_pixel,
    run_command,
    set_rotation,
)
from library.models import Trim

SKIN_TONE = (200, 140, 110)


@pytest.fixture
def original(tmp_path):
    return tmp_path / "original.mp4"


def convert_video(original):
    rendition, poster = original.with_name("rendition.mp4"), original.with_name("poster.jpg")
    create_rendition(original, rendition)
    create_poster(rendition, poster)
    return rendition, poster


def get_failure_code(original):
    with pytest.raises(InvalidVideoError) as error:
        convert_video(original)
    return error.value.failure_code


def get_dimensions(path):
    stream = probe_streams(path)[0]
    return stream["width"], stream["height"]


@pytest.mark.parametrize(
    ("size", "expected_dimensions"),
    [("1920x1080", (1280, 720)), ("1080x1920", (720, 1280)), ("320x240", (320, 240))],
)
def test_long_side_is_at_most_1280_and_never_upscaled(original, size, expected_dimensions):
    rendition, _ = convert_video(generate_video(original, size=size, duration_sec=0.2))

    assert get_dimensions(rendition) == expected_dimensions


def test_odd_dimensions_become_even(original):
    rendition, _ = convert_video(generate_video(original, source="testsrc=size=161x91"))

    assert get_dimensions(rendition) == (160, 90)


def test_anamorphic_video_gets_square_pixels(original):
    rendition, _ = convert_video(generate_video(original, source="testsrc2=120x90,setsar=4/3"))

    assert get_dimensions(rendition) == (160, 90)


def test_frame_rate_is_at_most_60(original):
    rendition, _ = convert_video(generate_video(original, frame_rate=240))

    assert probe_streams(rendition)[0]["r_frame_rate"] == "60/1"


def test_index_precedes_the_media_data(original):
    content = convert_video(generate_video(original))[0].read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize(("has_audio", "codecs"), [(True, ["h264", "aac"]), (False, ["h264"])])
def test_audio_is_optional(original, has_audio, codecs):
    rendition, _ = convert_video(generate_video(original, has_audio=has_audio))

    assert [stream["codec_name"] for stream in probe_streams(rendition)] == codecs


@pytest.mark.parametrize(
    ("degrees", "expected_dimensions", "marker_position"),
    [(90, (90, 160), (80, 10)), (180, (160, 90), (150, 80)), (270, (90, 160), (10, 150))],
)
def test_rotation_is_applied_to_the_pixels(original, degrees, expected_dimensions, marker_position):
    generate_video(original, source="color=black:160x90,drawbox=0:0:30:30:white:t=fill")
    set_rotation(original, degrees)

    for output in convert_video(original):
        assert get_dimensions(output) == expected_dimensions
        assert read_pixel(output, *marker_position) == pytest.approx((255, 255, 255), abs=5)
        assert "side_data_list" not in probe_streams(output)[0]


@pytest.mark.parametrize("transfer", ["arib-std-b67", "smpte2084"])
def test_hdr_becomes_8_bit_bt709_with_normal_colors(original, transfer):
    to_hdr = f"zscale=tin=bt709:pin=bt709:t={transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203"
    source = f"color=0xC88C6E:size=160x90,format=gbrp,{to_hdr},format=yuv420p10le"
    tags = ["-color_trc", transfer, "-color_primaries", "bt2020", "-colorspace", "bt2020nc"]

    rendition, poster = convert_video(generate_video(original, source=source, options=tags))

    stream = probe_streams(rendition)[0]
    color_fields = ["pix_fmt", "color_space", "color_transfer", "color_primaries"]
    assert [stream[name] for name in color_fields] == ["yuv420p", "bt709", "bt709", "bt709"]
    assert read_pixel(rendition, 80, 44) == pytest.approx(SKIN_TONE, abs=20)
    assert read_pixel(poster, 80, 44) == pytest.approx(SKIN_TONE, abs=20)


@pytest.mark.parametrize(("size", "matrix"), [("1280x720", "bt709"), ("320x240", "bt601")])
def test_untagged_video_keeps_its_colors(original, size, matrix):
    to_yuv = f"scale=out_color_matrix={matrix},format=yuv420p,setparams=colorspace=unknown"
    source = f"color=0x28C83C:size={size},format=gbrp,{to_yuv}"

    for output in convert_video(generate_video(original, source=source, duration_sec=0.2)):
        assert read_pixel(output, 80, 44) == pytest.approx((40, 200, 60), abs=8)


def test_location_metadata_is_removed(original):
    generate_video(original, options=["-metadata", f"location={LOCATION}"])

    rendition, poster = convert_video(original)

    assert "GPSPosition" in read_location_tags(original)
    assert (read_location_tags(rendition), read_location_tags(poster)) == ([], [])


def test_text_is_not_a_video(original):
    original.write_text("5 x 5 at 100 kg")

    assert get_failure_code(original) == "not_a_video"


def test_audio_is_not_a_video(original):
    run_command("ffmpeg", "-f", "lavfi", "-i", "sine", "-t", "1", original)

    assert get_failure_code(original) == "not_a_video"


def test_playlist_that_names_another_file_is_not_followed(original):
    generate_video(original.with_name("other.mp4"))
    original.write_text("ffconcat version 1.0\nfile other.mp4\n")

    assert get_failure_code(original) == "not_a_video"


@pytest.mark.parametrize(
    "options",
    [[], ["-movflags", "+faststart"], ["-f", "matroska"]],
    ids=["index-last", "index-first", "matroska"],
)
def test_truncated_file_is_rejected(original, options):
    content = generate_video(original, duration_sec=3, options=options).read_bytes()
    original.write_bytes(content[: len(content) // 2])

    assert get_failure_code(original) == "video_truncated"


@pytest.mark.parametrize(
    "options", [[], ["-f", "matroska", "-live", "1"]], ids=["declared", "undeclared"]
)
def test_duration_over_the_limit_is_rejected(original, settings, options):
    settings.BACKUP_MAX_CLIP_SECONDS = 1
    generate_video(original, duration_sec=3, has_audio=False, options=options)

    assert get_failure_code(original) == "clip_too_long"


@pytest.mark.parametrize("trim", [Trim(10, 12), Trim(1.01, 1.02), Trim(2.9, 1e300)])
def test_degenerate_trim_still_yields_a_frame(video_path, tmp_path, trim):
    cut_rendition(video_path, tmp_path / "cut.mp4", trim)

    assert probe_streams(tmp_path / "cut.mp4")[0]["nb_frames"] in ("1", "2")
