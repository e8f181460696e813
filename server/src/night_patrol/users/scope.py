"""Which users an admin manages."""

from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from night_patrol.auth.caller import Caller
from night_patrol.core.errors import ApiError, NotFoundError
from night_patrol.sites.models import SiteMembership
from night_patrol.users.locks import lock_user
from night_patrol.users.models import User

# Matches a user who belongs to a site. Narrow it with `.where`.
HAS_SITE = exists().where(SiteMembership.user_id == User.id, SiteMembership.is_current)


def select_managed_users(admin: Caller) -> Select[User]:
    """The members of the admin's sites, and users whom the admin invited and who have no site.

    Every admin manages a user with no site whose inviter is no longer active, or nobody would.
    """
    member_ids = select(SiteMembership.user_id).where(
        SiteMembership.is_current, SiteMembership.site_id.in_(admin.site_ids)
    )
    inviter = aliased(User)
    inviter_ids = select(inviter.id).where((inviter.id == admin.id) | ~inviter.active)
    invited_ids = select(User.id).where(User.invited_by_id.in_(inviter_ids), ~HAS_SITE)
    # With OR in place of the union, PostgreSQL would test every user of the firm.
    managed_ids = member_ids.union_all(invited_ids)
    return select(User).where(User.deleted_at.is_(None), User.id.in_(managed_ids))


async def get_managed_user(session: AsyncSession, admin: Caller, user_id: UUID) -> User:
    user = await session.scalar(select_managed_users(admin).where(User.id == user_id))
    if not user:
        raise NotFoundError("user", user_id)
    return user


async def lock_managed_user(session: AsyncSession, admin: Caller, user_id: UUID) -> User:
    await lock_user(session, user_id)
    return await get_managed_user(session, admin, user_id)


async def list_site_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Sorted, so that transactions lock sites in the same order."""
    site_ids = await session.scalars(
        select(SiteMembership.site_id).where(
            SiteMembership.user_id == user_id, SiteMembership.is_current
        )
    )
    return sorted(site_ids)


async def are_all_sites_managed(session: AsyncSession, admin: Caller, user_id: UUID) -> bool:
    return admin.site_ids.issuperset(await list_site_ids(session, user_id))


async def require_all_sites_managed(session: AsyncSession, admin: Caller, user_id: UUID) -> None:
    """For an action on the whole account, which would also affect another admin's site."""
    if not await are_all_sites_managed(session, admin, user_id):
        message = f"user {user_id} also belongs to a site that the caller does not administer"
        raise ApiError(403, "user_has_other_sites", message)
