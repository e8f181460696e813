from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from night_patrol.attachments.schemas import AttachmentDeclaration, AttachmentResponse
from night_patrol.core.schemas import (
    ApiModel,
    GuardRecordCreate,
    Positioned,
    Timestamp,
    constrain_line,
    constrain_text,
)
from night_patrol.incidents.models import (
    MAX_DESCRIPTION_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_TITLE_LENGTH,
    IncidentCategory,
    IncidentSeverity,
    IncidentStatus,
)


class IncidentCreate(GuardRecordCreate, Positioned):
    site_id: UUID
    shift_id: UUID | None = None
    category: IncidentCategory
    severity: IncidentSeverity
    title: Annotated[str, constrain_line(MAX_TITLE_LENGTH)]
    description: Annotated[str, constrain_text(MAX_DESCRIPTION_LENGTH)] = ""
    occurred_at: Timestamp
    position_at: Timestamp | None = Field(default=None, description="When lat and lng were read")
    attachments: list[AttachmentDeclaration] = Field(
        default=[], description="Up to 5 files and one signature"
    )


class IncidentStatusUpdate(ApiModel):
    status: IncidentStatus
    note: Annotated[str, constrain_text(MAX_NOTE_LENGTH)] | None = None


class IncidentListItem(ApiModel):
    id: UUID
    number: int
    site_id: UUID
    site_name: str
    timezone: str
    shift_id: UUID | None
    guard_id: UUID
    guard_name: str
    category: IncidentCategory
    severity: IncidentSeverity
    title: str
    lat: float | None
    lng: float | None
    occurred_at: datetime
    status: IncidentStatus
    media_pending: bool = Field(description="A declared file has not arrived")
    media_failed: bool = Field(description="A file was refused")


class IncidentTimelineEntry(ApiModel):
    status: IncidentStatus
    actor_name: str
    changed_at: datetime
    note: str | None


class IncidentResponse(IncidentListItem):
    description: str
    offline: bool
    received_at: datetime
    updated_at: datetime
    future_time: bool = Field(description="occurredAt is later than receivedAt")
    closed_note: str | None
    signature_file_id: UUID | None
    attachments: list[AttachmentResponse]
    timeline: list[IncidentTimelineEntry]
