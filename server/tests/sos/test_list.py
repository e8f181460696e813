import pytest

from night_patrol.users.models import Role


async def list_open_ids(client, user):
    response = await client.get("/sos", params={"isOpen": True}, auth=user)
    return [alert["id"] for alert in response.json()["items"]]


async def test_sos_that_names_an_archived_site_is_visible(raise_sos, client, admin, site):
    (await client.delete(f"/sites/{site.id}", auth=admin)).raise_for_status()

    alert = await raise_sos()

    assert await list_open_ids(client, admin) == [alert["id"]]


async def test_open_sos_stays_visible_when_its_site_is_archived(raise_sos, client, admin, site):
    alert = await raise_sos()

    (await client.delete(f"/sites/{site.id}", auth=admin)).raise_for_status()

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
