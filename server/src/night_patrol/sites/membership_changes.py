from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import publish_access_change
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.shifts.models import Shift
from night_patrol.shifts.service import auto_end_shifts
from night_patrol.sites.locks import lock_site
from night_patrol.sites.members import select_active_members
from night_patrol.sites.models import SiteMembership
from night_patrol.users.models import Role, User


async def add_member(transaction: Transaction, site_id: UUID, user_id: UUID) -> None:
    transaction.session.add(
        SiteMembership(site_id=site_id, user_id=user_id, started_at=transaction.now)
    )
    await publish_access_change(transaction.session, [user_id])


async def remove_member(transaction: Transaction, site_id: UUID, user: User) -> None:
    if user.role == Role.ADMIN:
        await require_another_admin(transaction.session, site_id, user.id)
    await end_memberships(transaction, site_id, user.id)


async def end_memberships(
    transaction: Transaction, site_id: UUID, user_id: UUID | None = None
) -> None:
    """End one user's membership, or everyone's, with their active shifts and sockets."""
    query = update(SiteMembership).where(
        SiteMembership.site_id == site_id, SiteMembership.is_current
    )
    if user_id:
        query = query.where(SiteMembership.user_id == user_id)
    result = await transaction.session.scalars(
        query.values(ended_at=transaction.now).returning(SiteMembership.user_id)
    )
    user_ids = result.all()
    await auto_end_shifts(transaction, Shift.site_id == site_id, Shift.guard_id.in_(user_ids))
    await publish_access_change(transaction.session, user_ids)


async def require_another_admin(session: AsyncSession, site_id: UUID, admin_id: UUID) -> None:
    await lock_site(session, site_id)
    other_admins = select_active_members(site_id, Role.ADMIN).where(User.id != admin_id)
    if not await session.scalar(select(other_admins.exists())):
        raise ApiError(409, "last_admin", f"user {admin_id} is the last admin of site {site_id}")
