import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import publish_access_change
from night_patrol.auth.models import AuthSession
from night_patrol.auth.schemas import TokenPair
from night_patrol.auth.tokens import UnauthenticatedError, encode_access_token
from night_patrol.core.context import Transaction
from night_patrol.users.models import User
from night_patrol.users.scope import list_site_ids

SESSION_LIFETIME = timedelta(days=30)


async def start_session(transaction: Transaction, user: User) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=hash_refresh_token(refresh_token),
        expires_at=transaction.now + SESSION_LIFETIME,
    )
    transaction.session.add(auth_session)
    await transaction.session.flush()
    return await build_token_pair(transaction, user, auth_session.id, refresh_token)


async def refresh_session(transaction: Transaction, refresh_token: str) -> TokenPair:
    """The refresh token is not rotated, so it still works when a reply is lost."""
    result = await transaction.session.execute(
        select(AuthSession, User)
        .join(User)
        .where(
            AuthSession.refresh_token_hash == hash_refresh_token(refresh_token),
            AuthSession.expires_at > transaction.now,
            User.active,
        )
        .with_for_update(of=AuthSession)
    )
    row = result.first()
    if not row:
        raise UnauthenticatedError("refreshToken is unknown, expired or revoked")
    auth_session, user = row
    auth_session.expires_at = transaction.now + SESSION_LIFETIME
    return await build_token_pair(transaction, user, auth_session.id, refresh_token)


async def end_session(session: AsyncSession, refresh_token: str) -> None:
    user_ids = await session.scalars(
        delete(AuthSession)
        .where(AuthSession.refresh_token_hash == hash_refresh_token(refresh_token))
        .returning(AuthSession.user_id)
    )
    await publish_access_change(session, user_ids)


async def revoke_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
    )
    await publish_access_change(session, [user_id])


async def build_token_pair(
    transaction: Transaction, user: User, session_id: UUID, refresh_token: str
) -> TokenPair:
    site_ids = await list_site_ids(transaction.session, user.id)
    access_token = encode_access_token(
        user, session_id, site_ids, transaction.settings, transaction.now
    )
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()
