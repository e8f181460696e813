import enum
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from night_patrol.core.schemas import ApiModel
from night_patrol.emergency_responses.models import ResponsePreset
from night_patrol.incidents.schemas import IncidentListItem
from night_patrol.scans.models import ScanFlag
from night_patrol.shifts.models import ShiftStatus
from night_patrol.sos.models import SosState
from night_patrol.summary.nights import NightState


class Completion(ApiModel):
    scanned_count: int
    total_count: int


class RoundStatus(enum.StrEnum):
    COMPLETE = "complete"
    CUT_SHORT = "cut_short"
    IN_PROGRESS = "in_progress"
    OVERDUE = "overdue"


class RoundResult(enum.StrEnum):
    """One checkpoint in one round. `not_required`: it was inactive, or the shift ended first."""

    MISSED = "missed"
    NOT_REQUIRED = "not_required"
    PENDING = "pending"
    SCANNED = "scanned"


class SummaryRound(ApiModel):
    shift_id: UUID
    guard_name: str
    number: int = Field(description="From 1 in each shift")
    starts_at: datetime
    due_at: datetime
    status: RoundStatus


class RoundCompletion(ApiModel):
    complete_count: int
    total_count: int = Field(description="Leaves out rounds cut short by a shift's end")


# A night holds thousands of scans and points, and a dataclass is cheaper to build than a model.
@dataclass(slots=True)
class SummaryScan:
    guard_name: str
    scanned_at: datetime
    offline: bool
    flags: tuple[ScanFlag, ...]


class SummaryCheckpoint(ApiModel):
    id: UUID
    name: str
    is_counted: bool = Field(description="The checkpoint is part of the completion figure")
    is_missed: bool = Field(description="The night finished with no scan of it")
    scans: list[SummaryScan] = Field(description="Oldest first")
    round_results: list[RoundResult] = Field(description="One for each of the period's `rounds`")


class SummaryShift(ApiModel):
    id: UUID
    guard_name: str
    started_at: datetime
    ended_at: datetime | None
    status: ShiftStatus
    round_interval_minutes: int | None
    is_synced: bool = Field(description="The phone has sent everything up to the shift's end")


class SummarySosAlert(ApiModel):
    id: UUID
    guard_name: str
    started_at: datetime
    state: SosState
    ack_by_name: str | None
    ack_at: datetime | None
    resolved_at: datetime | None
    closed_by_admin: bool


class SummaryQuickResponse(ApiModel):
    id: UUID
    guard_name: str
    preset: ResponsePreset
    note: str | None
    sent_at: datetime
    ack_by_name: str | None
    ack_at: datetime | None


@dataclass(slots=True)
class TrailPoint:
    lat: float
    lng: float


@dataclass(slots=True)
class ScanPoint(TrailPoint):
    checkpoint_name: str
    is_flagged: bool


class TrailSegment(ApiModel):
    shift_id: UUID
    points: list[TrailPoint]


class PeriodSummary(ApiModel):
    """The records from `startsAt` until before `endsAt`, oldest first."""

    starts_at: datetime
    ends_at: datetime
    checkpoints: list[SummaryCheckpoint] = Field(
        description="Counted, scanned or missed in a round, in patrol order"
    )
    rounds: list[SummaryRound] = Field(description="Shift by shift. Empty without an interval")
    incidents: list[IncidentListItem]
    sos_alerts: list[SummarySosAlert]
    quick_responses: list[SummaryQuickResponse]
    shifts: list[SummaryShift]
    scan_points: list[ScanPoint] = Field(description="Nearby scans of a checkpoint are merged")
    trail: list[TrailSegment]


class SummaryResponse(PeriodSummary):
    site_id: UUID
    site_name: str
    timezone: str
    night: date
    state: NightState
    is_provisional: bool = Field(description="A shift has not finished syncing")
    completion: Completion
    round_completion: RoundCompletion
    daytime: PeriodSummary = Field(description="08:00 to 18:00 on the date of `night`")
