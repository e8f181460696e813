from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.errors import NotFoundError
from night_patrol.core.guard_records import find_replayed_record
from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.emergency_responses.schemas import EmergencyResponseCreate
from night_patrol.event_stream.schemas import PushMessage, PushTopic
from night_patrol.shifts.record_times import require_time_in_shift
from night_patrol.shifts.service import get_shift
from night_patrol.sites.members import (
    match_arrived_after_archiving,
    push_to_responsible_admins,
)
from night_patrol.users.locks import lock_user
from night_patrol.users.models import Role


def select_visible_responses(caller: Caller) -> Select[EmergencyResponse]:
    query = select(EmergencyResponse).options(
        joinedload(EmergencyResponse.ack_admin),
        joinedload(EmergencyResponse.guard),
        joinedload(EmergencyResponse.shift),
        joinedload(EmergencyResponse.site),
    )
    if caller.role == Role.GUARD:
        return query.where(EmergencyResponse.guard_id == caller.id)
    is_visible: ColumnElement[bool] = EmergencyResponse.site_id.in_(caller.site_ids)
    if caller.role == Role.ADMIN:
        is_visible |= match_arrived_after_archiving(
            EmergencyResponse.site_id, EmergencyResponse.received_at
        )
    return query.where(is_visible)


async def get_response(
    session: AsyncSession, caller: Caller, response_id: UUID
) -> EmergencyResponse:
    response = await session.scalar(
        select_visible_responses(caller)
        .where(EmergencyResponse.id == response_id)
        .execution_options(populate_existing=True)
    )
    if not response:
        raise NotFoundError("response", response_id)
    return response


async def create_response(
    transaction: Transaction, guard: Caller, request: EmergencyResponseCreate
) -> bool:
    """Store the response and alert the site's admins. Return False for a replay."""
    session = transaction.session
    await lock_user(session, guard.id)
    if await find_replayed_record(session, EmergencyResponse, request.id, guard.id):
        return False

    shift = await get_shift(session, guard, request.shift_id)
    require_time_in_shift(shift, "sentAt", request.sent_at)
    session.add(
        EmergencyResponse(
            **dict(request) | {"note": request.note or None},
            guard_id=guard.id,
            site_id=shift.site_id,
            received_at=transaction.now,
        )
    )
    message = PushMessage(topic=PushTopic.EMERGENCY_RESPONSE, record_id=request.id, is_alert=True)
    await push_to_responsible_admins(transaction, shift.site_id, message)
    return True


async def acknowledge_response(transaction: Transaction, admin: Caller, response_id: UUID) -> None:
    """The first acknowledgement stands."""
    response = await get_response(transaction.session, admin, response_id)
    await transaction.session.execute(
        update(EmergencyResponse)
        .where(EmergencyResponse.id == response.id, EmergencyResponse.ack_at.is_(None))
        .values(ack_by=admin.id, ack_at=transaction.now)
    )
    message = PushMessage(topic=PushTopic.EMERGENCY_RESPONSE, record_id=response.id)
    await push_to_responsible_admins(
        transaction, response.site_id, message, extra_user_ids=[response.guard_id]
    )
