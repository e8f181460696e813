from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.sites.models import Site


async def lock_site(session: AsyncSession, site_id: UUID) -> None:
    """Serialize checks that count a site's rows, until the transaction ends."""
    await session.execute(select(Site.id).where(Site.id == site_id).with_for_update(key_share=True))
