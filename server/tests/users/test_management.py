import pytest

from night_patrol.users.models import Role
from tests.auth.requests import post_code
from tests.users.requests import build_invitation_body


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


async def test_site_change_voids_the_open_code(client, admin, site):
    body = build_invitation_body(site, siteIds=[])
    user = (await client.post("/users", json=body, auth=admin)).json()

    await client.patch(f"/users/{user['id']}", json={"siteIds": [str(site.id)]}, auth=admin)

    assert (await post_code(client, user["email"], user["verificationCode"])).status_code == 422


async def test_resend_replaces_the_code(client, admin, site):
    user = (await client.post("/users", json=build_invitation_body(site), auth=admin)).json()

    await client.post(f"/users/{user['id']}/invitation", auth=admin)

    assert (await post_code(client, user["email"], user["verificationCode"])).status_code == 422


async def test_resend_cannot_take_over_an_account_in_use(client, admin, guard):
    response = await client.post(f"/users/{guard.id}/invitation", auth=admin)

    assert response.json()["errorCode"] == "invitation_accepted"


async def test_resend_hides_the_code_of_a_user_with_other_sites(
    client, factory, admin, site, other_site
):
    user = await factory.create_user(Role.ADMIN, site, other_site, password_hash=None)

    response = await client.post(f"/users/{user.id}/invitation", auth=admin)

    assert response.json()["verificationCode"] is None


async def test_revoked_invitation_cannot_be_accepted(client, admin, site):
    user = (await client.post("/users", json=build_invitation_body(site), auth=admin)).json()

    await client.delete(f"/users/{user['id']}/invitation", auth=admin)

    assert (await post_code(client, user["email"], user["verificationCode"])).status_code == 422


async def test_revoked_address_can_be_invited_again(client, admin, site):
    user = (await client.post("/users", json=build_invitation_body(site), auth=admin)).json()
    await client.delete(f"/users/{user['id']}/invitation", auth=admin)

    response = await client.post("/users", json=build_invitation_body(site), auth=admin)

    assert response.status_code == 201
