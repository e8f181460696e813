"""Reads a site's records in a time window, with one query for each kind.

No position from outside a shift leaves this module, so one summary serves every role.
"""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from night_patrol.core.context import Transaction
from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.incidents.models import Incident
from night_patrol.incidents.responses import LIST_ITEM_QUERY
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


async def fetch_site_records(
    transaction: Transaction, site_id: UUID, window: TimeWindow
) -> SiteRecords:
    session = transaction.session
    # Shifts are read first, so that one marked as synced has all its records in the later reads.
    shifts = await fetch_shifts(session, site_id, window)
    return SiteRecords(
        shifts=shifts,
        scans=await fetch_scans(session, site_id, window),
        rounds=await fetch_rounds(transaction, shifts),
        pings_by_shift_id=await fetch_pings(session, [shift.id for shift in shifts], window),
        incidents=await fetch_incidents(session, site_id, window),
        sos_alerts=await fetch_sos_alerts(session, site_id, window),
        quick_responses=await fetch_quick_responses(session, site_id, window),
    )


async def fetch_shifts(
    session: AsyncSession, site_id: UUID, window: TimeWindow
) -> list[SummaryShift]:
    """Every shift that started late enough to reach into `window`."""
    start_window = TimeWindow(window.start - MAX_SHIFT_DURATION, window.end)
    rows = await session.execute(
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
        .where(Shift.site_id == site_id, start_window.match_column(Shift.started_at))
        .order_by(Shift.started_at, Shift.id)
    )
    return list(map(SummaryShift.model_validate, rows))


async def fetch_scans(session: AsyncSession, site_id: UUID, window: TimeWindow) -> list[ScanRow]:
    is_on_shift = PatrolScan.scanned_at <= SHIFT_END
    rows = await session.execute(
        select(
            PatrolScan.checkpoint_id,
            User.name,
            PatrolScan.scanned_at,
            PatrolScan.offline,
            PatrolScan.flags,
            case((is_on_shift, PatrolScan.lat)),
            case((is_on_shift, PatrolScan.lng)),
        )
        .join(User, User.id == PatrolScan.guard_id)
        .join(Shift, Shift.id == PatrolScan.shift_id)
        .where(PatrolScan.site_id == site_id, window.match_column(PatrolScan.scanned_at))
        .order_by(PatrolScan.scanned_at, PatrolScan.id)
    )
    return list(map(ScanRow._make, rows.all()))


async def fetch_pings(
    session: AsyncSession, shift_ids: Collection[UUID], window: TimeWindow
) -> dict[UUID, ShiftPings]:
    unix_time = func.date_part("epoch", LocationPing.at)
    columns = (unix_time, LocationPing.lat, LocationPing.lng, LocationPing.accuracy_m)
    # The id breaks ties, so that all the arrays have the same order.
    sort_key = (LocationPing.at, LocationPing.id)
    rows = await session.execute(
        select(
            LocationPing.shift_id,
            *(func.array_agg(aggregate_order_by(column, *sort_key)) for column in columns),
        )
        .join(Shift, Shift.id == LocationPing.shift_id)
        .where(
            LocationPing.shift_id.in_(shift_ids),
            LocationPing.at.between(Shift.started_at, SHIFT_END),
            window.match_column(LocationPing.at),
        )
        .group_by(LocationPing.shift_id)
    )
    return {shift_id: ShiftPings(*arrays) for shift_id, *arrays in rows}


async def fetch_incidents(
    session: AsyncSession, site_id: UUID, window: TimeWindow
) -> list[IncidentListItem]:
    is_on_shift = exists().where(
        Shift.id == Incident.shift_id, Incident.occurred_at.between(Shift.started_at, SHIFT_END)
    )
    rows = await session.execute(
        LIST_ITEM_QUERY.add_columns(is_on_shift.label("is_on_shift"))
        .where(Incident.site_id == site_id, window.match_column(Incident.occurred_at))
        .order_by(Incident.occurred_at, Incident.number)
    )
    no_position = {"lat": None, "lng": None}
    return [
        IncidentListItem.model_validate(row._asdict() | ({} if row.is_on_shift else no_position))
        for row in rows
    ]


async def fetch_sos_alerts(
    session: AsyncSession, site_id: UUID, window: TimeWindow
) -> list[SummarySosAlert]:
    rows = await session.execute(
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
        .where(SosAlert.site_id == site_id, window.match_column(SosAlert.started_at))
        .order_by(SosAlert.started_at, SosAlert.id)
    )
    return list(map(SummarySosAlert.model_validate, rows))


async def fetch_quick_responses(
    session: AsyncSession, site_id: UUID, window: TimeWindow
) -> list[SummaryQuickResponse]:
    rows = await session.execute(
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
        .where(EmergencyResponse.site_id == site_id, window.match_column(EmergencyResponse.sent_at))
        .order_by(EmergencyResponse.sent_at, EmergencyResponse.id)
    )
    return list(map(SummaryQuickResponse.model_validate, rows))
