"""Queries over a site's members."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, any_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from night_patrol.core.context import Transaction
from night_patrol.event_stream.schemas import PushMessage
from night_patrol.sites.models import Site, SiteMembership
from night_patrol.users.models import CAN_SIGN_IN, Role, User


def select_active_members(site_id: UUID, *roles: Role) -> Select[User]:
    """The site's current members with one of `roles` who can sign in."""
    return (
        select(User)
        .join(SiteMembership)
        .where(
            SiteMembership.site_id == site_id,
            SiteMembership.is_current,
            User.role.in_(roles),
            CAN_SIGN_IN,
        )
    )


async def list_responsible_admins(session: AsyncSession, site_id: UUID | None) -> Sequence[User]:
    """The site's admins, or every active admin when there is no site or it was archived."""
    if site_id:
        site_admins = await session.scalars(select_active_members(site_id, Role.ADMIN))
        if admins := site_admins.all():
            return admins
    return (await session.scalars(select(User).where(User.role == Role.ADMIN, CAN_SIGN_IN))).all()


def match_arrived_after_archiving(
    site_id: InstrumentedAttribute[UUID], received_at: InstrumentedAttribute[datetime]
) -> ColumnElement[bool]:
    """Matches a record from a phone that was offline when its site was deleted.

    The site has no admin left, so every admin sees it. The first term lets an index find it.
    """
    archived_ids = select(Site.id).where(Site.archived_at.is_not(None)).correlate(None)
    archived_at = select(Site.archived_at).where(Site.id == site_id).correlate_except(Site)
    return and_(
        site_id == any_(func.array(archived_ids.scalar_subquery())),
        received_at >= archived_at.scalar_subquery(),
    )


async def push_to_responsible_admins(
    transaction: Transaction,
    site_id: UUID | None,
    message: PushMessage,
    extra_user_ids: Iterable[UUID] = (),
) -> None:
    admins = await list_responsible_admins(transaction.session, site_id)
    user_ids = {*(admin.id for admin in admins), *extra_user_ids}
    await transaction.push_gateway.send(user_ids, message, session=transaction.session)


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


async def is_member_at(
    session: AsyncSession, site_id: UUID, user_id: UUID, event_time: datetime
) -> bool:
    """Whether the user is a member now, or left after `event_time`."""
    membership = exists().where(
        SiteMembership.site_id == site_id,
        SiteMembership.user_id == user_id,
        or_(SiteMembership.is_current, SiteMembership.ended_at > event_time),
    )
    return bool(await session.scalar(select(membership)))
