from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainValidator, ValidationError

from night_patrol.core.errors import format_validation_errors
from night_patrol.core.schemas import (
    AccuracyMeters,
    ApiModel,
    GuardRecordCreate,
    Positioned,
    Timestamp,
)

MAX_PINGS_PER_BATCH = 500


class PingCreate(GuardRecordCreate, Positioned):
    shift_id: UUID
    at: Timestamp
    accuracy_m: AccuracyMeters | None = None
    battery: Annotated[float, Field(ge=0, le=1)] | None = None


@dataclass(frozen=True)
class InvalidPing:
    message: str


def parse_ping(value: object) -> PingCreate | InvalidPing:
    """Return the error instead of raising it, so that the rest of the batch is still stored."""
    try:
        return PingCreate.model_validate(value)
    except ValidationError as error:
        return InvalidPing(format_validation_errors(error.errors(), "ping"))


ParsedPing = Annotated[
    PingCreate | InvalidPing, PlainValidator(parse_ping, json_schema_input_type=PingCreate)
]


class PingBatchCreate(ApiModel):
    pings: Annotated[list[ParsedPing], Field(max_length=MAX_PINGS_PER_BATCH)]


class RejectedPing(ApiModel):
    index: int = Field(description="The zero-based index in the request's `pings`")
    error_code: Literal["invalid_request", "not_found", "outside_shift"]
    message: str


class PingBatchResponse(ApiModel):
    stored_count: int = Field(description="A replayed ping is neither stored nor rejected")
    rejected: list[RejectedPing]


class GuardOnShift(ApiModel):
    shift_id: UUID
    site_id: UUID
    started_at: datetime
    guard_id: UUID
    name: str
    phone: str | None
    lat: float | None
    lng: float | None
    position_at: datetime | None
    last_seen_at: datetime | None = Field(description="The last ping, with or without a position")
    battery: float | None
    scanned_count: int = Field(description="Distinct active checkpoints scanned in this shift")
    total_count: int
