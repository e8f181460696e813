"""A summary's scans, by checkpoint, and their points on the map."""

from bisect import bisect_left
from functools import cache
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from night_patrol.core.database import connect_in_autocommit
from night_patrol.scans.models import PatrolScan, ScanFlag
from night_patrol.shifts.models import SHIFT_END, Shift
from night_patrol.summary.local_plane import LocalPlane
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.query_parts import (
    SITE_ID,
    aggregate_columns,
    build_parameters,
    match_window,
)
from night_patrol.summary.schemas import ScanPoint, SummaryScan
from night_patrol.users.models import User

SCAN_POINT_MERGE_METERS = 25
SCAN_TIME = attrgetter("scanned_at")

IS_ON_SHIFT = PatrolScan.scanned_at <= SHIFT_END
SORTED_SCANS = (
    select(
        PatrolScan.checkpoint_id,
        User.name,
        PatrolScan.scanned_at,
        PatrolScan.offline,
        # array_agg refuses arrays that are empty or of different lengths.
        func.array_to_string(PatrolScan.flags, " ").label("flags"),
        case((IS_ON_SHIFT, PatrolScan.lat)).label("lat"),
        case((IS_ON_SHIFT, PatrolScan.lng)).label("lng"),
    )
    .join(User, User.id == PatrolScan.guard_id)
    .join(Shift, Shift.id == PatrolScan.shift_id)
    .where(PatrolScan.site_id == SITE_ID, match_window(PatrolScan.scanned_at))
    # The grouping key comes first, so that grouping needs no other sort and keeps this order.
    .order_by(PatrolScan.checkpoint_id, PatrolScan.scanned_at, PatrolScan.id)
    .subquery()
)
CHECKPOINT_ID, *SCAN_COLUMNS = SORTED_SCANS.c
SCANS_QUERY = select(CHECKPOINT_ID, *aggregate_columns(SCAN_COLUMNS)).group_by(CHECKPOINT_ID)


class CheckpointScans(NamedTuple):
    """One checkpoint's scans, oldest first, and their coordinates, as parallel lists."""

    scans: list[SummaryScan]
    lats: list[float | None]
    lngs: list[float | None]

    def slice_window(self, window: TimeWindow) -> "CheckpointScans":
        start = bisect_left(self.scans, window.start, key=SCAN_TIME)
        end = bisect_left(self.scans, window.end, key=SCAN_TIME)
        return CheckpointScans(self.scans[start:end], self.lats[start:end], self.lngs[start:end])


NO_SCANS = CheckpointScans([], [], [])


@cache
def parse_flags(text: str) -> tuple[ScanFlag, ...]:
    return tuple(map(ScanFlag, text.split()))


async def fetch_scans_by_checkpoint_id(
    engine: AsyncEngine, site_id: UUID, window: TimeWindow
) -> dict[UUID, CheckpointScans]:
    """A scan made after its shift's end has no coordinates."""
    async with connect_in_autocommit(engine) as connection:
        rows = await connection.execute(SCANS_QUERY, build_parameters(site_id, window))
    return {
        row.checkpoint_id: CheckpointScans(
            scans=list(
                map(SummaryScan, row.name, row.scanned_at, row.offline, map(parse_flags, row.flags))
            ),
            lats=row.lat,
            lngs=row.lng,
        )
        for row in rows
    }


def build_scan_points(checkpoint_name: str, scans: CheckpointScans) -> list[ScanPoint]:
    """One point for each location that the checkpoint was scanned from, flagged scans apart."""
    plane = LocalPlane(next((lat for lat in scans.lats if lat is not None), 0))
    points = []
    positions_by_flag: dict[bool, list[complex]] = {False: [], True: []}
    for scan, lat, lng in zip(scans.scans, scans.lats, scans.lngs, strict=True):
        if lat is None or lng is None:
            continue
        is_flagged = bool(scan.flags)
        position = plane.project_coordinates(lat, lng)
        positions = positions_by_flag[is_flagged]
        for other in positions:
            if abs(position - other) <= SCAN_POINT_MERGE_METERS:
                break
        else:
            positions.append(position)
            points.append(ScanPoint(lat, lng, checkpoint_name, is_flagged))
    return points
