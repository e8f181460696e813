from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from night_patrol.core.schemas import ApiModel


class ShiftAlertDetail(ApiModel):
    """An alert about a guard's shift. Names are read through the record's relationships."""

    id: UUID
    shift_id: UUID
    guard_id: UUID
    guard_name: str = Field(validation_alias=AliasPath("guard", "name"))
    guard_phone: str | None = Field(validation_alias=AliasPath("guard", "phone"))
    site_id: UUID
    site_name: str = Field(validation_alias=AliasPath("site", "name"))
    site_timezone: str = Field(validation_alias=AliasPath("site", "timezone"))
    ack_by: UUID | None
    ack_at: datetime | None
