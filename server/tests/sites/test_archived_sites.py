"""A phone that was offline when its site was deleted still reaches an admin."""

import pytest

from night_patrol.users.models import Role
from tests.emergency_responses.requests import build_response_body
from tests.incidents.requests import build_incident_body


@pytest.fixture
def archive_site(client, admin, site, clock):
    async def delete_site():
        clock.advance_time(minutes=10)
        (await client.delete(f"/sites/{site.id}", auth=admin)).raise_for_status()

    return delete_site


async def post_response(client, guard, shift, clock):
    body = build_response_body(shift, sentAt=clock.format_time())
    return (await client.post("/responses", json=body, auth=guard)).json()


async def test_late_emergency_response_is_pushed(
    client, admin, guard, shift, clock, archive_site, push_gateway
):
    await archive_site()

    await post_response(client, guard, shift, clock)

    assert push_gateway.get_messages(admin.id)[-1].is_alert


async def test_late_emergency_response_can_be_acknowledged(
    client, admin, guard, shift, clock, archive_site
):
    await archive_site()
    response_id = (await post_response(client, guard, shift, clock))["id"]

    reply = await client.post(f"/responses/{response_id}/acknowledge", auth=admin)

    assert reply.status_code == 200


async def test_late_report_is_listed(client, admin, guard, site, archive_site):
    await archive_site()
    body = build_incident_body(site)

    await client.post("/incidents", json=body, auth=guard)

    items = (await client.get("/incidents", auth=admin)).json()["items"]
    assert [item["id"] for item in items] == [body["id"]]


async def test_earlier_report_stays_hidden_from_other_admins(
    client, factory, guard, site, archive_site
):
    outsider = await factory.create_user(Role.ADMIN)
    await client.post("/incidents", json=build_incident_body(site), auth=guard)

    await archive_site()

    assert (await client.get("/incidents", auth=outsider)).json()["items"] == []
