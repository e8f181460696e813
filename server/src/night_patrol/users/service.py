from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.auth.models import CodePurpose
from night_patrol.auth.verification_codes import CODE_LIFETIMES, issue_code, void_codes
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError, NotFoundError
from night_patrol.mail.service import enqueue_mail, render_mail
from night_patrol.sites.membership_changes import add_member, remove_member
from night_patrol.sites.models import SiteMembership
from night_patrol.users.locks import lock_user
from night_patrol.users.models import Role, User
from night_patrol.users.schemas import UserInvite, UserResponse


def select_managed_users(admin: Caller) -> Select[User]:
    """The members of the admin's sites, and users whom the admin invited and who have no site."""
    has_site = exists().where(SiteMembership.user_id == User.id, SiteMembership.is_current)
    return select(User).where(
        User.deleted_at.is_(None),
        or_(
            has_site.where(SiteMembership.site_id.in_(admin.site_ids)),
            (User.invited_by_id == admin.id) & ~has_site,
        ),
    )


async def get_managed_user(session: AsyncSession, admin: Caller, user_id: UUID) -> User:
    await lock_user(session, user_id)
    user = await session.scalar(select_managed_users(admin).where(User.id == user_id))
    if not user:
        raise NotFoundError("user", user_id)
    return user


async def build_user_responses(
    session: AsyncSession, caller: Caller, users: Sequence[User]
) -> list[UserResponse]:
    """`siteIds` holds only the sites that the caller belongs to."""
    memberships = await session.execute(
        select(SiteMembership.user_id, SiteMembership.site_id).where(
            SiteMembership.is_current,
            SiteMembership.user_id.in_([user.id for user in users]),
            SiteMembership.site_id.in_(caller.site_ids),
        )
    )
    site_ids_by_user: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for user_id, site_id in memberships:
        site_ids_by_user[user_id].append(site_id)
    return [
        UserResponse.model_validate(user).model_copy(update={"site_ids": site_ids_by_user[user.id]})
        for user in users
    ]


async def build_user_response(session: AsyncSession, caller: Caller, user: User) -> UserResponse:
    return (await build_user_responses(session, caller, [user]))[0]


async def insert_user(
    session: AsyncSession, email: str, name: str, role: Role, **columns: object
) -> User:
    user = await session.scalar(
        insert(User)
        .values(email=email, name=name, role=role, **columns)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if not user:
        raise ApiError(409, "email_in_use", "email already belongs to an account")
    return user


async def invite_user(
    transaction: Transaction, admin: Caller, invitation: UserInvite
) -> tuple[User, str]:
    """Return the new user and the verification code, which is also e-mailed."""
    user = await insert_user(
        transaction.session,
        invitation.email,
        invitation.name,
        invitation.role,
        invited_by_id=admin.id,
        created_at=transaction.now,
    )
    await assign_sites(transaction, admin, user, invitation.site_ids)
    return user, await send_invitation(transaction, admin, user)


async def send_invitation(transaction: Transaction, admin: Caller, user: User) -> str:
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
    return code


async def assign_sites(
    transaction: Transaction, admin: Caller, user: User, site_ids: Sequence[UUID]
) -> None:
    """Make `site_ids` the user's sites among the admin's. Other admins' sites are untouched."""
    for site_id in site_ids:
        admin.require_site(site_id)
    current_site_ids = set(
        await transaction.session.scalars(
            select(SiteMembership.site_id).where(
                SiteMembership.user_id == user.id,
                SiteMembership.is_current,
                SiteMembership.site_id.in_(admin.site_ids),
            )
        )
    )
    if current_site_ids == set(site_ids):
        return
    for site_id in set(site_ids) - current_site_ids:
        await add_member(transaction, site_id, user.id)
    for site_id in sorted(current_site_ids - set(site_ids)):
        await remove_member(transaction, site_id, user)
    # Whoever saw an open code must not gain the new sites with it.
    await void_codes(transaction.session, user.id)
