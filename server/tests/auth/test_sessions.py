import jwt
import pytest

from night_patrol.auth.jobs import JOBS
from night_patrol.auth.models import AuthSession
from night_patrol.core.jobs import run_job_once
from tests.auth.requests import post_login


@pytest.fixture
async def tokens(client, guard):
    return (await post_login(client, guard.email)).json()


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


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
async def test_job_deletes_only_expired_sessions(
    context, factory, clock, guard, days, expected_count
):
    clock.advance_time(days=days)

    for job in JOBS:
        await run_job_once(context, job)

    assert await factory.count_records(AuthSession) == expected_count
