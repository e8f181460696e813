"""What the dashboard polls. Each guard costs a few index lookups, however many pings are stored."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    FromClause,
    bindparam,
    distinct,
    func,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.pings.models import LocationPing
from night_patrol.pings.schemas import GuardOnShift
from night_patrol.scans.models import PatrolScan
from night_patrol.shifts.models import Shift, ShiftStatus
from night_patrol.users.models import NAME_ORDER, User


def select_last_ping(*conditions: ColumnElement[bool]) -> FromClause:
    """Ordered by `seen_at`, so that a ping stamped in the future does not hide later ones."""
    return (
        select(LocationPing)
        .where(LocationPing.shift_id == Shift.id, *conditions)
        .order_by(LocationPing.seen_at.desc(), LocationPing.at.desc())
        .limit(1)
        .lateral()
    )


def select_guards_on_shift() -> Executable:
    last_ping = select_last_ping()
    last_position = select_last_ping(LocationPing.lat.is_not(None))
    scanned_count = (
        select(func.count(distinct(PatrolScan.checkpoint_id)))
        .join(Checkpoint)
        .where(PatrolScan.shift_id == Shift.id, Checkpoint.active)
    )
    total_count = select(func.count()).where(Checkpoint.site_id == Shift.site_id, Checkpoint.active)
    return (
        select(
            Shift.id.label("shift_id"),
            Shift.site_id,
            Shift.started_at,
            Shift.guard_id,
            User.name,
            User.phone,
            last_position.c.lat,
            last_position.c.lng,
            last_position.c.seen_at.label("position_at"),
            last_ping.c.seen_at.label("last_seen_at"),
            last_ping.c.battery,
            scanned_count.scalar_subquery().label("scanned_count"),
            total_count.scalar_subquery().label("total_count"),
        )
        .join_from(Shift, User)
        .outerjoin(last_ping, true())
        .outerjoin(last_position, true())
        .where(Shift.status == ShiftStatus.ACTIVE, Shift.site_id.in_(bindparam("site_ids")))
        .order_by(*NAME_ORDER)
    )


# Built once, because building it takes longer than running it.
GUARDS_QUERY = select_guards_on_shift()


async def fetch_guards_on_shift(
    session: AsyncSession, site_ids: Iterable[UUID]
) -> list[GuardOnShift]:
    rows = await session.execute(GUARDS_QUERY, {"site_ids": list(site_ids)})
    return [GuardOnShift.model_validate(row._asdict()) for row in rows]
