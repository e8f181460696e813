import pytest

from tests.shifts.requests import build_shift_body


@pytest.fixture
def set_interval(client, admin, site):
    async def set_site_interval(minutes):
        body = {"roundIntervalMinutes": minutes}
        return await client.patch(f"/sites/{site.id}", json=body, auth=admin)

    return set_site_interval


@pytest.fixture
def start_shift(client, clock, guard, site):
    async def start_guard_shift(**fields):
        body = build_shift_body(site, clock.format_time(), **fields)
        return (await client.post("/shifts", json=body, auth=guard)).json()

    return start_guard_shift


async def test_interval_can_be_cleared(set_interval):
    await set_interval(120)

    assert (await set_interval(None)).json()["roundIntervalMinutes"] is None


async def test_renaming_a_site_keeps_its_interval(client, admin, site, set_interval):
    await set_interval(120)

    response = await client.patch(f"/sites/{site.id}", json={"name": "Mill Court"}, auth=admin)

    assert response.json()["roundIntervalMinutes"] == 120


@pytest.mark.parametrize("minutes", [-60, 0, 14, 721, 30.5, "hourly"])
async def test_invalid_interval_is_refused(set_interval, minutes):
    response = await set_interval(minutes)

    assert response.status_code == 422
    assert "roundIntervalMinutes" in response.json()["message"]


async def test_shift_keeps_the_interval_that_it_started_with(
    client, guard, set_interval, start_shift
):
    await set_interval(120)
    await start_shift()
    await set_interval(30)

    [shift] = (await client.get("/shifts", auth=guard)).json()["items"]

    assert shift["roundIntervalMinutes"] == 120


@pytest.mark.parametrize("phone_minutes", [60, None])
async def test_offline_start_keeps_the_interval_that_the_phone_used(
    set_interval, start_shift, phone_minutes
):
    await set_interval(120)

    shift = await start_shift(offline=True, roundIntervalMinutes=phone_minutes)

    assert shift["roundIntervalMinutes"] == phone_minutes
