from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from night_patrol.core.pagination import Page
from night_patrol.core.schemas import ApiModel
from night_patrol.incidents.schemas import IncidentListItem
from night_patrol.scans.models import ScanFlag
from night_patrol.sos.models import SosState


class HistorySite(ApiModel):
    name: str
    timezone: str


class HistoryShift(ApiModel):
    id: UUID
    started_at: datetime
    ended_at: datetime | None


class BaseHistoryEntry(ApiModel):
    id: UUID
    at: datetime
    site: HistorySite | None = Field(description="Null for an SOS of a guard with no site")
    shift: HistoryShift | None = Field(description="Null for a record made off shift")


class ShiftStartEntry(BaseHistoryEntry):
    kind: Literal["shift_start"] = "shift_start"


class ScanEntry(BaseHistoryEntry):
    kind: Literal["scan"] = "scan"
    checkpoint_name: str
    flags: list[ScanFlag]


class IncidentEntry(BaseHistoryEntry):
    kind: Literal["incident"] = "incident"
    incident: IncidentListItem


class SosEntry(BaseHistoryEntry):
    kind: Literal["sos"] = "sos"
    state: SosState
    ack_by_name: str | None
    resolved_at: datetime | None
    closed_by_admin: bool


HistoryEntry = Annotated[
    ShiftStartEntry | ScanEntry | IncidentEntry | SosEntry, Field(discriminator="kind")
]


class HistoryPage(Page[HistoryEntry]):
    """Gives the page a readable name in the OpenAPI document."""
