"""The JSON frames of `/talk/{siteId}`. A binary frame is 16 kHz, mono, 16-bit little-endian PCM."""

import enum
from typing import Literal
from uuid import UUID

from night_patrol.core.schemas import ApiModel
from night_patrol.users.models import Role


class TalkCommand(ApiModel):
    """Audio may follow `start_transmission` at once. It is discarded if the channel is busy."""

    type: Literal["start_transmission", "stop_transmission"]


class TalkMember(ApiModel):
    id: UUID
    name: str
    role: Role
    is_online: bool


class TalkPresenceFrame(ApiModel):
    """Sent after joining and after each change. `members` is ordered by name."""

    type: Literal["presence"] = "presence"
    members: list[TalkMember]


class TalkSpeaker(ApiModel):
    id: UUID
    name: str


class TalkSpeakerFrame(ApiModel):
    """Ordered with the audio, and possibly repeated. A socket is not told about itself."""

    type: Literal["speaker"] = "speaker"
    speaker: TalkSpeaker | None


class TransmissionStatus(enum.StrEnum):
    ACTIVE = "active"
    BUSY = "busy"
    DURATION_EXCEEDED = "duration_exceeded"
    AUDIO_TIMEOUT = "audio_timeout"


class TalkTransmissionFrame(ApiModel):
    """`active` answers `start_transmission` and repeats while audio arrives. The others end it."""

    type: Literal["transmission"] = "transmission"
    status: TransmissionStatus


TalkServerFrame = TalkPresenceFrame | TalkSpeakerFrame | TalkTransmissionFrame
