"""Proving and changing a password. No connection is held while argon2 runs."""

from datetime import timedelta

from sqlalchemy import select

from night_patrol.auth.caller import load_caller
from night_patrol.auth.models import CodePurpose
from night_patrol.auth.passwords import hash_password, verify_password
from night_patrol.auth.schemas import (
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
    TokenPair,
)
from night_patrol.auth.sessions import revoke_sessions, start_session
from night_patrol.auth.throttling import (
    Attempt,
    clear_attempts,
    count_attempt,
    enforce_attempt_limit,
    throttle_failures,
)
from night_patrol.auth.tokens import AccessClaims
from night_patrol.auth.verification_codes import (
    CODE_LIFETIMES,
    get_code_owner,
    issue_code,
    revoke_codes,
)
from night_patrol.core.context import AppContext, Transaction
from night_patrol.core.errors import ApiError
from night_patrol.mail.service import enqueue_mail, render_mail
from night_patrol.users.locks import lock_user
from night_patrol.users.models import User

PASSWORD_ACTION = "password"


async def find_active_user(transaction: Transaction, email: str) -> User | None:
    return await transaction.session.scalar(select(User).where(User.email == email, User.active))


async def log_in(context: AppContext, request: LoginRequest, client_ip: str) -> TokenPair:
    refusal = ApiError(401, "invalid_credentials", "email or password is incorrect")
    async with throttle_failures(context, Attempt(PASSWORD_ACTION, request.email, client_ip)):
        async with context.begin_transaction() as transaction:
            user = await find_active_user(transaction, request.email)
        is_correct = await verify_password(request.password, user.password_hash if user else None)
        if not user or not is_correct:
            raise refusal
        async with context.begin_transaction() as transaction:
            # The password may have been changed, or the user deactivated, while argon2 ran.
            await lock_user(transaction.session, user.id)
            current_user = await find_active_user(transaction, request.email)
            if not current_user or current_user.password_hash != user.password_hash:
                raise refusal
            await clear_attempts(transaction, PASSWORD_ACTION, request.email)
            return await start_session(transaction, user)


async def change_password(
    context: AppContext, claims: AccessClaims, request: PasswordChange, client_ip: str
) -> None:
    async with context.begin_transaction() as transaction:
        await load_caller(transaction, claims)
        user = await transaction.session.get_one(User, claims.user_id)
    async with throttle_failures(context, Attempt(PASSWORD_ACTION, user.email or "", client_ip)):
        if not await verify_password(request.current_password, user.password_hash):
            raise ApiError(422, "wrong_password", "currentPassword is incorrect")
        password_hash = await hash_password(request.new_password)
    async with context.begin_transaction() as transaction:
        await lock_user(transaction.session, user.id)
        await load_caller(transaction, claims)
        user = await transaction.session.get_one(User, claims.user_id)
        user.password_hash = password_hash
        await revoke_codes(transaction.session, user.id)
        await revoke_sessions(transaction.session, user.id, kept_session_id=claims.session_id)


async def request_password_reset(transaction: Transaction, email: str, client_ip: str) -> None:
    """Behaves the same for the caller whether or not `email` has an account."""
    attempt = Attempt("reset_request", email, client_ip)
    await enforce_attempt_limit(transaction, attempt)
    # The counter's row lock also serializes concurrent requests for one address.
    await count_attempt(transaction, attempt)
    if user := await find_active_user(transaction, email):
        content = render_mail(
            "password_reset",
            "Your Night Patrol password code",
            name=user.name,
            code=await issue_code(transaction, user.id, CodePurpose.PASSWORD_RESET),
            lifetime_minutes=CODE_LIFETIMES[CodePurpose.PASSWORD_RESET] // timedelta(minutes=1),
        )
        await enqueue_mail(transaction, [user], content, related_user_id=user.id)


async def confirm_password_reset(
    context: AppContext, request: PasswordResetConfirmation, client_ip: str
) -> TokenPair:
    """Checks the code before argon2 runs, and again under the lock that consumes it."""
    async with throttle_failures(context, Attempt("code", request.email, client_ip)):
        async with context.begin_transaction() as transaction:
            await get_code_owner(transaction, request.email, request.verification_code)
        password_hash = await hash_password(request.password)
    async with context.begin_transaction() as transaction:
        user = await get_code_owner(transaction, request.email, request.verification_code)
        user.password_hash = password_hash
        await revoke_codes(transaction.session, user.id)
        await revoke_sessions(transaction.session, user.id)
        await clear_attempts(transaction, PASSWORD_ACTION, request.email)
        return await start_session(transaction, user)
