from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.errors import IdConflictError
from night_patrol.event_stream.schemas import PushMessage, PushTopic
from night_patrol.sites.members import push_to_members
from night_patrol.sites.membership_changes import add_member, end_memberships
from night_patrol.sites.models import Site, SiteMembership
from night_patrol.sites.schemas import SiteContact, SiteCreate, SiteResponse, SiteUpdate
from night_patrol.users.locks import lock_user
from night_patrol.users.models import Role, User
from night_patrol.users.scope import list_site_ids


async def get_site(session: AsyncSession, caller: Caller, site_id: UUID) -> Site:
    caller.require_site(site_id)
    return await session.get_one(Site, site_id)


async def create_or_update_site(
    transaction: Transaction, admin_id: UUID, request: SiteCreate
) -> tuple[Site, bool]:
    """Return the site and whether this call created it."""
    session = transaction.session
    await lock_user(session, admin_id)
    site = await session.get(Site, request.id)
    if not site:
        return await create_site(transaction, admin_id, request), True
    # `Caller.site_ids` was read before the lock, so it lacks a concurrent attempt's site.
    if site.id not in await list_site_ids(session, admin_id):
        raise IdConflictError(request.id)
    await update_site(transaction, site, SiteUpdate(**request.model_dump(exclude={"id"})))
    return site, False


async def create_site(transaction: Transaction, admin_id: UUID, request: SiteCreate) -> Site:
    site = Site(**dict(request), created_at=transaction.now)
    transaction.session.add(site)
    await transaction.session.flush()
    await add_member(transaction, site.id, admin_id)
    return site


async def update_site(transaction: Transaction, site: Site, request: SiteUpdate) -> None:
    request.apply_changes(site)
    await push_site_change(transaction, site.id)


async def archive_site(transaction: Transaction, site: Site) -> None:
    site.archived_at = transaction.now
    await end_memberships(transaction, site.id)


async def push_site_change(transaction: Transaction, site_id: UUID) -> None:
    message = PushMessage(topic=PushTopic.SITE, record_id=site_id)
    await push_to_members(transaction, site_id, message, *Role)


async def build_site_responses(
    session: AsyncSession, site_ids: Collection[UUID]
) -> list[SiteResponse]:
    sites = await session.scalars(select(Site).where(Site.id.in_(site_ids)).order_by(Site.name))
    responses = {site.id: SiteResponse.model_validate(site) for site in sites}
    members = await session.execute(
        select(SiteMembership.site_id, User.id, User.role, User.name, User.phone)
        .join(User)
        .where(SiteMembership.site_id.in_(site_ids), SiteMembership.is_current, User.active)
        .order_by(SiteMembership.started_at)
    )
    for site_id, user_id, role, name, phone in members:
        response = responses[site_id]
        match role:
            case Role.GUARD:
                response.guard_ids.append(user_id)
            case Role.SECRETARY:
                response.secretary_ids.append(user_id)
            case Role.ADMIN:
                response.admin_ids.append(user_id)
                if phone:
                    response.admin_contacts.append(SiteContact(id=user_id, name=name, phone=phone))
    return list(responses.values())


async def build_site_response(session: AsyncSession, site_id: UUID) -> SiteResponse:
    return (await build_site_responses(session, [site_id]))[0]
