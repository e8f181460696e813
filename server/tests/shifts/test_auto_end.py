from datetime import timedelta

import pytest

from night_patrol.core.jobs import run_job_once
from night_patrol.shifts.jobs import JOBS
from night_patrol.shifts.models import Shift
from tests.shifts.requests import post_shift_end


@pytest.fixture
def run_jobs_after(context, clock):
    async def advance_and_run(**duration):
        clock.advance_time(**duration)
        for job in JOBS:
            await run_job_once(context, job)

    return advance_and_run


async def fetch_status_and_duration(factory, shift):
    """The duration is None while the shift is active."""
    [stored_shift] = await factory.fetch_records(Shift, Shift.id == shift.id)
    return (
        stored_shift.status,
        stored_shift.ended_at and stored_shift.ended_at - stored_shift.started_at,
    )


async def test_shift_is_active_just_before_14_hours(run_jobs_after, factory, shift):
    await run_jobs_after(hours=14, seconds=-1)

    assert await fetch_status_and_duration(factory, shift) == ("active", None)


@pytest.mark.parametrize("hours", [14, 20])
async def test_shift_ends_at_14_hours_whenever_the_job_runs(run_jobs_after, factory, shift, hours):
    await run_jobs_after(hours=hours)

    assert await fetch_status_and_duration(factory, shift) == ("auto_ended", timedelta(hours=14))


async def test_auto_end_is_pushed_once(run_jobs_after, push_gateway, shift):
    await run_jobs_after(hours=14)
    await run_jobs_after(minutes=1)

    assert len(push_gateway.sends) == 1


async def test_late_real_end_replaces_the_automatic_one(
    run_jobs_after, client, factory, guard, shift, clock
):
    ended_at = clock.format_time(hours=8)
    await run_jobs_after(hours=15)

    await post_shift_end(client, guard, shift, ended_at)

    assert await fetch_status_and_duration(factory, shift) == ("ended", timedelta(hours=8))


async def test_phones_end_after_14_hours_is_automatic(client, factory, guard, shift, clock):
    clock.advance_time(hours=15)

    await post_shift_end(client, guard, shift, clock.format_time())

    assert await fetch_status_and_duration(factory, shift) == ("auto_ended", timedelta(hours=14))
