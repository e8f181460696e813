"""Raises and clears alerts for all shifts at once, so storing a ping does no extra work."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import (
    ColumnElement,
    Subquery,
    exists,
    func,
    insert,
    literal,
    or_,
    select,
    true,
    update,
)

from night_patrol.core.context import Transaction
from night_patrol.patrol_alerts.mail import enqueue_ping_timeout_mail
from night_patrol.patrol_alerts.models import PatrolAlert, PatrolAlertKind
from night_patrol.patrol_alerts.service import push_alert_changes
from night_patrol.pings.guards_on_shift import select_last_ping
from night_patrol.shifts.models import Shift, ShiftStatus

PING_TIMEOUT = timedelta(minutes=10)
# Levels that round to 15% or less. Android reports 15% as the float 0.150000006.
LOW_BATTERY_LEVEL = 0.155
# The gap keeps a level that moves around 15% from raising a new alert at each crossing.
RECOVERED_BATTERY_LEVEL = 0.2


def select_phone_states() -> Subquery:
    """Each active shift with its last contact and battery level: one index probe a shift."""
    last_ping = select_last_ping()
    return (
        select(
            Shift.id.label("shift_id"),
            Shift.guard_id,
            Shift.site_id,
            # The start's arrival is a contact too: a shift begun offline sends its pings after it.
            func.greatest(last_ping.c.seen_at, Shift.received_at).label("last_contact_at"),
            last_ping.c.battery,
        )
        .outerjoin(last_ping, true())
        .where(Shift.status == ShiftStatus.ACTIVE)
        .subquery()
    )


async def update_ping_timeout_alerts(transaction: Transaction) -> None:
    kind = PatrolAlertKind.PING_TIMEOUT
    phones = select_phone_states()
    is_timed_out = phones.c.last_contact_at <= transaction.now - PING_TIMEOUT
    await clear_alerts(transaction, kind, phones, ~is_timed_out)
    alerts = await raise_alerts(transaction, kind, phones, is_timed_out)
    await enqueue_ping_timeout_mail(transaction, [alert.id for alert in alerts])


async def update_low_battery_alerts(transaction: Transaction) -> None:
    kind = PatrolAlertKind.LOW_BATTERY
    phones = select_phone_states()
    await clear_alerts(transaction, kind, phones, phones.c.battery >= RECOVERED_BATTERY_LEVEL)
    await raise_alerts(transaction, kind, phones, phones.c.battery < LOW_BATTERY_LEVEL)


async def clear_alerts_of_ended_shifts(transaction: Transaction) -> None:
    """After an end that the server imposed, a silent guard is still unaccounted for.

    That `ping_timeout` therefore stays until it is acknowledged or the phone's own end arrives.
    """
    await mark_alerts_cleared(
        transaction,
        PatrolAlert.shift_id == Shift.id,
        Shift.status != ShiftStatus.ACTIVE,
        or_(
            PatrolAlert.kind != PatrolAlertKind.PING_TIMEOUT,
            PatrolAlert.ack_at.is_not(None),
            Shift.end_received_at.is_not(None),
        ),
    )


async def raise_alerts(
    transaction: Transaction,
    kind: PatrolAlertKind,
    phones: Subquery,
    condition: ColumnElement[bool],
) -> Sequence[PatrolAlert]:
    """Raise `kind` for each of `phones` that meets `condition` and has no uncleared one."""
    is_raised = exists().where(
        PatrolAlert.shift_id == phones.c.shift_id,
        PatrolAlert.kind == kind,
        PatrolAlert.cleared_at.is_(None),
        PatrolAlert.round_number.is_(None),
    )
    values = {
        "id": func.gen_random_uuid(),
        "kind": literal(kind.value),
        "shift_id": phones.c.shift_id,
        "guard_id": phones.c.guard_id,
        "site_id": phones.c.site_id,
        "started_at": phones.c.last_contact_at,
        "raised_at": literal(transaction.now),
        "battery": phones.c.battery,
    }
    rows = select(*values.values()).where(condition, ~is_raised)
    result = await transaction.session.scalars(
        insert(PatrolAlert).from_select(list(values), rows).returning(PatrolAlert)
    )
    alerts = result.all()
    await push_alert_changes(transaction, alerts, is_alert=True)
    return alerts


async def clear_alerts(
    transaction: Transaction,
    kind: PatrolAlertKind,
    phones: Subquery,
    condition: ColumnElement[bool],
) -> None:
    await mark_alerts_cleared(
        transaction, PatrolAlert.kind == kind, PatrolAlert.shift_id == phones.c.shift_id, condition
    )


async def mark_alerts_cleared(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    alerts = await transaction.session.scalars(
        update(PatrolAlert)
        .where(PatrolAlert.cleared_at.is_(None), *conditions)
        .values(cleared_at=transaction.now)
        .returning(PatrolAlert)
    )
    await push_alert_changes(transaction, alerts, is_alert=False)
