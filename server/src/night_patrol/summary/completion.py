"""Which checkpoints count toward a night, and how many of them were scanned."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import or_, select

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.checkpoints.service import match_active_between, select_site_checkpoints
from night_patrol.core.context import Transaction
from night_patrol.scans.models import PatrolScan
from night_patrol.summary.nights import NightState, TimeWindow, get_night_state
from night_patrol.summary.schemas import Completion


class CheckpointState(NamedTuple):
    id: UUID
    name: str
    is_counted: bool
    is_scanned: bool


async def fetch_checkpoint_states(
    transaction: Transaction, site_id: UUID, window: TimeWindow
) -> list[CheckpointState]:
    """Every checkpoint of the site in patrol order, archived ones included."""
    is_scanned = Checkpoint.id.in_(
        select(PatrolScan.checkpoint_id).where(
            PatrolScan.site_id == site_id, window.match_column(PatrolScan.scanned_at)
        )
    )
    # A finished night counts the checkpoints that were active then, so later edits leave it alone.
    is_counted = (
        or_(match_active_between(window.start, window.end), is_scanned)
        if get_night_state(window, transaction.now) == NightState.FINISHED
        else Checkpoint.active
    )
    rows = await transaction.session.execute(
        select_site_checkpoints(site_id).with_only_columns(
            Checkpoint.id, Checkpoint.name, is_counted, is_scanned
        )
    )
    return list(map(CheckpointState._make, rows))


def compute_completion(checkpoints: Sequence[CheckpointState]) -> Completion:
    counted_checkpoints = [checkpoint for checkpoint in checkpoints if checkpoint.is_counted]
    return Completion(
        scanned_count=sum(checkpoint.is_scanned for checkpoint in counted_checkpoints),
        total_count=len(counted_checkpoints),
    )
