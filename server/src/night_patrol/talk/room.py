from contextlib import ExitStack
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from night_patrol.event_stream.client_socket import ClientSocket
from night_patrol.talk.audio import decode_audio_payload
from night_patrol.talk.models import TalkChannel


@dataclass(eq=False)
class Participant:
    channel: TalkChannel
    socket: ClientSocket
    connection_id: UUID = field(default_factory=uuid4)
    last_presence_frame: str = ""


class Room:
    """The sockets that one worker holds for one channel."""

    def __init__(self) -> None:
        self.participants: set[Participant] = set()
        self.subscriptions = ExitStack()

    def forward_audio(self, payload: str) -> None:
        speaker_connection_id, pcm = decode_audio_payload(payload)
        for participant in self.participants:
            if participant.connection_id != speaker_connection_id:
                participant.socket.send_frame(pcm)

    def forward_speaker(self, payload: str) -> None:
        speaker_connection_id, _, frame = payload.partition(" ")
        for participant in self.participants:
            if str(participant.connection_id) != speaker_connection_id:
                participant.socket.send_frame(frame)

    def send_presence(self, frame: str) -> None:
        for participant in self.participants:
            if participant.last_presence_frame != frame:
                participant.last_presence_frame = frame
                participant.socket.send_frame(frame)
