from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from night_patrol.core.schemas import (
    GuardRecordCreate,
    Positioned,
    Timestamp,
    constrain_line,
)
from night_patrol.emergency_responses.models import MAX_NOTE_LENGTH, ResponsePreset
from night_patrol.shifts.alert_schemas import ShiftAlertDetail


class EmergencyResponseCreate(GuardRecordCreate, Positioned):
    shift_id: UUID
    preset: ResponsePreset
    note: Annotated[str, constrain_line(MAX_NOTE_LENGTH, min_length=0)] | None = None
    position_at: Timestamp | None = Field(default=None, description="When lat and lng were read")
    sent_at: Timestamp


class EmergencyResponseDetail(ShiftAlertDetail):
    preset: ResponsePreset
    note: str | None
    lat: float | None
    lng: float | None
    position_at: datetime | None = Field(description="Null when the phone did not send it")
    sent_at: datetime
    received_at: datetime
    offline: bool
    future_time: bool
    after_shift_end: bool = Field(description="Made after an end that the server imposed")
    ack_by_name: str | None = Field(default=None, validation_alias=AliasPath("ack_admin", "name"))
