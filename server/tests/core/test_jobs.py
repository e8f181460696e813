import asyncio
from types import SimpleNamespace

import pytest

from night_patrol.core import jobs
from night_patrol.core.jobs import PeriodicJob, run_job_forever


async def test_job_waits_for_recovery_at_start_and_after_a_failure(context, monkeypatch):
    events = []

    async def fail_run(_transaction):
        events.append("run")
        raise ConnectionError

    async def record_sleep(seconds):
        events.append(seconds)
        if seconds == job.interval_seconds:
            raise asyncio.CancelledError

    job = PeriodicJob(fail_run, interval_seconds=30, recovery_seconds=90)
    monkeypatch.setattr(jobs, "asyncio", SimpleNamespace(sleep=record_sleep))

    with pytest.raises(asyncio.CancelledError):
        await run_job_forever(context, job)

    assert events == [90, "run", 90, 30]
