"""Which checkpoints count toward a night, and how many of them were scanned."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.checkpoints.service import match_active_between, select_site_checkpoints
from night_patrol.core.context import Transaction
from night_patrol.scans.models import PatrolScan
from night_patrol.summary.nights import NightState, TimeWindow, get_night_state
from night_patrol.summary.query_parts import (
    SITE_ID,
    WINDOW_END,
    WINDOW_START,
    build_parameters,
    match_window,
)
from night_patrol.summary.schemas import Completion


class CheckpointState(NamedTuple):
    id: UUID
    name: str
    is_counted: bool
    is_scanned: bool


IS_SCANNED = Checkpoint.id.in_(
    select(PatrolScan.checkpoint_id).where(
        PatrolScan.site_id == SITE_ID, match_window(PatrolScan.scanned_at)
    )
)
CHECKPOINTS_QUERY = select_site_checkpoints(SITE_ID).with_only_columns(
    Checkpoint.id,
    Checkpoint.name,
    Checkpoint.active,
    match_active_between(WINDOW_START, WINDOW_END),
    IS_SCANNED,
)


async def fetch_checkpoint_states(
    transaction: Transaction, site_id: UUID, window: TimeWindow
) -> list[CheckpointState]:
    """Every checkpoint of the site in patrol order, archived ones included."""
    rows = await transaction.session.execute(CHECKPOINTS_QUERY, build_parameters(site_id, window))
    # A finished night counts the checkpoints that were active then, so later edits leave it alone.
    is_finished = get_night_state(window, transaction.now) == NightState.FINISHED
    return [
        CheckpointState(
            checkpoint_id,
            name,
            (was_active or is_scanned) if is_finished else is_active,
            is_scanned,
        )
        for checkpoint_id, name, is_active, was_active, is_scanned in rows
    ]


def compute_completion(checkpoints: Sequence[CheckpointState]) -> Completion:
    counted_checkpoints = [checkpoint for checkpoint in checkpoints if checkpoint.is_counted]
    return Completion(
        scanned_count=sum(checkpoint.is_scanned for checkpoint in counted_checkpoints),
        total_count=len(counted_checkpoints),
    )
