from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from night_patrol.core.schemas import ApiModel, GuardRecordCreate, Latitude, Longitude, Timestamp
from night_patrol.mail.models import MailState
from night_patrol.sos.models import SosState


def replace_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


NullIfInvalid = WrapValidator(replace_invalid_value)


class SosCreate(GuardRecordCreate):
    """An invalid value is read as null, because an SOS is never refused."""

    site_id: Annotated[UUID | None, NullIfInvalid] = None
    shift_id: Annotated[UUID | None, NullIfInvalid] = None
    started_at: Annotated[Timestamp | None, NullIfInvalid] = None
    lat: Annotated[Latitude | None, NullIfInvalid] = None
    lng: Annotated[Longitude | None, NullIfInvalid] = None
    position_at: Annotated[Timestamp | None, NullIfInvalid] = None
    resolved_at: Annotated[Timestamp | None, NullIfInvalid] = Field(
        default=None, description="Set if the guard resolved it while queued. A replay ignores it."
    )


class SosPosition(ApiModel):
    at: Timestamp
    lat: Latitude
    lng: Longitude


class SosResolution(ApiModel):
    resolved_at: Annotated[Timestamp | None, NullIfInvalid] = None


class SosResponse(ApiModel):
    id: UUID
    guard_id: UUID
    guard_name: str
    guard_phone: str | None
    site_id: UUID | None
    site_name: str | None
    site_timezone: str | None
    shift_id: UUID | None
    started_at: datetime
    received_at: datetime
    offline: bool
    future_time: bool
    lat: float | None
    lng: float | None
    position_at: datetime | None
    nearest_checkpoint_name: str | None
    state: SosState
    ack_by: UUID | None
    ack_by_name: str | None
    ack_at: datetime | None
    resolved_at: datetime | None
    closed_by_admin: bool
    email_state: MailState
    email_sent_at: datetime | None
