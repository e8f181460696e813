"""The rounds of a summary's shifts, and each checkpoint's result in them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Double, bindparam, func, literal, select, true
from sqlalchemy.ext.asyncio import AsyncEngine

from night_patrol.core.database import connect_in_autocommit
from night_patrol.rounds.queries import Round, count_due_rounds
from night_patrol.shifts.models import SHIFT_END, Shift
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.query_parts import IS_LISTED_SHIFT, match_window
from night_patrol.summary.schemas import (
    RoundCompletion,
    RoundResult,
    RoundStatus,
    SummaryRound,
    SummaryShift,
)
from night_patrol.users.models import User

DUE_ROUND_COUNT = count_due_rounds(bindparam("now", type_=DateTime(timezone=True)))
ROUND_NUMBERS = (
    func.generate_series(1, DUE_ROUND_COUNT + 1).table_valued("number").render_derived().lateral()
)
ROUND = Round(ROUND_NUMBERS.c.number)
# A round that spans 08:00 or 18:00 is listed once, in the period that holds this time.
MIDPOINT = ROUND.starts_at + (ROUND.ends_at - ROUND.starts_at) * literal(0.5, Double)
# Only the unscanned checkpoints are listed, because a round normally has few.
UNSCANNED = ROUND.select_unscanned_checkpoints()
UNSCANNED_IDS = select(
    func.array_agg(UNSCANNED.c.id).filter(UNSCANNED.c.is_required).label("required_ids"),
    func.array_agg(UNSCANNED.c.id).filter(~UNSCANNED.c.is_required).label("inactive_ids"),
).lateral()
ROUNDS_QUERY = (
    select(
        Shift.id.label("shift_id"),
        User.name.label("guard_name"),
        ROUND_NUMBERS.c.number,
        ROUND.starts_at.label("starts_at"),
        ROUND.due_at.label("due_at"),
        ROUND.ends_at.label("ends_at"),
        MIDPOINT.label("midpoint"),
        (ROUND_NUMBERS.c.number <= DUE_ROUND_COUNT).label("is_due"),
        ROUND.select_scanned_ids().exists().label("has_scan"),
        UNSCANNED_IDS,
    )
    .join_from(Shift, User)
    .join(ROUND_NUMBERS, true())
    .join(UNSCANNED_IDS, true())
    .where(IS_LISTED_SHIFT, ROUND.starts_at < SHIFT_END, match_window(MIDPOINT))
    .order_by(Shift.started_at, Shift.id, ROUND_NUMBERS.c.number)
)

UNSCANNED_RESULTS = {
    RoundStatus.CUT_SHORT: RoundResult.NOT_REQUIRED,
    RoundStatus.IN_PROGRESS: RoundResult.PENDING,
    RoundStatus.OVERDUE: RoundResult.MISSED,
}


@dataclass(frozen=True)
class RoundRecord:
    summary: SummaryRound
    midpoint: datetime
    # Every checkpoint that the site had at the time of the query and that is absent was scanned.
    unscanned_results: dict[UUID, RoundResult]


async def fetch_rounds(
    engine: AsyncEngine, shifts: Sequence[SummaryShift], window: TimeWindow, now: datetime
) -> list[RoundRecord]:
    """Shift by shift. A round is omitted if it has no checkpoint, or was cut short with no scan."""
    shift_ids = [shift.id for shift in shifts if shift.round_interval_minutes]
    if not shift_ids:
        return []
    async with connect_in_autocommit(engine) as connection:
        rows = await connection.execute(
            ROUNDS_QUERY,
            {"now": now, "shift_ids": shift_ids, "start": window.start, "end": window.end},
        )
    rounds = []
    for row in rows:
        status = get_round_status(
            is_complete=not row.required_ids,
            is_due=row.is_due,
            is_over=row.ends_at <= now,
        )
        if not row.has_scan and status in (RoundStatus.COMPLETE, RoundStatus.CUT_SHORT):
            continue
        results = dict.fromkeys(row.inactive_ids or (), RoundResult.NOT_REQUIRED)
        if row.required_ids:
            results |= dict.fromkeys(row.required_ids, UNSCANNED_RESULTS[status])
        rounds.append(
            RoundRecord(
                summary=SummaryRound.model_validate(row._asdict() | {"status": status}),
                midpoint=row.midpoint,
                unscanned_results=results,
            )
        )
    return rounds


def get_round_status(*, is_complete: bool, is_due: bool, is_over: bool) -> RoundStatus:
    if is_complete:
        return RoundStatus.COMPLETE
    if is_due:
        return RoundStatus.OVERDUE
    return RoundStatus.CUT_SHORT if is_over else RoundStatus.IN_PROGRESS


def compute_round_completion(rounds: Sequence[SummaryRound]) -> RoundCompletion:
    return RoundCompletion(
        complete_count=sum(item.status == RoundStatus.COMPLETE for item in rounds),
        total_count=sum(item.status != RoundStatus.CUT_SHORT for item in rounds),
    )


def list_round_results(rounds: Sequence[RoundRecord], checkpoint_id: UUID) -> list[RoundResult]:
    return [record.unscanned_results.get(checkpoint_id, RoundResult.SCANNED) for record in rounds]


def collect_missed_ids(rounds: Sequence[RoundRecord]) -> set[UUID]:
    return {
        checkpoint_id
        for record in rounds
        for checkpoint_id, result in record.unscanned_results.items()
        if result == RoundResult.MISSED
    }
