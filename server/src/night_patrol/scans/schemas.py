from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from night_patrol.core.schemas import (
    AccuracyMeters,
    ApiModel,
    GuardRecordCreate,
    Positioned,
    Timestamp,
)
from night_patrol.scans.models import ScanFlag


class ScanCreate(GuardRecordCreate, Positioned):
    shift_id: UUID
    qr_payload: Annotated[str, Field(max_length=500)]
    scanned_at: Timestamp
    accuracy_m: AccuracyMeters | None = None
    mocked: bool = Field(default=False, description="The phone reported a simulated position")


class ScanResponse(ApiModel):
    id: UUID
    shift_id: UUID
    checkpoint_id: UUID
    guard_id: UUID
    scanned_at: datetime
    received_at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    offline: bool
    flags: list[ScanFlag]
