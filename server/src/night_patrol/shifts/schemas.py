from datetime import datetime
from uuid import UUID

from night_patrol.core.schemas import ApiModel, GuardRecordCreate, Timestamp
from night_patrol.shifts.models import ShiftStatus


class ShiftCreate(GuardRecordCreate):
    site_id: UUID
    started_at: Timestamp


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
