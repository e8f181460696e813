from datetime import timedelta

import pytest

from night_patrol.core.jobs import run_job_once
from night_patrol.shifts.jobs import JOBS
from night_patrol.shifts.models import Shift
from tests.shifts.requests import build_shift_body


@pytest.fixture
def run_job_after(context, clock):
    async def advance_and_run(**duration):
        clock.advance_time(**duration)
        await run_job_once(context, JOBS[0])

    return advance_and_run


async def fetch_outcome(factory, shift):
    """The status, and the duration when the shift has ended."""
    [stored] = await factory.fetch_records(Shift, Shift.id == shift.id)
    return stored.status, stored.ended_at and stored.ended_at - stored.started_at


async def test_shift_is_active_just_before_14_hours(run_job_after, factory, shift):
    await run_job_after(hours=14, seconds=-1)

    assert await fetch_outcome(factory, shift) == ("active", None)


@pytest.mark.parametrize("hours", [14, 20])
async def test_shift_ends_at_14_hours_whenever_the_job_runs(run_job_after, factory, shift, hours):
    await run_job_after(hours=hours)

    assert await fetch_outcome(factory, shift) == ("auto_ended", timedelta(hours=14))


async def test_auto_end_is_pushed_once(run_job_after, push_gateway, shift):
    await run_job_after(hours=14)
    await run_job_after(minutes=1)

    assert len(push_gateway.sends) == 1


async def test_late_real_end_replaces_the_automatic_one(
    run_job_after, client, factory, guard, shift, clock
):
    ended_at = clock.format_time(hours=8)
    await run_job_after(hours=15)

    await client.post(f"/shifts/{shift.id}/end", json={"endedAt": ended_at}, auth=guard)

    assert await fetch_outcome(factory, shift) == ("ended", timedelta(hours=8))


async def test_phones_end_after_14_hours_is_automatic(client, factory, guard, shift, clock):
    clock.advance_time(hours=15)

    await client.post(f"/shifts/{shift.id}/end", json={"endedAt": clock.format_time()}, auth=guard)

    assert await fetch_outcome(factory, shift) == ("auto_ended", timedelta(hours=14))


async def test_start_stamped_in_the_future_does_not_end_the_next_shift(client, guard, site, clock):
    future_start = build_shift_body(site, clock.format_time(hours=3))
    await client.post("/shifts", json=future_start, auth=guard)
    clock.advance_time(minutes=10)

    response = await client.post(
        "/shifts", json=build_shift_body(site, clock.format_time()), auth=guard
    )

    assert response.json()["status"] == "active"
