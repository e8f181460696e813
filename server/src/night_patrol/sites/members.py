"""Queries over a site's members."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.core.context import Transaction
from night_patrol.event_stream.schemas import PushMessage
from night_patrol.sites.models import SiteMembership
from night_patrol.users.models import Role, User


def select_active_members(site_id: UUID, *roles: Role) -> Select[User]:
    """The site's current members with one of `roles` who can sign in."""
    return (
        select(User)
        .join(SiteMembership)
        .where(
            SiteMembership.site_id == site_id,
            SiteMembership.is_current,
            User.role.in_(roles),
            User.active,
            User.password_hash.is_not(None),
        )
    )


async def push_to_members(
    transaction: Transaction,
    site_id: UUID,
    message: PushMessage,
    *roles: Role,
    extra_user_ids: Iterable[UUID] = (),
) -> None:
    member_ids = await transaction.session.scalars(
        select_active_members(site_id, *roles).with_only_columns(User.id)
    )
    user_ids = {*member_ids, *extra_user_ids}
    await transaction.push_gateway.send(user_ids, message, session=transaction.session)


async def check_member_at(
    session: AsyncSession, site_id: UUID, user_id: UUID, event_time: datetime
) -> bool:
    """Whether the user is a member now, or left after `event_time`."""
    membership = exists().where(
        SiteMembership.site_id == site_id,
        SiteMembership.user_id == user_id,
        or_(SiteMembership.is_current, SiteMembership.ended_at > event_time),
    )
    return bool(await session.scalar(select(membership)))
