import io

import av
import pytest

from night_patrol.attachments.limits import MAX_FILE_BYTES
from tests.attachments import samples
from tests.attachments.samples import AUDIO, H264_VIDEO, LONG_VIDEO, PHOTO, build_padded_video


def remux_recording(content, duration_seconds=None, time_scale=1, **options):
    """Copy the first track's packets into a new MP4, cut short or slowed down."""
    output = io.BytesIO()
    with av.open(io.BytesIO(content)) as source, av.open(output, "w", "mp4", options) as target:
        track = target.add_stream_from_template(source.streams[0])
        for packet in source.demux(source.streams[0]):
            if packet.dts is None:
                continue
            if duration_seconds and packet.pts * packet.time_base >= duration_seconds:
                continue
            packet.pts *= time_scale
            packet.dts *= time_scale
            packet.stream = track
            target.mux(packet)
    return output.getvalue()


def get_refusal(response):
    return response.status_code, response.json()["errorCode"]


@pytest.mark.parametrize(
    ("kind", "sample_name", "mime", "duration_s"),
    [
        ("audio", "AUDIO", "audio/mp4", 20),
        ("video", "H264_VIDEO", "video/mp4", 8),
        ("video", "HEVC_VIDEO", "video/quicktime", 3),
        ("photo", "PHOTO", "image/jpeg", None),
        ("photo", "SIGNATURE", "image/png", None),
        ("image_signature", "SIGNATURE", "image/png", None),
    ],
)
async def test_type_and_duration_come_from_the_content(
    declare_file, kind, sample_name, mime, duration_s
):
    file = await declare_file(kind, mime="application/octet-stream", durationS=1)

    body = (await file.upload_content(getattr(samples, sample_name))).json()

    assert (body["mime"], body["durationS"]) == (mime, pytest.approx(duration_s, abs=0.2))


async def test_fragmented_video_is_measured(video):
    content = remux_recording(H264_VIDEO, movflags="frag_keyframe+empty_moov")

    response = await video.upload_content(content)

    assert response.json()["durationS"] == pytest.approx(8, abs=0.3)


async def test_video_with_a_camera_trailer_is_accepted(video):
    response = await video.upload_content(H264_VIDEO + b"vendor data that is not a box")

    assert response.status_code == 200


async def test_90_second_video_declared_as_30_is_refused(video):
    response = await video.upload_content(LONG_VIDEO)

    assert get_refusal(response) == (422, "video_too_long")
    assert response.json()["message"] == "video duration is 90.0 s; the maximum is 60 s"


@pytest.mark.parametrize(("duration_seconds", "expected_status"), [(61, 200), (62, 422)])
async def test_video_limit_has_one_second_of_tolerance(video, duration_seconds, expected_status):
    response = await video.upload_content(remux_recording(LONG_VIDEO, duration_seconds))

    assert response.status_code == expected_status


async def test_audio_over_three_minutes_is_refused(declare_file):
    audio = await declare_file("audio")

    response = await audio.upload_content(remux_recording(AUDIO, time_scale=10))

    assert get_refusal(response) == (422, "audio_too_long")


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("video", b"These are my notes.\n" * 50, id="text named .mp4"),
        pytest.param("video", b"", id="empty file"),
        pytest.param("video", b"#EXTM3U\n#EXTINF:8,\nclip.mp4\n", id="playlist"),
        pytest.param("video", AUDIO, id="audio as video"),
        pytest.param("audio", LONG_VIDEO, id="video as audio"),
        pytest.param("photo", H264_VIDEO, id="video as photo"),
        pytest.param("image_signature", PHOTO, id="JPEG as signature"),
    ],
)
async def test_content_of_another_type_is_refused(declare_file, kind, content):
    file = await declare_file(kind)

    assert get_refusal(await file.upload_content(content)) == (422, "unsupported_media")


@pytest.mark.parametrize("kept_fraction", [0.5, 0.99])
@pytest.mark.parametrize(
    ("kind", "sample_name"),
    [
        ("audio", "AUDIO"),
        ("video", "H264_VIDEO"),
        ("video", "HEVC_VIDEO"),
        ("photo", "PHOTO"),
        ("image_signature", "SIGNATURE"),
    ],
)
async def test_truncated_file_is_refused(declare_file, kind, sample_name, kept_fraction):
    content = getattr(samples, sample_name)
    file = await declare_file(kind)

    response = await file.upload_content(content[: int(len(content) * kept_fraction)])

    assert get_refusal(response) == (422, "truncated_file")


async def test_recording_that_was_never_finalized_is_refused(declare_file):
    audio = await declare_file("audio")

    response = await audio.upload_content(AUDIO[: AUDIO.rindex(b"moov") - 4])

    assert get_refusal(response) == (422, "truncated_file")


async def test_file_of_exactly_100_mb_is_accepted(video):
    response = await video.upload_content(build_padded_video(MAX_FILE_BYTES))

    assert response.json()["sizeBytes"] == 104_857_600


async def test_file_one_byte_over_100_mb_is_refused(video):
    response = await video.upload_content(build_padded_video(MAX_FILE_BYTES + 1))

    assert get_refusal(response) == (413, "file_too_large")
