import pytest

from night_patrol.users.models import Role
from tests.sites.requests import SITE_BODY


async def test_creator_becomes_the_admin(client, admin):
    response = await client.post("/sites", json=SITE_BODY, auth=admin)

    assert response.json()["adminIds"] == [str(admin.id)]


async def test_list_holds_only_the_callers_sites(client, factory, guard, site):
    await factory.create_site()

    response = await client.get("/sites", auth=guard)

    assert [item["id"] for item in response.json()] == [str(site.id)]


async def test_guard_gets_the_admins_phone_number(client, factory, guard, site):
    await factory.create_user(Role.ADMIN, site, phone="555 0100")

    response = await client.get(f"/sites/{site.id}", auth=guard)

    assert [contact["phone"] for contact in response.json()["adminContacts"]] == ["555 0100"]


async def test_deleted_site_leaves_its_guards_list(client, admin, guard, site):
    await client.delete(f"/sites/{site.id}", auth=admin)

    assert (await client.get("/sites", auth=guard)).json() == []


async def test_last_admin_cannot_leave(client, admin):
    response = await client.patch(f"/users/{admin.id}", json={"siteIds": []}, auth=admin)

    assert response.json()["errorCode"] == "last_admin"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "Mill\x00Court"),
        ("name", "   "),
        ("name", "x" * 81),
        ("timezone", "Mars/Olympus"),
        ("timezone", "../../etc/passwd"),
    ],
)
async def test_malformed_field_is_named(client, admin, field_name, value):
    response = await client.post("/sites", json=SITE_BODY | {field_name: value}, auth=admin)

    assert response.status_code == 422
    assert field_name in response.json()["message"]
