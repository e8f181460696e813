"""Who is calling and what they may reach, read from the database on every request."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.models import AuthSession
from night_patrol.auth.tokens import AccessClaims, UnauthenticatedError
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError, NotFoundError
from night_patrol.core.notifications import publish_notification
from night_patrol.sites.models import SiteMembership
from night_patrol.users.models import Role, User


@dataclass(frozen=True)
class Caller:
    id: UUID
    session_id: UUID
    name: str
    role: Role
    site_ids: frozenset[UUID]

    def require_role(self, *roles: Role) -> None:
        if self.role not in roles:
            message = f"role is {self.role}; this request needs {' or '.join(roles)}"
            raise ApiError(403, "forbidden", message)

    def require_site(self, site_id: UUID) -> None:
        if site_id not in self.site_ids:
            raise NotFoundError("site", site_id)


CALLER_QUERY = (
    select(
        User.name,
        User.role,
        func.array(
            select(SiteMembership.site_id)
            .where(SiteMembership.user_id == User.id, SiteMembership.is_current)
            .scalar_subquery()
        ),
    )
    .join(AuthSession)
    .where(User.id == bindparam("user_id"), AuthSession.id == bindparam("session_id"), User.active)
)


async def load_caller(transaction: Transaction, claims: AccessClaims) -> Caller:
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    row = (await transaction.session.execute(CALLER_QUERY, parameters)).first()
    if not row:
        raise UnauthenticatedError("the session was revoked")
    name, role, site_ids = row
    return Caller(claims.user_id, claims.session_id, name, role, frozenset(site_ids))


def build_access_topic(user_id: UUID) -> str:
    return f"access:{user_id}"


async def publish_access_change(session: AsyncSession, user_ids: Iterable[UUID]) -> None:
    """Close these users' WebSockets on commit. Reconnecting checks their access again."""
    await publish_notification(session, map(build_access_topic, user_ids))
