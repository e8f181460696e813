from uuid import uuid4

import pytest

from night_patrol.mail.models import OutboxMail
from night_patrol.sites.membership_changes import end_memberships
from night_patrol.users.models import Role


async def test_sos_rings_the_admins_of_its_site_only(
    raise_sos, admin, secretary, factory, push_gateway
):
    await factory.create_user(Role.ADMIN, await factory.create_site())

    await raise_sos()

    assert [ids for ids, message in push_gateway.sends if message.is_alert] == [{admin.id}]


async def test_site_of_the_shift_overrides_the_named_site(raise_sos, shift, site):
    alert = await raise_sos(shiftId=str(shift.id), siteId=str(uuid4()))

    assert (alert["siteId"], alert["shiftId"]) == (str(site.id), str(shift.id))


async def test_sos_goes_to_a_named_site_that_the_guard_left(raise_sos, context, factory, site):
    guard = await factory.create_user(Role.GUARD, site, await factory.create_site())
    async with context.begin_transaction() as transaction:
        await end_memberships(transaction, site.id, guard.id)

    assert (await raise_sos(guard))["siteId"] == str(site.id)


@pytest.mark.parametrize("is_named", [True, False])
async def test_sos_falls_back_to_a_current_site(raise_sos, factory, site, is_named):
    foreign_site = await factory.create_site()

    alert = await raise_sos(siteId=str(foreign_site.id) if is_named else None)

    assert alert["siteId"] == str(site.id)


async def test_sos_of_a_guard_with_no_site_reaches_every_active_admin(raise_sos, factory, admin):
    other_admin = await factory.create_user(Role.ADMIN)
    await factory.create_user(Role.ADMIN, active=False)

    await raise_sos(await factory.create_user(Role.GUARD))

    mails = await factory.fetch_records(OutboxMail)
    assert {mail.recipient_id for mail in mails} == {admin.id, other_admin.id}
