from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from night_patrol.auth.dependencies import CurrentAdmin, CurrentUser
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.core.pagination import Page, RequestedPage
from night_patrol.core.schemas import constrain_line
from night_patrol.users import directory, invitations, service
from night_patrol.users.models import MAX_EMAIL_LENGTH, Role, User
from night_patrol.users.schemas import (
    InvitationResponse,
    ProfileUpdate,
    UserDetailResponse,
    UserFilter,
    UserInvite,
    UserResponse,
    UserStatus,
    UserUpdate,
)
from night_patrol.users.scope import get_managed_user, lock_managed_user

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(caller: CurrentUser, transaction: RequestTransaction) -> UserResponse:
    user = await transaction.session.get_one(User, caller.id)
    return await directory.build_user_response(transaction.session, caller, user)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, caller: CurrentUser, transaction: RequestTransaction
) -> UserResponse:
    user = await service.update_profile(transaction, caller, body)
    return await directory.build_user_response(transaction.session, caller, user)


@router.get("/users")
async def list_users(
    admin: CurrentAdmin,
    transaction: RequestTransaction,
    page: RequestedPage,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    role: Role | None = None,
    status: UserStatus | None = None,
    search: Annotated[str, constrain_line(MAX_EMAIL_LENGTH, min_length=0), Query()] = "",
) -> Page[UserResponse]:
    """By name."""
    user_filter = UserFilter(site_id, role, status, search)
    return await directory.fetch_user_page(transaction.session, admin, user_filter, page)


@router.post("/users", status_code=201, responses={200: {"model": InvitationResponse}})
async def invite_user(
    body: UserInvite, admin: CurrentAdmin, transaction: RequestTransaction, response: Response
) -> InvitationResponse:
    """A replay mails a new code and voids the first, because only a code's hash is stored."""
    user, is_created = await invitations.create_or_update_invitee(transaction, admin, body)
    response.status_code = get_write_status(is_created)
    return await invitations.send_invitation(transaction, admin, user)


@router.get("/users/{user_id}")
async def get_user(
    user_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> UserDetailResponse:
    user = await get_managed_user(transaction.session, admin, user_id)
    return await directory.build_user_detail(transaction, admin, user)


@router.patch("/users/{user_id}")
async def update_user(
    user_id: UUID, body: UserUpdate, admin: CurrentAdmin, transaction: RequestTransaction
) -> UserResponse:
    user = await lock_managed_user(transaction.session, admin, user_id)
    await service.update_user(transaction, admin, user, body)
    return await directory.build_user_response(transaction.session, admin, user)


@router.post("/users/{user_id}/invitation")
async def resend_invitation(
    user_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> InvitationResponse:
    user = await lock_managed_user(transaction.session, admin, user_id)
    return await invitations.send_invitation(transaction, admin, user)


@router.delete("/users/{user_id}/invitation", status_code=204)
async def revoke_invitation(
    user_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> None:
    user = await lock_managed_user(transaction.session, admin, user_id)
    await invitations.revoke_invitation(transaction, admin, user)
