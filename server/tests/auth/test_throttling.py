import asyncio

from night_patrol.auth import throttling
from night_patrol.auth.passwords import MAX_CONCURRENT_HASHES
from night_patrol.auth.throttling import MAX_ATTEMPTS_PER_ADDRESS
from tests.auth.requests import post_code, post_login, post_reset_request


async def exhaust_attempts(client, email):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        await post_login(client, email, "wrong")


async def test_address_is_throttled_even_with_the_right_password(client, guard):
    await exhaust_attempts(client, guard.email)

    response = await post_login(client, guard.email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_throttling_ends_after_15_minutes(client, guard, clock):
    await exhaust_attempts(client, guard.email)
    clock.advance_time(minutes=15)

    assert (await post_login(client, guard.email)).status_code == 200


async def test_throttled_address_does_not_block_a_colleague(client, guard, admin):
    await exhaust_attempts(client, guard.email)

    assert (await post_login(client, admin.email)).status_code == 200


async def test_client_ip_is_throttled_across_addresses(client, guard, monkeypatch):
    monkeypatch.setattr(throttling, "MAX_ATTEMPTS_PER_IP", 2)
    for email in ("first@example.com", "second@example.com"):
        await post_login(client, email)

    assert (await post_login(client, guard.email)).status_code == 429


async def test_concurrent_guesses_do_not_outrun_the_limit(client, guard):
    responses = await asyncio.gather(*(post_code(client, guard.email, "X") for _ in range(50)))

    checked_count = sum(response.status_code == 422 for response in responses)
    assert checked_count < MAX_ATTEMPTS_PER_ADDRESS + MAX_CONCURRENT_HASHES


async def test_successful_sign_ins_are_not_throttled(client, guard):
    logins = [post_login(client, guard.email) for _ in range(MAX_ATTEMPTS_PER_ADDRESS + 5)]

    assert {response.status_code for response in await asyncio.gather(*logins)} == {200}


async def test_reset_requests_are_throttled(client, guard):
    for _ in range(MAX_ATTEMPTS_PER_ADDRESS):
        await post_reset_request(client, guard.email)

    assert (await post_reset_request(client, guard.email)).status_code == 429
