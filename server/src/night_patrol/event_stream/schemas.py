import enum
from typing import Literal
from uuid import UUID

from night_patrol.core.schemas import ApiModel


class PushTopic(enum.StrEnum):
    ACCOUNT = "account"
    EMERGENCY_RESPONSE = "emergency_response"
    INCIDENT = "incident"
    PATROL_ALERT = "patrol_alert"
    SHIFT = "shift"
    SITE = "site"
    SOS = "sos"


class PushMessage(ApiModel):
    """Tells the app that a record changed. The app reads the record through the HTTP API."""

    type: Literal["push"] = "push"
    topic: PushTopic
    record_id: UUID
    # True asks for a notification; false only refreshes what is on screen.
    is_alert: bool = False


class AuthenticateFrame(ApiModel):
    type: Literal["authenticate"]
    access_token: str
