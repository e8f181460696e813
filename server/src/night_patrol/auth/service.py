import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import publish_access_change
from night_patrol.auth.models import AuthSession
from night_patrol.auth.passwords import hash_password, verify_password
from night_patrol.auth.schemas import LoginRequest, PasswordResetConfirmation, TokenPair
from night_patrol.auth.tokens import UnauthenticatedError, encode_access_token
from night_patrol.auth.verification_codes import get_code_owner, void_codes
from night_patrol.core.context import AppContext, Transaction
from night_patrol.core.errors import ApiError
from night_patrol.sites.models import SiteMembership
from night_patrol.users.models import User

SESSION_LIFETIME = timedelta(days=30)


async def log_in(context: AppContext, request: LoginRequest) -> TokenPair:
    """Uses two transactions, so that no connection is held while argon2 runs."""
    async with context.begin_transaction() as transaction:
        user = await transaction.session.scalar(
            select(User).where(User.email == request.email, User.active)
        )
    is_correct = await verify_password(request.password, user.password_hash if user else None)
    if not user or not is_correct:
        raise ApiError(401, "invalid_credentials", "email or password is incorrect")
    async with context.begin_transaction() as transaction:
        return await start_session(transaction, user)


async def confirm_password_reset(
    context: AppContext, request: PasswordResetConfirmation
) -> TokenPair:
    """Checks the code before argon2 runs, and again under the lock that consumes it."""
    async with context.begin_transaction() as transaction:
        await get_code_owner(transaction, request.email, request.verification_code)
    password_hash = await hash_password(request.password)
    async with context.begin_transaction() as transaction:
        user = await get_code_owner(transaction, request.email, request.verification_code)
        user.password_hash = password_hash
        await void_codes(transaction.session, user.id)
        await revoke_sessions(transaction.session, user.id)
        return await start_session(transaction, user)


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


async def revoke_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    await publish_access_change(session, [user_id])


async def build_token_pair(
    transaction: Transaction, user: User, session_id: UUID, refresh_token: str
) -> TokenPair:
    site_ids = await transaction.session.scalars(
        select(SiteMembership.site_id).where(
            SiteMembership.user_id == user.id, SiteMembership.is_current
        )
    )
    access_token = encode_access_token(
        user, session_id, site_ids, transaction.settings, transaction.now
    )
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()
