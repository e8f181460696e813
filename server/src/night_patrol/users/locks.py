from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.users.models import User


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize this user's writes until the transaction ends. Foreign key checks still pass."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
