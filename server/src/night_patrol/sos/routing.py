"""Which site an SOS belongs to, and who sees it."""

from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.sites.models import Site, SiteMembership
from night_patrol.sos.models import SosAlert, SosState
from night_patrol.users.models import Role


async def choose_site_id(
    session: AsyncSession, guard_id: UUID, named_site_id: UUID | None
) -> UUID | None:
    """The named site if the guard ever belonged to it, else the current site joined last.

    An archived site has no admin, so it is never chosen.
    """
    is_named_site = SiteMembership.site_id == named_site_id
    return await session.scalar(
        select(SiteMembership.site_id)
        .join(Site)
        .where(
            SiteMembership.user_id == guard_id,
            Site.archived_at.is_(None),
            or_(is_named_site, SiteMembership.is_current),
        )
        .order_by(is_named_site.desc(), SiteMembership.started_at.desc())
        .limit(1)
    )


def select_visible_alerts(caller: Caller) -> Select[SosAlert]:
    if caller.role == Role.GUARD:
        return select(SosAlert).where(SosAlert.guard_id == caller.id)
    is_at_own_site = SosAlert.site_id.in_(caller.site_ids)
    if caller.role == Role.SECRETARY:
        return select(SosAlert).where(is_at_own_site)
    is_open_at_archived_site = (SosAlert.state != SosState.RESOLVED) & SosAlert.site_id.in_(
        select(Site.id).where(Site.archived_at.is_not(None))
    )
    return select(SosAlert).where(
        or_(is_at_own_site, SosAlert.site_id.is_(None), is_open_at_archived_site)
    )
