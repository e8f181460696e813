import asyncio
import os
import time
from concurrent.futures.process import BrokenProcessPool

import pytest

from night_patrol.documents import router
from night_patrol.documents.rendering import MAX_CONCURRENT_RENDERS, render_in_subprocess
from tests.documents.access_cases import ACCESS_CASES
from tests.test_route_access import send_request


def measure_interval():
    start_time = time.monotonic()
    sum(range(3_000_000))
    return start_time, time.monotonic()


async def test_renderer_runs_in_another_process():
    assert await render_in_subprocess(os.getpid) != os.getpid()


async def test_concurrent_renders_are_bounded():
    intervals = await asyncio.gather(*(render_in_subprocess(measure_interval) for _ in range(6)))

    for start_time, _ in intervals:
        assert sum(start <= start_time < end for start, end in intervals) <= MAX_CONCURRENT_RENDERS


async def test_crashed_renderer_does_not_affect_the_next():
    with pytest.raises(BrokenProcessPool):
        await render_in_subprocess(os._exit, 1)

    assert await render_in_subprocess(bytes, 1) == b"\0"


@pytest.mark.parametrize("case", ACCESS_CASES, ids=lambda case: case.route)
async def test_render_holds_no_connection(client, context, scope, admin, monkeypatch, case):
    connection_counts = []

    async def record_connection_count(*_arguments):
        connection_counts.append(context.engine.pool.checkedout())
        return b""

    monkeypatch.setattr(router, "render_in_subprocess", record_connection_count)

    await send_request(client, case, scope, admin)

    assert connection_counts == [0]
