from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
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


def decode_access_token(token: str, settings: Settings, now: datetime) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            # PyJWT compares times with the system clock; `exp` is compared with `now` below.
            options={"require": ["exp", "sid", "sub"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("access token is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthenticatedError("access token has expired")
    return AccessClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
