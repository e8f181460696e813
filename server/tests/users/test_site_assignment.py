import pytest

from night_patrol.users.models import Role


@pytest.fixture
async def other_site(factory):
    return await factory.create_site()


async def test_site_change_leaves_another_admins_site(client, factory, admin, site, other_site):
    shared_guard = await factory.create_user(Role.GUARD, site, other_site)

    await client.patch(f"/users/{shared_guard.id}", json={"siteIds": []}, auth=admin)

    assert (await client.get("/me", auth=shared_guard)).json()["siteIds"] == [str(other_site.id)]


async def test_admin_cannot_join_another_admins_site(client, admin, site, other_site):
    body = {"siteIds": [str(site.id), str(other_site.id)]}

    assert (await client.patch(f"/users/{admin.id}", json=body, auth=admin)).status_code == 404


async def test_last_admin_cannot_leave_the_site(client, admin):
    response = await client.patch(f"/users/{admin.id}", json={"siteIds": []}, auth=admin)

    assert response.json()["errorCode"] == "last_admin"
