from datetime import timedelta

import pytest

from night_patrol.core.jobs import run_job_once
from night_patrol.patrol_alerts.jobs import JOBS
from tests.support.patrol_records import create_ping


@pytest.fixture
def run_checks(context, clock, client, admin):
    """Advances the clock, runs the jobs, and returns the kinds of the admin's open alerts."""

    async def run_jobs(**duration):
        clock.advance_time(**duration)
        for job in JOBS:
            await run_job_once(context, job)
        response = await client.get("/patrol-alerts", auth=admin)
        return sorted(item["kind"] for item in response.json()["items"])

    return run_jobs


@pytest.fixture
def insert_ping(factory, shift, clock):
    async def insert_next_ping(battery=0.8, **offset):
        clock.advance_time(seconds=1)
        at = clock.now + timedelta(**offset)
        await create_ping(factory, shift, at, lat=51.5, battery=battery)

    return insert_next_ping
