from fastapi import APIRouter

from night_patrol.auth import service
from night_patrol.auth.schemas import (
    LoginRequest,
    PasswordResetConfirmation,
    RefreshRequest,
    TokenPair,
)
from night_patrol.core.context import Context, RequestTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(body: LoginRequest, context: Context) -> TokenPair:
    return await service.log_in(context, body)


@router.post("/refresh")
async def refresh_session(body: RefreshRequest, transaction: RequestTransaction) -> TokenPair:
    return await service.refresh_session(transaction, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshRequest, transaction: RequestTransaction) -> None:
    await service.end_session(transaction.session, body.refresh_token)


@router.post("/password-resets/confirm")
async def confirm_password_reset(body: PasswordResetConfirmation, context: Context) -> TokenPair:
    """Accept an invitation or a password reset code, set the password and sign in."""
    return await service.confirm_password_reset(context, body)
