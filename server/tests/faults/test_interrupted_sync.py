import asyncio
from contextlib import suppress
from uuid import UUID

import httpx
import pytest
from sqlalchemy import text

from night_patrol.core.database import open_connection
from night_patrol.scans.models import PatrolScan
from night_patrol.users.models import Role
from tests.scans.requests import build_scan_body
from tests.shifts.requests import build_shift_body
from tests.support.live_server import receive_json, wait_for_close_code
from tests.support.waiting import wait_until

GUARD_COUNT = 5
SCANS_PER_GUARD = 30


class SyncingGuards:
    """Each guard sends a backlog in order and repeats a request until it is acknowledged."""

    def __init__(self, client, backlogs):
        self.acknowledged_ids = set()
        self.expected_ids = {UUID(body["id"]) for _, bodies in backlogs for body in bodies}
        self.failure_count = 0
        self.client = client
        self.backlogs = backlogs

    def start_sending(self):
        self.completion = asyncio.gather(*(self.send_backlog(*item) for item in self.backlogs))

    async def send_backlog(self, guard, bodies):
        for body in bodies:
            await wait_until(lambda body=body: self.attempt_scan(guard, body), timeout_seconds=90)

    async def attempt_scan(self, guard, body):
        with suppress(httpx.TransportError):
            if (await self.client.post("/scans", json=body, auth=guard)).is_success:
                self.acknowledged_ids.add(UUID(body["id"]))
                return True
        self.failure_count += 1
        return False

    async def wait_until_underway(self):
        await wait_until(lambda: len(self.acknowledged_ids) >= SCANS_PER_GUARD)


@pytest.fixture
async def guards(factory, site, checkpoint, clock, process_client):
    backlogs = []
    for _ in range(GUARD_COUNT):
        guard = await factory.create_user(Role.GUARD, site)
        shift = await factory.create_shift(guard, site)
        times = [clock.format_time(minutes=3 * index) for index in range(SCANS_PER_GUARD)]
        backlogs.append((guard, [build_scan_body(shift, checkpoint, scannedAt=at) for at in times]))
    return SyncingGuards(process_client, backlogs)


async def fetch_scan_ids(factory):
    return {scan.id for scan in await factory.fetch_records(PatrolScan)}


async def drop_database_connections(context):
    await context.engine.dispose()
    async with open_connection(context.settings.database_url) as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid() "
                "AND backend_type = 'client backend'"
            )
        )


async def test_acknowledged_scans_survive_a_kill(start_process, guards, factory):
    server = await start_process()
    guards.start_sending()
    await guards.wait_until_underway()

    await server.kill_workers()
    guards.completion.cancel()

    assert guards.acknowledged_ids <= await fetch_scan_ids(factory) < guards.expected_ids


async def test_remaining_scans_arrive_after_a_restart(start_process, guards, factory):
    server = await start_process()
    guards.start_sending()
    await guards.wait_until_underway()

    await server.kill_workers()
    await start_process()
    await guards.completion

    assert guards.failure_count > 0
    assert await fetch_scan_ids(factory) == guards.expected_ids


async def test_every_scan_arrives_after_connections_drop(start_process, guards, factory, context):
    await start_process()
    guards.start_sending()
    await guards.wait_until_underway()

    await drop_database_connections(context)
    await guards.completion

    assert await fetch_scan_ids(factory) == guards.expected_ids


async def test_pushes_resume_after_connections_drop(
    start_worker, context, admin, guard, site, clock
):
    worker = await start_worker()
    async with worker.open_ready_socket("/events", admin) as socket:
        await drop_database_connections(context)
        await wait_for_close_code(socket)

    async def check_healthy():
        return (await worker.client.get("/health")).is_success

    await wait_until(check_healthy)
    body = build_shift_body(site, clock.format_time())
    async with worker.open_ready_socket("/events", admin) as socket:
        await worker.client.post("/shifts", json=body, auth=guard)

        assert (await receive_json(socket))["recordId"] == body["id"]
