"""How PCM audio is limited, and how it is encoded for NOTIFY."""

from base64 import b64decode, b64encode
from collections.abc import Iterator
from itertools import count
from uuid import UUID

from night_patrol.core.clock import Clock

BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = 16_000 * BYTES_PER_SAMPLE
MAX_BURST_BYTES = 2 * BYTES_PER_SECOND
# A shorter frame is charged as 20 ms, which also bounds the number of frames.
MIN_FRAME_COST_BYTES = BYTES_PER_SECOND // 50
# 7,680 characters of base64, which leaves room for the topic and header in 8,000 bytes.
MAX_CHUNK_BYTES = 5760

# PostgreSQL merges identical payloads in a transaction, and chunks of silence are identical.
sequence_numbers = count()


class AudioRateLimiter:
    """A token bucket that refills in real time, so no client can flood the notification queue."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._available_bytes: float = MAX_BURST_BYTES
        self._refilled_at = clock()

    def admit_frame(self, byte_count: int) -> bool:
        now = self._clock()
        refill_bytes = max(0, (now - self._refilled_at).total_seconds()) * BYTES_PER_SECOND
        self._available_bytes = min(MAX_BURST_BYTES, self._available_bytes + refill_bytes)
        self._refilled_at = now
        cost_bytes = max(byte_count, MIN_FRAME_COST_BYTES)
        if cost_bytes > self._available_bytes:
            return False
        self._available_bytes -= cost_bytes
        return True


def encode_audio_payloads(connection_id: UUID, pcm: bytes) -> Iterator[str]:
    """Each chunk holds whole samples, so a listener receives it as a frame of its own."""
    for offset in range(0, len(pcm), MAX_CHUNK_BYTES):
        chunk = b64encode(pcm[offset : offset + MAX_CHUNK_BYTES]).decode()
        yield f"{connection_id} {next(sequence_numbers)} {chunk}"


def decode_audio_payload(payload: str) -> tuple[UUID, bytes]:
    connection_id, _sequence_number, chunk = payload.split(" ", 2)
    return UUID(connection_id), b64decode(chunk)
