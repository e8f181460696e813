"""Raises `round_overdue`. Each round is checked once, so a pass costs only the newly due rounds."""

from datetime import timedelta

from sqlalchemy import func, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert

from night_patrol.core.context import Transaction
from night_patrol.patrol_alerts.detection import mark_alerts_cleared
from night_patrol.patrol_alerts.models import PatrolAlert, PatrolAlertKind
from night_patrol.patrol_alerts.service import push_alert_changes
from night_patrol.rounds.queries import Round, count_due_rounds
from night_patrol.shifts.models import Shift, ShiftStatus

# Time for a last-second scan, or the scans queued behind an offline start, to arrive.
SYNC_GRACE_PERIOD = timedelta(minutes=1)


async def raise_overdue_round_alerts(transaction: Transaction) -> None:
    cutoff = transaction.now - SYNC_GRACE_PERIOD
    due_round_count = count_due_rounds(cutoff)
    has_unchecked_round = (
        (Shift.status == ShiftStatus.ACTIVE)
        & (Shift.received_at <= cutoff)
        & (Shift.checked_round_count < due_round_count)
    )
    numbers = (
        func.generate_series(Shift.checked_round_count + 1, due_round_count)
        .table_valued("number")
        .render_derived()
        .lateral()
    )
    due_round = Round(numbers.c.number)
    values = {
        "id": func.gen_random_uuid(),
        "kind": literal(PatrolAlertKind.ROUND_OVERDUE.value),
        "shift_id": Shift.id,
        "guard_id": Shift.guard_id,
        "site_id": Shift.site_id,
        "round_number": numbers.c.number,
        "started_at": due_round.due_at,
        "raised_at": literal(transaction.now),
    }
    rows = (
        select(*values.values())
        .join_from(Shift, numbers, true())
        .where(has_unchecked_round, due_round.match_incomplete())
    )
    alerts = await transaction.session.scalars(
        insert(PatrolAlert)
        .from_select(list(values), rows)
        .on_conflict_do_nothing()
        .returning(PatrolAlert)
    )
    await push_alert_changes(transaction, alerts, is_alert=True)

    # Waiting for a locked shift could deadlock. The next pass checks it again.
    checked_shift_ids = (
        select(Shift.id)
        .where(has_unchecked_round)
        .with_for_update(key_share=True, skip_locked=True)
    )
    await transaction.session.execute(
        update(Shift)
        .where(Shift.id.in_(checked_shift_ids))
        .values(checked_round_count=due_round_count)
        .execution_options(synchronize_session=False)
    )


async def clear_completed_round_alerts(transaction: Transaction) -> None:
    """A scan that was made in time and synced late completes its round."""
    await mark_alerts_cleared(
        transaction,
        PatrolAlert.kind == PatrolAlertKind.ROUND_OVERDUE,
        PatrolAlert.ack_at.is_(None),
        PatrolAlert.shift_id == Shift.id,
        ~Round(PatrolAlert.round_number).match_incomplete(),
    )
