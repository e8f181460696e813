from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from night_patrol.auth.caller import Caller, load_caller
from night_patrol.auth.tokens import AccessClaims, UnauthenticatedError, decode_access_token
from night_patrol.core.context import Context, RequestTransaction
from night_patrol.users.models import Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def read_access_claims(credentials: BearerCredentials, context: Context) -> AccessClaims:
    if not credentials:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return decode_access_token(credentials.credentials, context.settings, context.clock())


# For a route that must not hold a connection while it waits. It calls load_caller itself.
VerifiedClaims = Annotated[AccessClaims, Depends(read_access_claims)]


def require_caller(*roles: Role) -> Callable[..., Awaitable[Caller]]:
    async def get_caller(claims: VerifiedClaims, transaction: RequestTransaction) -> Caller:
        caller = await load_caller(transaction, claims)
        caller.require_role(*roles)
        return caller

    return get_caller


CurrentUser = Annotated[Caller, Depends(require_caller(*Role))]
CurrentAdmin = Annotated[Caller, Depends(require_caller(Role.ADMIN))]
CurrentGuard = Annotated[Caller, Depends(require_caller(Role.GUARD))]
CurrentAdminOrGuard = Annotated[Caller, Depends(require_caller(Role.ADMIN, Role.GUARD))]
CurrentAdminOrSecretary = Annotated[Caller, Depends(require_caller(Role.ADMIN, Role.SECRETARY))]
