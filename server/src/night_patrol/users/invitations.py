from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.auth.models import CodePurpose
from night_patrol.auth.verification_codes import CODE_LIFETIMES, issue_code, revoke_codes
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError, IdConflictError
from night_patrol.mail.service import enqueue_mail, render_mail
from night_patrol.users.directory import build_user_response
from night_patrol.users.erasure import erase_user
from night_patrol.users.locks import lock_user
from night_patrol.users.models import User
from night_patrol.users.schemas import InvitationResponse, UserInvite
from night_patrol.users.scope import (
    are_all_sites_managed,
    lock_managed_user,
    require_all_sites_managed,
)
from night_patrol.users.service import EmailInUseError, assign_sites, insert_user


async def create_or_update_invitee(
    transaction: Transaction, admin: Caller, invitation: UserInvite
) -> tuple[User, bool]:
    """Return the invited user and whether this call created them."""
    session = transaction.session
    await lock_user(session, admin.id)
    inviter_query = select(User.invited_by_id).where(User.id == invitation.id)
    stored_row = (await session.execute(inviter_query)).first()
    if not stored_row:
        user = await insert_user(
            session,
            invitation.email,
            invitation.name,
            invitation.role,
            id=invitation.id,
            invited_by_id=admin.id,
            created_at=transaction.now,
        )
    elif stored_row.invited_by_id == admin.id:
        user = await update_invitee(session, admin, invitation)
    else:
        raise IdConflictError(invitation.id)
    await assign_sites(transaction, admin, user, invitation.site_ids)
    return user, stored_row is None


async def update_invitee(session: AsyncSession, admin: Caller, invitation: UserInvite) -> User:
    user = await lock_managed_user(session, admin, invitation.id)
    require_pending_invitation(user)
    await require_all_sites_managed(session, admin, user.id)
    other_owner = exists().where(User.email == invitation.email, User.id != user.id)
    if await session.scalar(select(other_owner)):
        raise EmailInUseError
    # A password reset code may have gone to the former address too.
    await revoke_codes(session, user.id)
    user.email, user.name, user.role = invitation.email, invitation.name, invitation.role
    return user


def require_pending_invitation(user: User) -> None:
    """A code for an account in use would let an admin take it over."""
    if not user.invitation_pending:
        raise ApiError(409, "invitation_accepted", f"user {user.id} has accepted the invitation")


async def send_invitation(
    transaction: Transaction, admin: Caller, user: User
) -> InvitationResponse:
    require_pending_invitation(user)
    if not user.active:
        raise ApiError(409, "user_deactivated", f"user {user.id} must be reactivated first")
    code = await issue_code(transaction, user.id, CodePurpose.INVITATION)
    content = render_mail(
        "invitation",
        "Your Night Patrol invitation",
        name=user.name,
        inviter_name=admin.name,
        code=code,
        lifetime_days=CODE_LIFETIMES[CodePurpose.INVITATION].days,
    )
    await enqueue_mail(transaction, [user], content, related_user_id=user.id)
    may_see_code = await are_all_sites_managed(transaction.session, admin, user.id)
    return InvitationResponse(
        **dict(await build_user_response(transaction.session, admin, user)),
        verification_code=code if may_see_code else None,
    )


async def revoke_invitation(transaction: Transaction, admin: Caller, user: User) -> None:
    """Erases the invited user, so that the address can be invited again."""
    require_pending_invitation(user)
    await require_all_sites_managed(transaction.session, admin, user.id)
    await erase_user(transaction, user)
