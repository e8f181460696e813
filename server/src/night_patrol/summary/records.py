"""Reads a site's records in a time window, with one query for each kind.

No position from outside a shift leaves this module, so one summary serves every role.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    func,
    select,
    true,
)
from sqlalchemy.orm import aliased

from night_patrol.core.context import Transaction
from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.incidents.models import Incident
from night_patrol.incidents.responses import LIST_ITEM_QUERY, build_list_item
from night_patrol.incidents.schemas import IncidentListItem
from night_patrol.pings.models import LocationPing
from night_patrol.shifts.models import MAX_SHIFT_DURATION, SHIFT_END, Shift
from night_patrol.sos.models import SosAlert
from night_patrol.summary.completion import CheckpointState, fetch_checkpoint_states
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.query_parts import (
    IS_LISTED_SHIFT,
    SITE_ID,
    aggregate_columns,
    build_parameters,
    match_window,
)
from night_patrol.summary.rounds import RoundRecord, fetch_rounds
from night_patrol.summary.scans import CheckpointScans, fetch_scans_by_checkpoint_id
from night_patrol.summary.schemas import SummaryQuickResponse, SummaryShift, SummarySosAlert
from night_patrol.summary.trail import ShiftPings, build_shift_pings
from night_patrol.users.models import User

Acknowledger = aliased(User)


@dataclass(frozen=True)
class SiteRecords:
    """Checkpoints are in patrol order. The other lists are oldest first."""

    checkpoints: list[CheckpointState]
    shifts: list[SummaryShift]
    scans_by_checkpoint_id: dict[UUID, CheckpointScans]
    rounds: list[RoundRecord]
    pings_by_shift_id: dict[UUID, ShiftPings]
    incidents: list[IncidentListItem]
    sos_alerts: list[SummarySosAlert]
    quick_responses: list[SummaryQuickResponse]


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
    .order_by(LocationPing.at)
    .correlate(Shift)
    .subquery()
)
PING_ARRAYS = select(*aggregate_columns(SORTED_PINGS.c)).lateral()
PINGS_QUERY = (
    select(Shift.id, PING_ARRAYS)
    .join_from(Shift, PING_ARRAYS, true())
    .where(IS_LISTED_SHIFT, PING_ARRAYS.c.unix_time.is_not(None))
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
    transaction: Transaction, site_id: UUID, daytime: TimeWindow, night: TimeWindow
) -> SiteRecords:
    """`shifts` holds every shift that started late enough to reach into `daytime`."""
    # No query returns an entity, so the session's ORM layer would only add time.
    connection = await transaction.session.connection()
    window = TimeWindow(daytime.start, night.end)
    parameters = build_parameters(site_id, window)

    # Shifts are read first, so that one marked as synced has all its records in the later reads.
    shift_rows = await connection.execute(
        SHIFTS_QUERY, parameters | {"start": window.start - MAX_SHIFT_DURATION}
    )
    shifts = list(map(SummaryShift.model_validate, shift_rows))
    ping_rows = await connection.execute(
        PINGS_QUERY, parameters | {"shift_ids": [shift.id for shift in shifts]}
    )
    incident_rows = await connection.execute(INCIDENTS_QUERY, parameters)
    sos_rows = await connection.execute(SOS_ALERTS_QUERY, parameters)
    response_rows = await connection.execute(QUICK_RESPONSES_QUERY, parameters)
    # Read before the rounds, in which a checkpoint that was added later would count as scanned.
    checkpoints = await fetch_checkpoint_states(transaction, site_id, night)

    return SiteRecords(
        checkpoints=checkpoints,
        shifts=shifts,
        scans_by_checkpoint_id=await fetch_scans_by_checkpoint_id(connection, site_id, window),
        rounds=await fetch_rounds(transaction, shifts, window),
        pings_by_shift_id={shift_id: build_shift_pings(arrays) for shift_id, *arrays in ping_rows},
        incidents=[build_list_item(row, hides_off_shift=True) for row in incident_rows],
        sos_alerts=list(map(SummarySosAlert.model_validate, sos_rows)),
        quick_responses=list(map(SummaryQuickResponse.model_validate, response_rows)),
    )
