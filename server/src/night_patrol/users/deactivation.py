from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.sessions import revoke_sessions
from night_patrol.auth.verification_codes import revoke_codes
from night_patrol.core.context import Transaction
from night_patrol.shifts.models import Shift
from night_patrol.shifts.service import auto_end_shifts
from night_patrol.sites.membership_changes import require_another_admin
from night_patrol.sos.closure import close_acknowledged_alerts
from night_patrol.users.models import Role, User
from night_patrol.users.scope import list_site_ids


async def require_no_site_left_without_admin(session: AsyncSession, user: User) -> None:
    if user.role == Role.ADMIN:
        for site_id in await list_site_ids(session, user.id):
            await require_another_admin(session, site_id, user.id)


async def deactivate_user(transaction: Transaction, user: User) -> None:
    """End the user's access at once."""
    session = transaction.session
    await require_no_site_left_without_admin(session, user)
    user.active = False
    user.push_token = None
    await revoke_sessions(session, user.id)
    await revoke_codes(session, user.id)
    await auto_end_shifts(transaction, Shift.guard_id == user.id)
    await close_acknowledged_alerts(transaction, user.id)
