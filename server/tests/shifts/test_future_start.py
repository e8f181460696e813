from types import SimpleNamespace

import pytest

from tests.scans.requests import build_scan_body
from tests.shifts.requests import build_shift_body


@pytest.fixture
async def future_shift(client, guard, site, clock):
    body = build_shift_body(site, clock.format_time(hours=3))
    return (await client.post("/shifts", json=body, auth=guard)).json()


async def test_future_start_is_flagged(future_shift):
    assert future_shift["futureTime"]


async def test_scan_at_the_corrected_time_is_stored(client, guard, checkpoint, clock, future_shift):
    shift = SimpleNamespace(id=future_shift["id"], started_at=clock.now)

    response = await client.post("/scans", json=build_scan_body(shift, checkpoint), auth=guard)

    assert response.status_code == 201
