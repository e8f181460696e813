from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.tokens import UnauthenticatedError
from night_patrol.users.models import User


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize this user's writes until the transaction ends. Foreign key checks still pass."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def lock_active_user(session: AsyncSession, user_id: UUID) -> None:
    """`lock_user` for a write that must not follow a deactivation which held the lock first."""
    query = select(User.id).where(User.id == user_id, User.active).with_for_update(key_share=True)
    if not await session.scalar(query):
        raise UnauthenticatedError("the session was revoked")
