from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.errors import NotFoundError
from night_patrol.core.guard_records import find_replayed_record
from night_patrol.shifts.models import Shift
from night_patrol.shifts.service import select_visible_shifts
from night_patrol.sites.members import list_responsible_admins
from night_patrol.sos.alert_mail import enqueue_alert_mail
from night_patrol.sos.closure import close_acknowledged_alerts, mark_resolved
from night_patrol.sos.models import SosAlert, SosState
from night_patrol.sos.pushes import push_alarm, push_alert_change, push_to_guard
from night_patrol.sos.routing import choose_site_id, select_visible_alerts
from night_patrol.sos.schemas import SosCreate, SosPosition
from night_patrol.users.locks import lock_user
from night_patrol.users.models import User


async def create_alert(
    transaction: Transaction, guard: Caller, request: SosCreate
) -> tuple[SosAlert, bool]:
    """Return the alert and whether this call created it."""
    session = transaction.session
    await lock_user(session, guard.id)
    if stored_alert := await find_replayed_record(session, SosAlert, request.id, guard.id):
        return stored_alert, False

    shift = await session.scalar(select_visible_shifts(guard).where(Shift.id == request.shift_id))
    named_site_id = shift.site_id if shift else request.site_id
    alert = SosAlert(
        id=request.id,
        guard_id=guard.id,
        site_id=await choose_site_id(session, guard.id, named_site_id),
        shift_id=shift.id if shift else None,
        started_at=request.started_at or transaction.now,
        offline=request.offline,
        received_at=transaction.now,
    )
    if request.lat is not None and request.lng is not None:
        position_at = request.position_at or alert.started_at
        position = SosPosition(at=position_at, lat=request.lat, lng=request.lng)
        apply_position(alert, position, transaction.now)
    session.add(alert)

    admins = await list_responsible_admins(session, alert.site_id)
    if request.resolved_at:
        await mark_resolved(transaction, alert, request.resolved_at)
    else:
        await push_alarm(transaction, alert, admins)
        await push_to_guard(transaction, alert)
    await enqueue_alert_mail(transaction, alert, admins)
    return alert, True


def apply_position(alert: SosAlert, position: SosPosition, now: datetime) -> None:
    """The newest wins. A future time counts as `now`, or it would hide every later position."""
    position_at = min(position.at, now)
    if not alert.position_at or position_at >= alert.position_at:
        alert.lat, alert.lng, alert.position_at = position.lat, position.lng, position_at


async def get_alert(
    session: AsyncSession, caller: Caller, alert_id: UUID, *, for_update: bool = False
) -> SosAlert:
    query = select_visible_alerts(caller).where(SosAlert.id == alert_id)
    alert = await session.scalar(query.with_for_update(key_share=True) if for_update else query)
    if not alert:
        raise NotFoundError("SOS alert", alert_id)
    return alert


async def update_position(
    transaction: Transaction, guard: Caller, alert_id: UUID, position: SosPosition
) -> SosAlert:
    alert = await get_alert(transaction.session, guard, alert_id, for_update=True)
    if alert.state != SosState.RESOLVED:
        apply_position(alert, position, transaction.now)
        await push_alert_change(transaction, alert)
    return alert


async def acknowledge_alert(transaction: Transaction, admin: Caller, alert_id: UUID) -> SosAlert:
    """The first acknowledgement stands."""
    session = transaction.session
    alert = await get_alert(session, admin, alert_id)
    # Without the lock, a concurrent deactivation of the guard would leave the alert open.
    await lock_user(session, alert.guard_id)
    await session.refresh(alert, with_for_update={"key_share": True})
    if alert.state == SosState.ACTIVE:
        alert.state = SosState.ACKNOWLEDGED
        alert.ack_by = admin.id
        alert.ack_at = transaction.now
        await push_alert_change(transaction, alert)
        # A deactivated guard cannot resolve the alert.
        if not await session.scalar(select(User.active).where(User.id == alert.guard_id)):
            await close_acknowledged_alerts(transaction, alert.guard_id)
    return alert


async def resolve_alert(
    transaction: Transaction, guard: Caller, alert_id: UUID, resolved_at: datetime | None
) -> SosAlert:
    alert = await get_alert(transaction.session, guard, alert_id, for_update=True)
    if alert.state != SosState.RESOLVED:
        await mark_resolved(transaction, alert, resolved_at or transaction.now)
    return alert
