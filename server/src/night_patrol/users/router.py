from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import exists

from night_patrol.auth.dependencies import CurrentAdmin, CurrentUser
from night_patrol.core.context import RequestTransaction
from night_patrol.core.pagination import Page, RequestedPage, fetch_page
from night_patrol.sites.models import SiteMembership
from night_patrol.users import service
from night_patrol.users.models import User
from night_patrol.users.schemas import (
    InvitationResponse,
    ProfileUpdate,
    UserInvite,
    UserResponse,
    UserUpdate,
)

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(caller: CurrentUser, transaction: RequestTransaction) -> UserResponse:
    user = await transaction.session.get_one(User, caller.id)
    return await service.build_user_response(transaction.session, caller, user)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, caller: CurrentUser, transaction: RequestTransaction
) -> UserResponse:
    user = await transaction.session.get_one(User, caller.id)
    body.apply_changes(user)
    return await service.build_user_response(transaction.session, caller, user)


@router.get("/users")
async def list_users(
    admin: CurrentAdmin,
    transaction: RequestTransaction,
    page: RequestedPage,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> Page[UserResponse]:
    query = service.select_managed_users(admin)
    if site_id:
        admin.require_site(site_id)
        query = query.where(
            exists().where(
                SiteMembership.user_id == User.id,
                SiteMembership.site_id == site_id,
                SiteMembership.is_current,
            )
        )
    users, next_cursor = await fetch_page(
        transaction.session, query, User.created_at, User.id, page
    )
    items = await service.build_user_responses(transaction.session, admin, users)
    return Page(items=items, next_cursor=next_cursor)


@router.post("/users", status_code=201)
async def invite_user(
    body: UserInvite, admin: CurrentAdmin, transaction: RequestTransaction
) -> InvitationResponse:
    user, code = await service.invite_user(transaction, admin, body)
    response = await service.build_user_response(transaction.session, admin, user)
    return InvitationResponse(**dict(response), verification_code=code)


@router.patch("/users/{user_id}")
async def update_user(
    user_id: UUID, body: UserUpdate, admin: CurrentAdmin, transaction: RequestTransaction
) -> UserResponse:
    user = await service.get_managed_user(transaction.session, admin, user_id)
    if "site_ids" in body.model_fields_set:
        await service.assign_sites(transaction, admin, user, body.site_ids)
    return await service.build_user_response(transaction.session, admin, user)
