"""What one socket may send: commands, and audio while it is the speaker."""

import asyncio

from pydantic import ValidationError

from night_patrol.event_stream.client_socket import ClientSocket, CloseCode
from night_patrol.talk import service
from night_patrol.talk.audio import BYTES_PER_SAMPLE, AudioRateLimiter, encode_audio_payloads
from night_patrol.talk.hub import TalkHub
from night_patrol.talk.room import Participant
from night_patrol.talk.schemas import TalkCommand, TalkTransmissionFrame, TransmissionStatus

MAX_TRANSMISSION_SECONDS = 60
# Frees the channel when the speaker's connection is lost without a close or a reset.
AUDIO_TIMEOUT_SECONDS = 4
# Lets the speaker's phone detect the same loss.
ACKNOWLEDGEMENT_INTERVAL_SECONDS = 1


class InvalidFrameError(Exception):
    pass


async def receive_input(socket: ClientSocket) -> TalkCommand | bytes:
    frame = await socket.receive_frame()
    if isinstance(frame, str):
        return TalkCommand.model_validate_json(frame)
    if len(frame) % BYTES_PER_SAMPLE:
        raise InvalidFrameError(f"frame of {len(frame)} bytes does not hold whole samples")
    return frame


class TransmissionHandler:
    def __init__(self, hub: TalkHub, participant: Participant) -> None:
        self._hub = hub
        self._channel = participant.channel
        self._connection_id = participant.connection_id
        self._socket = participant.socket
        self._rate_limiter = AudioRateLimiter(hub.context.clock)
        self._last_audio_published: asyncio.Event | None = None

    async def handle_frames(self) -> None:
        """Audio from a socket that is not the speaker is discarded."""
        try:
            while True:
                received = await receive_input(self._socket)
                if isinstance(received, TalkCommand) and received.type == "start_transmission":
                    await self._run_transmission()
        except (InvalidFrameError, ValidationError):
            self._socket.request_close(CloseCode.INVALID_FRAME)

    async def _run_transmission(self) -> None:
        channel, connection_id = self._channel, self._connection_id
        async with self._hub.begin_transaction() as transaction:
            is_acquired = await service.acquire_channel(transaction.session, channel, connection_id)
        if not is_acquired:
            self._send_status(TransmissionStatus.BUSY)
            return
        self._send_status(TransmissionStatus.ACTIVE)
        await self._relay_until_end()
        # The audio uses another database connection, and must reach listeners before the end does.
        if self._last_audio_published:
            await self._last_audio_published.wait()
        async with self._hub.begin_transaction() as transaction:
            await service.release_channel(transaction.session, channel, connection_id)

    async def _relay_until_end(self) -> None:
        get_time = asyncio.get_running_loop().time
        duration_timeout = asyncio.timeout(MAX_TRANSMISSION_SECONDS)
        acknowledged_at = get_time()
        try:
            async with duration_timeout:
                while pcm := await self._receive_audio():
                    self._publish_audio(pcm)
                    if get_time() - acknowledged_at >= ACKNOWLEDGEMENT_INTERVAL_SECONDS:
                        acknowledged_at = get_time()
                        self._send_status(TransmissionStatus.ACTIVE)
        except TimeoutError:
            self._send_status(
                TransmissionStatus.DURATION_EXCEEDED
                if duration_timeout.expired()
                else TransmissionStatus.AUDIO_TIMEOUT
            )

    async def _receive_audio(self) -> bytes | None:
        """Return the next frame that holds samples, or None after `stop_transmission`.

        An empty frame does not restart the timeout, so a dead microphone cannot hold the channel.
        """
        async with asyncio.timeout(AUDIO_TIMEOUT_SECONDS):
            while True:
                received = await receive_input(self._socket)
                if isinstance(received, TalkCommand):
                    if received.type == "stop_transmission":
                        return None
                elif received:
                    return received

    def _publish_audio(self, pcm: bytes) -> None:
        if self._rate_limiter.admit_frame(len(pcm)):
            for payload in encode_audio_payloads(self._connection_id, pcm):
                self._last_audio_published = self._hub.publisher.enqueue_notification(
                    self._channel.audio_topic, payload
                )

    def _send_status(self, status: TransmissionStatus) -> None:
        self._socket.send_frame(TalkTransmissionFrame(status=status).model_dump_json())
