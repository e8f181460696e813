from typing import Annotated

from fastapi import APIRouter, Depends, Request

from night_patrol.auth import credentials, sessions
from night_patrol.auth.dependencies import VerifiedClaims
from night_patrol.auth.schemas import (
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    TokenPair,
)
from night_patrol.core.context import Context, RequestTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_client_ip(request: Request) -> str:
    """Behind a trusted proxy, uvicorn has already replaced it with X-Forwarded-For."""
    return request.client.host if request.client else ""


ClientIp = Annotated[str, Depends(get_client_ip)]


@router.post("/login")
async def log_in(body: LoginRequest, context: Context, client_ip: ClientIp) -> TokenPair:
    return await credentials.log_in(context, body, client_ip)


@router.post("/refresh")
async def refresh_session(body: RefreshRequest, transaction: RequestTransaction) -> TokenPair:
    return await sessions.refresh_session(transaction, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshRequest, transaction: RequestTransaction) -> None:
    await sessions.end_session(transaction.session, body.refresh_token)


@router.post("/password", status_code=204)
async def change_password(
    body: PasswordChange, claims: VerifiedClaims, context: Context, client_ip: ClientIp
) -> None:
    """Change the caller's password and revoke their other sessions."""
    await credentials.change_password(context, claims, body, client_ip)


@router.post("/password-resets", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, transaction: RequestTransaction, client_ip: ClientIp
) -> None:
    await credentials.request_password_reset(transaction, body.email, client_ip)


@router.post("/password-resets/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation, context: Context, client_ip: ClientIp
) -> TokenPair:
    """Accept an invitation or a password reset code, set the password and sign in."""
    return await credentials.confirm_password_reset(context, body, client_ip)
