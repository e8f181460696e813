from night_patrol.auth.caller import Caller
from night_patrol.auth.models import CodePurpose
from night_patrol.auth.verification_codes import CODE_LIFETIMES, issue_code
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.mail.service import enqueue_mail, render_mail
from night_patrol.users.directory import build_user_response
from night_patrol.users.erasure import erase_user
from night_patrol.users.models import User
from night_patrol.users.schemas import InvitationResponse, UserInvite
from night_patrol.users.scope import (
    are_all_sites_managed,
    require_all_sites_managed,
)
from night_patrol.users.service import assign_sites, insert_user


async def invite_user(
    transaction: Transaction, admin: Caller, invitation: UserInvite
) -> InvitationResponse:
    user = await insert_user(
        transaction.session,
        invitation.email,
        invitation.name,
        invitation.role,
        invited_by_id=admin.id,
        created_at=transaction.now,
    )
    await assign_sites(transaction, admin, user, invitation.site_ids)
    return await send_invitation(transaction, admin, user)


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
