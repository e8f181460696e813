from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.auth.verification_codes import revoke_codes
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.sites.membership_changes import add_member, remove_member
from night_patrol.sites.service import push_site_change
from night_patrol.users.deactivation import deactivate_user
from night_patrol.users.locks import lock_active_user
from night_patrol.users.models import Role, User
from night_patrol.users.schemas import ProfileUpdate, UserUpdate
from night_patrol.users.scope import (
    list_site_ids,
    require_all_sites_managed,
)


class EmailInUseError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "email_in_use", "email already belongs to an account")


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
        raise EmailInUseError
    return user


async def update_profile(transaction: Transaction, caller: Caller, request: ProfileUpdate) -> User:
    await lock_active_user(transaction.session, caller.id)
    user = await transaction.session.get_one(User, caller.id)
    request.apply_changes(user)
    if request.model_fields_set & {"name", "phone"}:
        await push_contact_change(transaction, user, caller.site_ids)
    return user


async def push_contact_change(
    transaction: Transaction, user: User, site_ids: Iterable[UUID]
) -> None:
    """Guards cache their admins' phone numbers with the site, to call with no network."""
    if user.role == Role.ADMIN:
        for site_id in site_ids:
            await push_site_change(transaction, site_id)


async def update_user(
    transaction: Transaction, admin: Caller, user: User, request: UserUpdate
) -> None:
    former_site_ids = await list_site_ids(transaction.session, user.id)
    if "active" in request.model_fields_set and request.active != user.active:
        await require_all_sites_managed(transaction.session, admin, user.id)
        if request.active:
            user.active = True
        else:
            await deactivate_user(transaction, user)
    if "site_ids" in request.model_fields_set:
        await assign_sites(transaction, admin, user, request.site_ids)
    await push_contact_change(transaction, user, {*former_site_ids, *request.site_ids})


async def assign_sites(
    transaction: Transaction, admin: Caller, user: User, site_ids: Sequence[UUID]
) -> None:
    """Make `site_ids` the user's sites among the admin's. Other admins' sites are untouched."""
    for site_id in site_ids:
        admin.require_site(site_id)
    current_site_ids = admin.site_ids.intersection(
        await list_site_ids(transaction.session, user.id)
    )
    if current_site_ids == set(site_ids):
        return
    for site_id in set(site_ids) - current_site_ids:
        await add_member(transaction, site_id, user.id)
    for site_id in sorted(current_site_ids - set(site_ids)):
        await remove_member(transaction, site_id, user)
    # Whoever saw an open code must not gain the new sites with it.
    await revoke_codes(transaction.session, user.id)
