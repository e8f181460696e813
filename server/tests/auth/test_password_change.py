from tests.auth.requests import NEW_PASSWORD, post_login
from tests.support.factory import PASSWORD


async def change_password(client, user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body, auth=user)


async def test_accented_password_matches_in_either_unicode_form(client, guard):
    await change_password(client, guard, new_password="caf\u00e9 at midnight")

    assert (await post_login(client, guard.email, "cafe\u0301 at midnight")).status_code == 200


async def test_change_needs_the_current_password(client, guard):
    response = await change_password(client, guard, current_password="not it")

    assert response.json()["errorCode"] == "wrong_password"


async def test_change_keeps_this_session(client, guard):
    await change_password(client, guard)

    assert (await client.get("/me", auth=guard)).status_code == 200


async def test_change_revokes_other_sessions(client, guard):
    other_tokens = (await post_login(client, guard.email)).json()

    await change_password(client, guard)

    assert (await client.post("/auth/refresh", json=other_tokens)).status_code == 401
