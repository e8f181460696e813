from night_patrol.users.models import Role
from tests.auth.requests import post_login


async def test_wrong_password_is_refused(client, guard):
    response = await post_login(client, guard.email, "wrong")

    assert (response.status_code, response.json()["errorCode"]) == (401, "invalid_credentials")


async def test_unknown_address_is_refused_like_a_wrong_password(client):
    response = await post_login(client, "nobody@example.com")

    assert (response.status_code, response.json()["errorCode"]) == (401, "invalid_credentials")


async def test_address_ignores_case_and_surrounding_spaces(client, factory):
    await factory.create_user(Role.GUARD, email="name@example.com")

    assert (await post_login(client, " Name@Example.COM ")).status_code == 200
