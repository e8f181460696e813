import asyncio
import os
from contextlib import AsyncExitStack

import pytest

from night_patrol.event_stream.client_socket import CloseCode
from night_patrol.talk import transmission
from night_patrol.talk.audio import MAX_BURST_BYTES
from night_patrol.users.models import Role
from tests.support.live_server import wait_for_close_code
from tests.support.waiting import wait_until

FRAME = os.urandom(3200)
MAX_FRAME_BYTES = 16 * 1024
MESSAGE_TOO_BIG_CLOSE_CODE = 1009


async def test_audio_reaches_another_worker_during_the_transmission(speaker, listener):
    await speaker.start_transmission()

    await speaker.socket.send(FRAME)

    await wait_until(lambda: listener.audio == FRAME)


async def test_largest_frames_arrive_whole_and_in_order(speaker, listener):
    frames = [os.urandom(MAX_FRAME_BYTES) for _ in range(3)]

    await speaker.transmit_frames(frames, listener)

    assert listener.audio == b"".join(frames)


async def test_identical_frames_are_not_merged(speaker, listener):
    await speaker.transmit_frames([bytes(MAX_FRAME_BYTES)] * 3, listener)

    assert len(listener.audio) == 3 * MAX_FRAME_BYTES


async def test_audio_arrives_between_the_start_and_the_end(speaker, listener, guard):
    await speaker.transmit_frames([FRAME], listener)

    frames = [frame for frame in listener.frames if isinstance(frame, bytes) or "speaker" in frame]
    assert frames[-3:] == [
        {"type": "speaker", "speaker": {"id": str(guard.id), "name": "Amara Okafor"}},
        FRAME,
        {"type": "speaker", "speaker": None},
    ]


async def test_speaker_does_not_receive_their_own_audio(speaker, listener):
    await speaker.transmit_frames([FRAME], listener)
    await listener.start_transmission()
    await wait_until(lambda: speaker.speaker)

    assert speaker.audio == b""


async def test_late_joiner_is_told_the_speaker(speaker, join_channel, worker, admin):
    await speaker.start_transmission()

    late_joiner = await join_channel(worker, admin)

    assert late_joiner.speaker["name"] == "Amara Okafor"


async def test_another_sites_channel_receives_no_audio(
    speaker, listener, join_channel, second_worker, factory
):
    other_site = await factory.create_site()
    outsider = await factory.create_user(Role.GUARD, other_site)
    outsider_client = await join_channel(second_worker, outsider, other_site.id)

    await speaker.transmit_frames([FRAME], listener)
    # The answer follows anything that was queued for this socket.
    await outsider_client.start_transmission()

    assert outsider_client.audio == b""


async def test_simultaneous_starts_give_one_speaker(speaker, listener):
    statuses = await asyncio.gather(speaker.start_transmission(), listener.start_transmission())

    assert sorted(statuses) == ["active", "busy"]


async def test_audio_after_a_busy_answer_is_discarded(
    speaker, listener, join_channel, second_worker, admin
):
    second_speaker = await join_channel(second_worker, admin)
    await speaker.start_transmission()
    await second_speaker.start_transmission()

    await second_speaker.socket.send(bytes(3200))
    await second_speaker.start_transmission()
    await speaker.socket.send(FRAME)
    await speaker.stop_transmission()

    await wait_until(lambda: listener.audio and listener.speaker is None)
    assert listener.audio == FRAME


async def test_dropped_speaker_frees_the_channel(speaker, listener):
    await speaker.start_transmission()
    await wait_until(lambda: listener.speaker)

    speaker.socket.transport.abort()

    await wait_until(lambda: listener.speaker is None)
    assert await listener.start_transmission() == "active"


@pytest.mark.parametrize(
    ("limit_name", "expected_status"),
    [("AUDIO_TIMEOUT_SECONDS", "audio_timeout"), ("MAX_TRANSMISSION_SECONDS", "duration_exceeded")],
)
async def test_time_limit_ends_the_transmission(
    speaker, listener, monkeypatch, limit_name, expected_status
):
    monkeypatch.setattr(transmission, limit_name, 0.01)

    await speaker.start_transmission()

    await wait_until(
        lambda: any(listener.get_values("speaker", "speaker")) and not listener.speaker
    )
    await wait_until(lambda: speaker.statuses == ["active", expected_status])


async def test_arriving_audio_is_acknowledged(speaker, monkeypatch):
    monkeypatch.setattr(transmission, "ACKNOWLEDGEMENT_INTERVAL_SECONDS", 0)
    await speaker.start_transmission()

    await speaker.socket.send(FRAME)

    await wait_until(lambda: speaker.statuses == ["active", "active"])


async def test_empty_frame_does_not_end_the_transmission(speaker, listener):
    await speaker.transmit_frames([b"", FRAME], listener)

    assert listener.audio == FRAME


async def test_empty_frame_is_not_acknowledged_as_audio(speaker, listener, monkeypatch):
    monkeypatch.setattr(transmission, "ACKNOWLEDGEMENT_INTERVAL_SECONDS", 0)
    await speaker.transmit_frames([b""], listener)

    # The speaker frame follows anything that was queued for the speaker's socket.
    await listener.start_transmission()
    await wait_until(lambda: speaker.speaker)

    assert speaker.statuses == ["active"]


async def test_audio_faster_than_real_time_is_dropped(speaker, listener):
    await speaker.transmit_frames([FRAME] * 100, listener)

    assert len(listener.audio) == MAX_BURST_BYTES


@pytest.mark.parametrize("frame", ["not json", '{"type":"unknown"}', b"odd"])
async def test_invalid_frame_closes_the_socket(speaker, frame):
    await speaker.socket.send(frame)

    assert await wait_for_close_code(speaker.socket) == CloseCode.INVALID_FRAME


async def test_frame_over_the_size_limit_closes_the_socket(speaker):
    await speaker.socket.send(bytes(MAX_FRAME_BYTES + 2))

    assert await wait_for_close_code(speaker.socket) == MESSAGE_TOO_BIG_CLOSE_CODE


async def test_listener_that_stops_reading_is_dropped_and_delays_nobody(
    worker, speaker, join_channel, admin, secretary, site, clock
):
    listener = await join_channel(worker, secretary)
    async with AsyncExitStack() as stack:
        stalled_socket = await stack.enter_async_context(
            worker.open_ready_socket(f"/talk/{site.id}", admin)
        )
        stack.callback(stalled_socket.transport.abort)
        stalled_socket.transport.pause_reading()
        await wait_until(lambda: "Daniel Reyes" in listener.online_names)
        await speaker.start_transmission()

        # Each round must reach the listener, until the kernel's buffers and then ours are full.
        while "Daniel Reyes" in listener.online_names:
            listener.frames = [frame for frame in listener.frames if isinstance(frame, dict)]
            clock.advance_time(seconds=2)
            for _ in range(4):
                await speaker.socket.send(FRAME * 5)
            await wait_until(lambda: listener.audio == FRAME * 20)

    assert listener.online_names == ["Amara Okafor", "Mei Chen"]
