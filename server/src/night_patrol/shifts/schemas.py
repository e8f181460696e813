from datetime import datetime
from uuid import UUID

from pydantic import Field

from night_patrol.core.schemas import ApiModel, GuardRecordCreate, Timestamp
from night_patrol.shifts.models import ShiftStatus
from night_patrol.sites.schemas import RoundIntervalMinutes


class ShiftCreate(GuardRecordCreate):
    site_id: UUID
    started_at: Timestamp
    round_interval_minutes: RoundIntervalMinutes | None = Field(
        default=None, description="The interval that the phone used. If omitted, the site's"
    )


class ShiftEnd(ApiModel):
    ended_at: Timestamp


class ShiftResponse(ApiModel):
    id: UUID
    guard_id: UUID
    site_id: UUID
    started_at: datetime
    ended_at: datetime | None
    status: ShiftStatus
    offline: bool
    future_time: bool
    round_interval_minutes: int | None
