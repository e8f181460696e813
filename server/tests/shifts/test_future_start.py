from types import SimpleNamespace

import pytest

from tests.scans.requests import build_scan_body
from tests.shifts.requests import post_shift_start


@pytest.fixture
async def future_shift(client, guard, site, clock):
    return (await post_shift_start(client, guard, site, clock.format_time(hours=3))).json()


async def test_future_start_is_flagged(future_shift):
    assert future_shift["futureTime"]


async def test_scan_at_the_corrected_time_is_stored(client, guard, checkpoint, clock, future_shift):
    shift = SimpleNamespace(id=future_shift["id"], started_at=clock.now)

    response = await client.post("/scans", json=build_scan_body(shift, checkpoint), auth=guard)

    assert response.status_code == 201


async def test_future_start_does_not_end_the_next_shift(client, guard, site, clock, future_shift):
    clock.advance_time(minutes=10)

    response = await post_shift_start(client, guard, site, clock.format_time())

    assert response.json()["status"] == "active"
