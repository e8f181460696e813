"""Reads a site's records in a time window, with one query for each kind.

No position from outside a shift leaves this module, so one summary serves every role.
The queries are built once, because building one takes longer than running it.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    case,
    func,
    select,
    true,
    type_coerce,
)
from sqlalchemy.orm import aliased
from sqlalchemy.types import NullType

from night_patrol.core.context import Transaction
from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.incidents.models import Incident
from night_patrol.incidents.responses import LIST_ITEM_QUERY, build_list_item
from night_patrol.incidents.schemas import IncidentListItem
from night_patrol.pings.models import LocationPing
from night_patrol.scans.models import PatrolScan, ScanFlag
from night_patrol.shifts.models import MAX_SHIFT_DURATION, SHIFT_END, Shift
from night_patrol.sos.models import SosAlert
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.rounds import RoundRecord, fetch_rounds
from night_patrol.summary.schemas import SummaryQuickResponse, SummaryShift, SummarySosAlert
from night_patrol.summary.trail import ShiftPings
from night_patrol.users.models import User

Acknowledger = aliased(User)


class ScanRow(NamedTuple):
    checkpoint_id: UUID
    guard_name: str
    scanned_at: datetime
    offline: bool
    flags: list[ScanFlag]
    lat: float | None
    lng: float | None


@dataclass(frozen=True)
class SiteRecords:
    """Each list is oldest first."""

    shifts: list[SummaryShift]
    scans: list[ScanRow]
    rounds: list[RoundRecord]
    pings_by_shift_id: dict[UUID, ShiftPings]
    incidents: list[IncidentListItem]
    sos_alerts: list[SummarySosAlert]
    quick_responses: list[SummaryQuickResponse]


def match_window(column: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    return and_(column >= bindparam("start"), column < bindparam("end"))


SITE_ID: ColumnElement[UUID] = bindparam("site_id")

SHIFTS_QUERY = (
    select(
        Shift.id,
        User.name.label("guard_name"),
        Shift.started_at,
        Shift.ended_at,
        Shift.status,
        Shift.round_interval_minutes,
        Shift.end_received_at.is_not(None).label("is_synced"),
    )
    .join(User, User.id == Shift.guard_id)
    .where(Shift.site_id == SITE_ID, match_window(Shift.started_at))
    .order_by(Shift.started_at, Shift.id)
)

IS_SCAN_ON_SHIFT = PatrolScan.scanned_at <= SHIFT_END
SCANS_QUERY = (
    select(
        PatrolScan.checkpoint_id,
        User.name,
        PatrolScan.scanned_at,
        PatrolScan.offline,
        # The driver's list is used as it is. ARRAY would copy it for each row.
        type_coerce(PatrolScan.flags, NullType()),
        case((IS_SCAN_ON_SHIFT, PatrolScan.lat)),
        case((IS_SCAN_ON_SHIFT, PatrolScan.lng)),
    )
    .join(User, User.id == PatrolScan.guard_id)
    .join(Shift, Shift.id == PatrolScan.shift_id)
    .where(PatrolScan.site_id == SITE_ID, match_window(PatrolScan.scanned_at))
    .order_by(PatrolScan.scanned_at, PatrolScan.id)
)

SORTED_PINGS = (
    select(
        func.date_part("epoch", LocationPing.at).label("unix_time"),
        LocationPing.lat,
        LocationPing.lng,
        LocationPing.accuracy_m,
    )
    .where(
        LocationPing.shift_id == Shift.id,
        LocationPing.at.between(Shift.started_at, SHIFT_END),
        match_window(LocationPing.at),
    )
    .order_by(LocationPing.at, LocationPing.id)
    .correlate(Shift)
    .subquery()
)
# Aggregating a sorted subquery sorts once. ORDER BY in each aggregate would sort four times.
PING_ARRAYS = select(
    *(func.array_agg(column, type_=NullType()).label(column.name) for column in SORTED_PINGS.c)
).lateral()
PINGS_QUERY = (
    select(Shift.id, PING_ARRAYS)
    .join_from(Shift, PING_ARRAYS, true())
    .where(Shift.id.in_(bindparam("shift_ids")), PING_ARRAYS.c.unix_time.is_not(None))
)

INCIDENTS_QUERY = LIST_ITEM_QUERY.where(
    Incident.site_id == SITE_ID, match_window(Incident.occurred_at)
).order_by(Incident.occurred_at, Incident.number)

SOS_ALERTS_QUERY = (
    select(
        SosAlert.id,
        User.name.label("guard_name"),
        SosAlert.started_at,
        SosAlert.state,
        Acknowledger.name.label("ack_by_name"),
        SosAlert.ack_at,
        SosAlert.resolved_at,
        SosAlert.closed_by_admin,
    )
    .join(User, User.id == SosAlert.guard_id)
    .outerjoin(Acknowledger, Acknowledger.id == SosAlert.ack_by)
    .where(SosAlert.site_id == SITE_ID, match_window(SosAlert.started_at))
    .order_by(SosAlert.started_at, SosAlert.id)
)

QUICK_RESPONSES_QUERY = (
    select(
        EmergencyResponse.id,
        User.name.label("guard_name"),
        EmergencyResponse.preset,
        EmergencyResponse.note,
        EmergencyResponse.sent_at,
        Acknowledger.name.label("ack_by_name"),
        EmergencyResponse.ack_at,
    )
    .join(User, User.id == EmergencyResponse.guard_id)
    .outerjoin(Acknowledger, Acknowledger.id == EmergencyResponse.ack_by)
    .where(EmergencyResponse.site_id == SITE_ID, match_window(EmergencyResponse.sent_at))
    .order_by(EmergencyResponse.sent_at, EmergencyResponse.id)
)


async def fetch_site_records(
    transaction: Transaction, site_id: UUID, window: TimeWindow
) -> SiteRecords:
    """`shifts` holds every shift that started late enough to reach into `window`."""
    session = transaction.session
    parameters = {"site_id": site_id, "start": window.start, "end": window.end}

    # Shifts are read first, so that one marked as synced has all its records in the later reads.
    shift_rows = await session.execute(
        SHIFTS_QUERY, parameters | {"start": window.start - MAX_SHIFT_DURATION}
    )
    shifts = list(map(SummaryShift.model_validate, shift_rows))
    scan_rows = await session.execute(SCANS_QUERY, parameters)
    ping_rows = await session.execute(
        PINGS_QUERY, parameters | {"shift_ids": [shift.id for shift in shifts]}
    )
    incident_rows = await session.execute(INCIDENTS_QUERY, parameters)
    sos_rows = await session.execute(SOS_ALERTS_QUERY, parameters)
    response_rows = await session.execute(QUICK_RESPONSES_QUERY, parameters)

    return SiteRecords(
        shifts=shifts,
        scans=list(map(ScanRow._make, scan_rows.all())),
        rounds=await fetch_rounds(transaction, shifts),
        pings_by_shift_id={shift_id: ShiftPings(*arrays) for shift_id, *arrays in ping_rows},
        incidents=[build_list_item(row, hides_off_shift=True) for row in incident_rows],
        sos_alerts=list(map(SummarySosAlert.model_validate, sos_rows)),
        quick_responses=list(map(SummaryQuickResponse.model_validate, response_rows)),
    )
