import jwt
import pytest

from tests.support.factory import PASSWORD


@pytest.fixture
async def tokens(client, guard):
    response = await client.post("/auth/login", json={"email": guard.email, "password": PASSWORD})
    return response.json()


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def test_access_token_holds_role_and_sites(tokens, guard, site):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    assert (claims["sub"], claims["role"], claims["siteIds"]) == (
        str(guard.id),
        "guard",
        [str(site.id)],
    )


async def test_wrong_password_is_refused(client, guard):
    response = await client.post("/auth/login", json={"email": guard.email, "password": "wrong"})

    assert (response.status_code, response.json()["errorCode"]) == (401, "invalid_credentials")


async def test_unknown_address_gets_the_same_refusal(client):
    body = {"email": "nobody@example.com", "password": PASSWORD}

    response = await client.post("/auth/login", json=body)

    assert (response.status_code, response.json()["errorCode"]) == (401, "invalid_credentials")


async def test_access_token_expires_after_15_minutes(client, tokens, clock):
    clock.advance_time(minutes=15)

    response = await client.get("/me", headers=build_headers(tokens))

    assert response.status_code == 401


async def test_refresh_token_still_works_after_a_lost_reply(client, tokens):
    await post_refresh(client, tokens)

    assert (await post_refresh(client, tokens)).status_code == 200


async def test_refresh_extends_the_session(client, tokens, clock):
    clock.advance_time(days=29)
    await post_refresh(client, tokens)
    clock.advance_time(days=29)

    assert (await post_refresh(client, tokens)).status_code == 200


async def test_unused_session_expires_after_30_days(client, tokens, clock):
    clock.advance_time(days=30)

    assert (await post_refresh(client, tokens)).status_code == 401


async def test_logout_revokes_the_access_token(client, tokens):
    await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await client.get("/me", headers=build_headers(tokens))).status_code == 401
