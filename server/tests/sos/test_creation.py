import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from night_patrol.mail.models import OutboxMail
from night_patrol.sites.membership_changes import end_memberships
from night_patrol.sites.models import Site
from night_patrol.sos.models import SosAlert
from night_patrol.users.models import Role


async def archive_site(context, site):
    async with context.begin_transaction() as transaction:
        await end_memberships(transaction, site.id)
        await transaction.session.execute(
            update(Site).where(Site.id == site.id).values(archived_at=transaction.now)
        )


async def list_open_ids(client, user):
    response = await client.get("/sos", params={"isOpen": True}, auth=user)
    return [alert["id"] for alert in response.json()["items"]]


async def test_sos_needs_no_shift(raise_sos):
    alert = await raise_sos()

    assert (alert["state"], alert["shiftId"]) == ("active", None)


async def test_sos_rings_the_admins_of_its_site_only(
    raise_sos, admin, secretary, factory, push_gateway
):
    await factory.create_user(Role.ADMIN, await factory.create_site())

    await raise_sos()

    assert [ids for ids, message in push_gateway.sends if message.is_alert] == [{admin.id}]


async def test_concurrent_replays_store_one_alert_and_one_mail(raise_sos, admin, factory):
    alert_id = str(uuid4())

    await asyncio.gather(*(raise_sos(id=alert_id) for _ in range(3)))

    assert await factory.count_records(SosAlert) == 1
    assert await factory.count_records(OutboxMail) == 1


@pytest.mark.parametrize("position", [{"lat": 91}, {"lng": None}, {"lat": "north"}])
async def test_invalid_position_is_stored_as_null(raise_sos, position):
    alert = await raise_sos(**position)

    assert (alert["lat"], alert["lng"], alert["positionAt"]) == (None, None, None)


@pytest.mark.parametrize("shift_id", ["7d0c4f0e-5a43-4f6b-9d55-0f6f0e4a1c11", "not-a-uuid"])
async def test_unseen_shift_is_stored_as_null(raise_sos, shift_id):
    assert (await raise_sos(shiftId=shift_id))["shiftId"] is None


async def test_invalid_start_time_becomes_the_arrival_time(raise_sos):
    alert = await raise_sos(startedAt="0001-01-01T00:00:00Z")

    assert alert["startedAt"] == alert["receivedAt"]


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


async def test_sos_that_names_an_archived_site_is_visible(raise_sos, client, context, admin, site):
    await archive_site(context, site)

    alert = await raise_sos()

    assert await list_open_ids(client, admin) == [alert["id"]]


async def test_open_sos_stays_visible_when_its_site_is_archived(
    raise_sos, client, context, admin, site
):
    alert = await raise_sos()

    await archive_site(context, site)

    assert await list_open_ids(client, admin) == [alert["id"]]


async def test_open_filter_omits_resolved_alerts(raise_sos, client, admin, guard):
    resolved_alert, open_alert = await raise_sos(), await raise_sos()
    await client.post(f"/sos/{resolved_alert['id']}/resolve", auth=guard)

    assert await list_open_ids(client, admin) == [open_alert["id"]]


@pytest.mark.parametrize("role", list(Role))
async def test_list_omits_the_alerts_of_another_site(raise_sos, client, factory, role):
    await raise_sos()
    outsider = await factory.create_user(role, await factory.create_site())

    assert await list_open_ids(client, outsider) == []
