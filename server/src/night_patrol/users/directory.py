"""Reads users for an admin."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, exists, literal, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.attachments.models import Attachment, UploadState
from night_patrol.auth.caller import Caller
from night_patrol.auth.models import CodePurpose, VerificationCode
from night_patrol.core.context import Transaction
from night_patrol.core.pagination import Page, PageRequest, decode_cursor, fetch_sorted_page
from night_patrol.incidents.models import Incident
from night_patrol.shifts.models import Shift, ShiftStatus
from night_patrol.sites.models import SiteMembership
from night_patrol.users.models import CAN_SIGN_IN, NAME_ORDER, User
from night_patrol.users.schemas import (
    UserDetailResponse,
    UserFilter,
    UserName,
    UserResponse,
    UserStatus,
)
from night_patrol.users.scope import HAS_SITE, are_all_sites_managed, select_managed_users

STATUS_CONDITIONS = {
    UserStatus.ACTIVE: CAN_SIGN_IN,
    UserStatus.INVITED: User.active & User.password_hash.is_(None),
    UserStatus.DEACTIVATED: ~User.active,
}

name_key_adapter: TypeAdapter[tuple[str, UUID]] = TypeAdapter(tuple[UserName, UUID])


def select_filtered_users(admin: Caller, user_filter: UserFilter) -> Select[User]:
    query = select_managed_users(admin)
    if user_filter.site_id:
        admin.require_site(user_filter.site_id)
        query = query.where(HAS_SITE.where(SiteMembership.site_id == user_filter.site_id))
    if user_filter.role:
        query = query.where(User.role == user_filter.role)
    if user_filter.status:
        query = query.where(STATUS_CONDITIONS[user_filter.status])
    for word in user_filter.search.split():
        query = query.where(
            or_(*(column.icontains(word, autoescape=True) for column in (User.name, User.email)))
        )
    return query


async def fetch_user_page(
    session: AsyncSession, admin: Caller, user_filter: UserFilter, page: PageRequest
) -> Page[UserResponse]:
    query = select_filtered_users(admin, user_filter).order_by(*NAME_ORDER)
    if page.cursor:
        last_key = decode_cursor(page.cursor, name_key_adapter)
        query = query.where(tuple_(*NAME_ORDER) > tuple_(*map(literal, last_key)))
    users, next_cursor = await fetch_sorted_page(
        session, query, page.limit, lambda user: (user.name, user.id)
    )
    return Page(items=await build_user_responses(session, admin, users), next_cursor=next_cursor)


async def build_user_responses(
    session: AsyncSession, caller: Caller, users: Sequence[User]
) -> list[UserResponse]:
    """`siteIds` holds only the sites that the caller belongs to."""
    memberships = await session.execute(
        select(SiteMembership.user_id, SiteMembership.site_id).where(
            SiteMembership.is_current,
            SiteMembership.user_id.in_([user.id for user in users]),
            SiteMembership.site_id.in_(caller.site_ids),
        )
    )
    site_ids_by_user: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for user_id, site_id in memberships:
        site_ids_by_user[user_id].append(site_id)
    return [
        UserResponse.model_validate(user).model_copy(update={"site_ids": site_ids_by_user[user.id]})
        for user in users
    ]


async def build_user_response(session: AsyncSession, caller: Caller, user: User) -> UserResponse:
    return (await build_user_responses(session, caller, [user]))[0]


async def build_user_detail(
    transaction: Transaction, admin: Caller, user: User
) -> UserDetailResponse:
    session = transaction.session
    is_on_shift = exists().where(Shift.guard_id == user.id, Shift.status == ShiftStatus.ACTIVE)
    has_open_invitation = exists().where(
        VerificationCode.user_id == user.id,
        VerificationCode.purpose == CodePurpose.INVITATION,
        VerificationCode.expires_at > transaction.now,
    )
    has_pending_media = exists().where(
        Incident.guard_id == user.id,
        Attachment.incident_id == Incident.id,
        Attachment.upload_state == UploadState.PENDING,
    )
    result = await session.execute(
        select(
            is_on_shift.label("is_on_shift"),
            has_open_invitation.label("has_open_invitation"),
            has_pending_media.label("has_pending_media"),
        )
    )
    return UserDetailResponse(
        **dict(await build_user_response(session, admin, user)),
        **result.one()._asdict(),
        has_other_sites=not await are_all_sites_managed(session, admin, user.id),
    )
