from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from night_patrol.core.errors import ApiError
from night_patrol.core.settings import Settings
from night_patrol.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
# The token travels in a header, which proxies limit to 8 KB. GET /me has the complete list.
MAX_SITE_IDS_IN_TOKEN = 100


class UnauthenticatedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "unauthenticated", message, {"WWW-Authenticate": "Bearer"})


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    session_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_access_token(
    user: User, session_id: UUID, site_ids: Iterable[UUID], settings: Settings, now: datetime
) -> str:
    """`role` and `siteIds` are for the app's routing. The server reads both from the database."""
    claims = {
        "sub": str(user.id),
        "sid": str(session_id),
        "role": user.role,
        "siteIds": [str(site_id) for site_id in site_ids][:MAX_SITE_IDS_IN_TOKEN],
        "iat": now,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


@lru_cache(maxsize=20_000)
def verify_access_token(token: str, secret: str) -> tuple[AccessClaims, float]:
    """Return the claims and `exp`. Cached, because a phone repeats its token for 15 minutes."""
    try:
        claims = jwt.decode(
            token,
            jwt.Key.load(secret, ALGORITHM),
            algorithms=[ALGORITHM],
            # PyJWT compares times with the system clock; the caller compares `exp` with its own.
            options={"require": ["exp", "sid", "sub"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("access token is invalid") from error
    return AccessClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"])), claims["exp"]


def decode_access_token(token: str, settings: Settings, now: datetime) -> AccessClaims:
    claims, expiry = verify_access_token(token, settings.jwt_secret.get_secret_value())
    if expiry <= now.timestamp():
        raise UnauthenticatedError("access token has expired")
    return claims
