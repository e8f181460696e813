from uuid import UUID

from sqlalchemy import Select, exists, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError, NotFoundError
from night_patrol.deletion_requests.models import DeletionRequest, DeletionState
from night_patrol.event_stream.schemas import PushMessage, PushTopic
from night_patrol.sites.members import push_to_members
from night_patrol.sos.models import SosAlert, SosState
from night_patrol.users.deactivation import require_no_site_left_without_admin
from night_patrol.users.erasure import erase_user
from night_patrol.users.locks import lock_user
from night_patrol.users.models import Role, User
from night_patrol.users.scope import list_site_ids, require_all_sites_managed, select_managed_users


def select_visible_requests(caller: Caller) -> Select[DeletionRequest]:
    if caller.role != Role.ADMIN:
        return select(DeletionRequest).where(DeletionRequest.user_id == caller.id)
    managed_user_ids = select_managed_users(caller).with_only_columns(User.id)
    user_ids = managed_user_ids.union_all(select(literal(caller.id)))
    return select(DeletionRequest).where(DeletionRequest.user_id.in_(user_ids))


async def create_request(transaction: Transaction, user_id: UUID) -> tuple[DeletionRequest, bool]:
    """Return the user's open request and whether this call created it."""
    session = transaction.session
    await lock_user(session, user_id)
    open_query = select(DeletionRequest).filter_by(user_id=user_id, state=DeletionState.OPEN)
    if open_request := await session.scalar(open_query):
        return open_request, False
    user = await session.get_one(User, user_id)
    await require_no_site_left_without_admin(session, user)
    request = DeletionRequest(user=user, requested_at=transaction.now)
    session.add(request)
    await session.flush()
    await push_request_change(transaction, request)
    return request, True


async def lock_open_request(
    session: AsyncSession, admin: Caller, request_id: UUID
) -> DeletionRequest:
    request = await session.scalar(
        select_visible_requests(admin)
        .where(DeletionRequest.id == request_id)
        .with_for_update(key_share=True)
    )
    if not request:
        raise NotFoundError("deletion request", request_id)
    if request.state != DeletionState.OPEN:
        raise ApiError(409, "request_handled", f"deletion request {request_id} is {request.state}")
    return request


async def approve_request(
    transaction: Transaction, admin: Caller, request: DeletionRequest
) -> None:
    await require_all_sites_managed(transaction.session, admin, request.user_id)
    await require_erasable(transaction.session, request.user)
    await complete_request(transaction, request, admin.id)


async def require_erasable(session: AsyncSession, user: User) -> None:
    await require_no_site_left_without_admin(session, user)
    # Erasing would take the name, phone and position from an SOS that nobody has answered.
    active_alert = exists().where(SosAlert.guard_id == user.id, SosAlert.state == SosState.ACTIVE)
    if await session.scalar(select(active_alert)):
        raise ApiError(409, "sos_active", f"user {user.id} has an unacknowledged SOS")


async def complete_request(
    transaction: Transaction, request: DeletionRequest, admin_id: UUID | None
) -> None:
    await push_request_change(transaction, request)
    await erase_user(transaction, request.user)
    request.state = DeletionState.DONE
    request.handled_by = admin_id
    # The reason for an earlier rejection is free text about this user.
    await transaction.session.execute(
        update(DeletionRequest).filter_by(user_id=request.user_id).values(rejection_reason=None)
    )


async def reject_request(
    transaction: Transaction, admin: Caller, request: DeletionRequest, reason: str | None
) -> None:
    request.state = DeletionState.REJECTED
    request.handled_by = admin.id
    request.rejection_reason = reason
    await push_request_change(transaction, request)


async def push_request_change(transaction: Transaction, request: DeletionRequest) -> None:
    message = PushMessage(topic=PushTopic.ACCOUNT, record_id=request.user_id)
    await transaction.push_gateway.send([request.user_id], message, session=transaction.session)
    for site_id in await list_site_ids(transaction.session, request.user_id):
        await push_to_members(transaction, site_id, message, Role.ADMIN)
