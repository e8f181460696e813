"""Reads a site's records in a time window, with one query for each kind.

No position from outside a shift leaves this module, so one summary serves every role.
"""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from night_patrol.core.context import Transaction
from night_patrol.shifts.models import MAX_SHIFT_DURATION, Shift
from night_patrol.summary.completion import CheckpointState, fetch_checkpoint_states
from night_patrol.summary.events import SiteEvents, fetch_events
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.pings import ShiftPings, fetch_pings_by_shift_id
from night_patrol.summary.query_parts import (
    SITE_ID,
    build_parameters,
    match_window,
)
from night_patrol.summary.rounds import RoundRecord, fetch_rounds
from night_patrol.summary.scans import CheckpointScans, fetch_scans_by_checkpoint_id
from night_patrol.summary.schemas import SummaryShift
from night_patrol.users.models import User


@dataclass(frozen=True)
class SiteRecords:
    """Checkpoints are in patrol order. The other lists are oldest first."""

    checkpoints: list[CheckpointState]
    shifts: list[SummaryShift]
    scans_by_checkpoint_id: dict[UUID, CheckpointScans]
    rounds: list[RoundRecord]
    pings_by_shift_id: dict[UUID, ShiftPings]
    events: SiteEvents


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


async def fetch_site_records(
    transaction: Transaction, site_id: UUID, daytime: TimeWindow, night: TimeWindow
) -> SiteRecords:
    """Commits `transaction`. `shifts` holds every shift that could reach into `daytime`."""
    session = transaction.session
    window = TimeWindow(daytime.start, night.end)

    # Shifts are read first, so that one marked as synced has all its records in the later reads.
    shift_window = TimeWindow(window.start - MAX_SHIFT_DURATION, window.end)
    shift_rows = await session.execute(SHIFTS_QUERY, build_parameters(site_id, shift_window))
    shifts = [SummaryShift(**row) for row in shift_rows.mappings()]
    # Read before the rounds, in which a checkpoint that was added later would count as scanned.
    checkpoints = await fetch_checkpoint_states(transaction, site_id, night)

    # The rest run at once, each on its own connection. Keeping the session's connection while
    # waiting for those could deadlock the pool.
    await session.commit()
    engine = transaction.engine
    rounds, scans, pings, events = await asyncio.gather(
        fetch_rounds(engine, shifts, window, transaction.now),
        fetch_scans_by_checkpoint_id(engine, site_id, window),
        fetch_pings_by_shift_id(engine, [shift.id for shift in shifts], window),
        fetch_events(engine, site_id, window),
    )
    return SiteRecords(checkpoints, shifts, scans, rounds, pings, events)
