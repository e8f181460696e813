import asyncio
import json

from tests.support.waiting import wait_until


class TalkClient:
    """Reads a talk socket in the background and records what arrives."""

    def __init__(self, socket):
        self.socket = socket
        self.frames = []
        self.reader = asyncio.create_task(self.read_frames())

    async def read_frames(self):
        async for frame in self.socket:
            self.frames.append(frame if isinstance(frame, bytes) else json.loads(frame))

    async def stop_reading(self):
        self.reader.cancel()
        await asyncio.gather(self.reader, return_exceptions=True)

    def get_values(self, frame_type, key):
        control_frames = (frame for frame in self.frames if isinstance(frame, dict))
        return [frame[key] for frame in control_frames if frame["type"] == frame_type]

    @property
    def audio(self):
        return b"".join(frame for frame in self.frames if isinstance(frame, bytes))

    @property
    def members(self):
        return [[], *self.get_values("presence", "members")][-1]

    @property
    def online_names(self):
        return [member["name"] for member in self.members if member["isOnline"]]

    @property
    def speaker(self):
        return self.get_values("speaker", "speaker")[-1]

    @property
    def statuses(self):
        return self.get_values("transmission", "status")

    async def start_transmission(self):
        """Return the server's answer."""
        status_count = len(self.statuses)
        await self.socket.send('{"type":"start_transmission"}')
        await wait_until(lambda: len(self.statuses) > status_count)
        return self.statuses[status_count]

    async def stop_transmission(self):
        await self.socket.send('{"type":"stop_transmission"}')

    async def transmit_frames(self, frames, listener):
        """Send one whole transmission, and wait until `listener` has been told of its end."""
        assert await self.start_transmission() == "active"
        await wait_until(lambda: listener.speaker)
        for frame in frames:
            await self.socket.send(frame)
        await self.stop_transmission()
        await wait_until(lambda: listener.speaker is None)
