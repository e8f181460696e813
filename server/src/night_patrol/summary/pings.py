"""Reads the pings that a summary's trail is drawn from."""

from dataclasses import dataclass
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncEngine

from night_patrol.core.database import connect_in_autocommit
from night_patrol.pings.models import LocationPing
from night_patrol.shifts.models import SHIFT_END, Shift
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.query_parts import IS_LISTED_SHIFT, aggregate_columns, match_window


@dataclass(frozen=True)
class ShiftPings:
    """One shift's pings, oldest first, as parallel arrays. An unknown value is NaN."""

    unix_times: NDArray[np.float64]
    lats: NDArray[np.float64]
    lngs: NDArray[np.float64]
    accuracies_m: NDArray[np.float64]


SORTED_PINGS = (
    # In the order of the fields of ShiftPings.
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


async def fetch_pings_by_shift_id(
    engine: AsyncEngine, shift_ids: list[UUID], window: TimeWindow
) -> dict[UUID, ShiftPings]:
    """A ping from outside its shift is left out, and so is a shift with no ping."""
    async with connect_in_autocommit(engine) as connection:
        rows = await connection.execute(
            PINGS_QUERY, {"shift_ids": shift_ids, "start": window.start, "end": window.end}
        )
    return {shift_id: ShiftPings(*np.array(arrays, dtype=np.float64)) for shift_id, *arrays in rows}
