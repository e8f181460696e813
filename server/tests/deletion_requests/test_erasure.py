import pytest
from sqlalchemy import text

from night_patrol.core.database import Base
from night_patrol.users.models import Role
from tests.attachments.samples import PHOTO
from tests.incidents.requests import build_declaration, insert_incident
from tests.sos.requests import build_sos_body
from tests.support.patrol_records import create_ping

NAME = "Zenobia Quillfeather"
EMAIL = "zenobia@example.com"
PHONE = "+44 7700 900777"
LATITUDE = 51.987654


@pytest.fixture
async def guard(factory, site):
    return await factory.create_user(Role.GUARD, site, name=NAME, email=EMAIL, phone=PHONE)


@pytest.fixture
async def incident(client, context, guard, site):
    declaration = build_declaration("photo")
    incident = await insert_incident(context, guard, site, attachments=[declaration])
    url = f"/incidents/{incident.id}/attachments"
    await client.post(url, data={"id": declaration["id"]}, files={"file": PHOTO}, auth=guard)
    return incident


@pytest.fixture
async def activity(client, factory, clock, admin, guard, shift, incident):
    """A ping, an SOS with its mail, a reset mail, a failed sign-in and a rejected request."""
    await create_ping(factory, shift, clock.now, LATITUDE)
    alert = (await client.post("/sos", json=build_sos_body(clock, lat=LATITUDE), auth=guard)).json()
    await client.post(f"/sos/{alert['id']}/acknowledge", auth=admin)
    await client.post("/auth/password-resets", json={"email": EMAIL})
    await client.post("/auth/login", json={"email": EMAIL, "password": "wrong"})
    request = (await client.post("/deletion-requests", auth=guard)).json()
    reason = {"reason": f"{NAME} is a witness"}
    await client.post(f"/deletion-requests/{request['id']}/reject", json=reason, auth=admin)


async def delete_guard(client, admin, guard):
    request = (await client.post("/deletion-requests", auth=guard)).json()
    await client.post(f"/deletion-requests/{request['id']}/approve", auth=admin)


async def dump_every_table(context):
    async with context.engine.connect() as connection:
        return "".join(
            [
                await connection.scalar(
                    text(f"SELECT coalesce(json_agg(t)::text, '') FROM {name} t")
                )
                for name in Base.metadata.tables
            ]
        )


@pytest.mark.parametrize("value", [NAME, EMAIL, PHONE, str(LATITUDE)])
async def test_no_table_holds_the_users_data(client, context, admin, guard, activity, value):
    assert value in await dump_every_table(context)

    await delete_guard(client, admin, guard)

    assert value not in await dump_every_table(context)


async def test_incident_is_by_former_user(client, admin, guard, incident):
    await delete_guard(client, admin, guard)

    response = await client.get(f"/incidents/{incident.id}", auth=admin)

    assert response.json()["guardName"] == "Former user"


async def test_incident_keeps_its_media(client, admin, guard, incident):
    await delete_guard(client, admin, guard)

    [attachment] = (await client.get(f"/incidents/{incident.id}", auth=admin)).json()["attachments"]

    assert (await client.get(attachment["url"])).content == PHOTO


async def test_deleted_user_cannot_be_reactivated(client, admin, guard):
    await delete_guard(client, admin, guard)

    response = await client.patch(f"/users/{guard.id}", json={"active": True}, auth=admin)

    assert response.status_code == 404
