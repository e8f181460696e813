"""The definition of a round, shared by the summary and the `round_overdue` alert.

Round N is the Nth interval from the shift's start, start inclusive and end exclusive. It is
complete when the shift has a scan in it of every checkpoint that was active throughout.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Interval,
    Select,
    SQLColumnExpression,
    Subquery,
    cast,
    exists,
    func,
    literal,
    or_,
    select,
)

from night_patrol.checkpoints.models import Checkpoint, CheckpointActivePeriod
from night_patrol.scans.models import PatrolScan
from night_patrol.shifts.models import SHIFT_END, Shift

MINUTE = literal(timedelta(minutes=1), Interval)


def count_due_rounds(until: datetime | SQLColumnExpression[datetime]) -> ColumnElement[int]:
    """How many whole rounds of `Shift` fit before `until`. One cut short is never due."""
    elapsed_seconds = func.extract("epoch", func.least(until, SHIFT_END) - Shift.started_at)
    return cast(func.floor(elapsed_seconds / (Shift.round_interval_minutes * 60)), Integer)


class Round:
    """SQL expressions for round `number` of the enclosing query's `Shift`."""

    def __init__(self, number: SQLColumnExpression[int] | SQLColumnExpression[int | None]) -> None:
        minutes = Shift.round_interval_minutes
        self.due_at: ColumnElement[datetime] = Shift.started_at + minutes * number * MINUTE
        self.starts_at: ColumnElement[datetime] = self.due_at - minutes * MINUTE
        self.ends_at: ColumnElement[datetime] = func.least(self.due_at, SHIFT_END)

    def select_scanned_ids(self) -> Select[UUID]:
        return (
            select(PatrolScan.checkpoint_id)
            .where(
                # Implied by shift_id, but it selects the index on (guard_id, scanned_at).
                PatrolScan.guard_id == Shift.guard_id,
                PatrolScan.shift_id == Shift.id,
                PatrolScan.scanned_at >= self.starts_at,
                PatrolScan.scanned_at < self.due_at,
            )
            .correlate_except(PatrolScan)
        )

    def select_unscanned_checkpoints(self) -> Subquery:
        """The `id` and `is_required` of each checkpoint of the site with no scan in the round."""
        checkpoint_ids = (
            select(Checkpoint.id)
            .where(Checkpoint.site_id == Shift.site_id)
            .correlate_except(Checkpoint)
        )
        unscanned = checkpoint_ids.except_(self.select_scanned_ids()).subquery()
        is_required = (
            exists()
            .where(
                CheckpointActivePeriod.checkpoint_id == unscanned.c.id,
                CheckpointActivePeriod.started_at <= self.starts_at,
                or_(
                    CheckpointActivePeriod.ended_at.is_(None),
                    CheckpointActivePeriod.ended_at >= self.ends_at,
                ),
            )
            .correlate_except(CheckpointActivePeriod)
        )
        return select(unscanned.c.id, is_required.label("is_required")).subquery()

    def match_incomplete(self) -> ColumnElement[bool]:
        return exists().where(self.select_unscanned_checkpoints().c.is_required)
