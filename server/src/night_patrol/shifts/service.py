from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.errors import NotFoundError
from night_patrol.core.guard_records import find_replayed_record
from night_patrol.event_stream.schemas import PushMessage, PushTopic
from night_patrol.shifts.models import MAX_SHIFT_DURATION, Shift, ShiftStatus
from night_patrol.shifts.schemas import ShiftCreate
from night_patrol.sites.members import is_member_at, push_to_members
from night_patrol.sites.models import Site
from night_patrol.users.locks import lock_active_user
from night_patrol.users.models import Role

# A start stamped in the future by a wrong clock must not end the shifts that really follow it.
EFFECTIVE_START: ColumnElement[datetime] = func.least(Shift.started_at, Shift.received_at)


def select_visible_shifts(caller: Caller) -> Select[Shift]:
    if caller.role == Role.GUARD:
        return select(Shift).where(Shift.guard_id == caller.id)
    return select(Shift).where(Shift.site_id.in_(caller.site_ids))


async def get_shift(
    session: AsyncSession, caller: Caller, shift_id: UUID, *, for_update: bool = False
) -> Shift:
    query = select_visible_shifts(caller).where(Shift.id == shift_id)
    shift = await session.scalar(query.with_for_update(key_share=True) if for_update else query)
    if not shift:
        raise NotFoundError("shift", shift_id)
    return shift


async def start_shift(
    transaction: Transaction, guard_id: UUID, request: ShiftCreate
) -> tuple[Shift, bool]:
    """Return the shift and whether this call created it.

    Of two overlapping shifts, the one that started earlier ends when the other starts.
    """
    session = transaction.session
    await lock_active_user(session, guard_id)
    if stored_shift := await find_replayed_record(session, Shift, request.id, guard_id):
        return stored_shift, False
    if not await is_member_at(session, request.site_id, guard_id, request.started_at):
        raise NotFoundError("site", request.site_id)

    await auto_end_shifts(
        transaction,
        Shift.guard_id == guard_id,
        request.started_at >= EFFECTIVE_START,
        ended_at=request.started_at,
    )
    shift = Shift(
        **dict(request), guard_id=guard_id, status=ShiftStatus.ACTIVE, received_at=transaction.now
    )
    if "round_interval_minutes" not in request.model_fields_set:
        site = await session.get_one(Site, request.site_id)
        shift.round_interval_minutes = site.round_interval_minutes
    if imposed_end := await find_imposed_end(transaction, shift):
        close_shift(shift, imposed_end, ShiftStatus.AUTO_ENDED)
    session.add(shift)
    await push_shift_change(transaction, shift)
    return shift, True


async def find_imposed_end(transaction: Transaction, shift: Shift) -> datetime | None:
    """A start that arrives late may precede a newer shift, or the guard's removal from the site."""
    next_start = await transaction.session.scalar(
        select(func.min(EFFECTIVE_START)).where(
            Shift.guard_id == shift.guard_id, shift.started_at < EFFECTIVE_START
        )
    )
    if next_start:
        return next_start
    is_member = await is_member_at(
        transaction.session, shift.site_id, shift.guard_id, transaction.now
    )
    return None if is_member else transaction.now


async def end_shift(
    transaction: Transaction, guard: Caller, shift_id: UUID, ended_at: datetime
) -> Shift:
    """The guard's first end stands, and replaces one that the server imposed."""
    shift = await get_shift(transaction.session, guard, shift_id, for_update=True)
    if not shift.end_received_at:
        shift.end_received_at = transaction.now
        is_expired = ended_at >= shift.started_at + MAX_SHIFT_DURATION
        # A phone that learns of an imposed end confirms it by sending the same time back.
        is_automatic = is_expired or ended_at == shift.ended_at
        close_shift(shift, ended_at, ShiftStatus.AUTO_ENDED if is_automatic else ShiftStatus.ENDED)
        await push_shift_change(transaction, shift)
    return shift


async def auto_end_shifts(
    transaction: Transaction, *conditions: ColumnElement[bool], ended_at: datetime | None = None
) -> None:
    """End the active shifts that match `conditions`, at `ended_at` or else now."""
    shifts = await transaction.session.scalars(
        select(Shift)
        .where(Shift.status == ShiftStatus.ACTIVE, *conditions)
        .with_for_update(key_share=True)
    )
    for shift in shifts.all():
        close_shift(shift, ended_at or transaction.now, ShiftStatus.AUTO_ENDED)
        await push_shift_change(transaction, shift)


async def end_expired_shifts(transaction: Transaction) -> None:
    await auto_end_shifts(transaction, Shift.started_at <= transaction.now - MAX_SHIFT_DURATION)


def close_shift(shift: Shift, ended_at: datetime, status: ShiftStatus) -> None:
    shift.ended_at = min(max(ended_at, shift.started_at), shift.started_at + MAX_SHIFT_DURATION)
    shift.status = status


async def push_shift_change(transaction: Transaction, shift: Shift) -> None:
    message = PushMessage(topic=PushTopic.SHIFT, record_id=shift.id)
    await push_to_members(
        transaction, shift.site_id, message, Role.ADMIN, extra_user_ids=[shift.guard_id]
    )
