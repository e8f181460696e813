import asyncio
from contextlib import suppress
from uuid import UUID

import httpx
import pytest

from night_patrol.scans.models import PatrolScan
from night_patrol.users.models import Role
from tests.faults.database_connections import drop_database_connections
from tests.scans.requests import build_scan_body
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
        self.completion = None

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

    async def wait_for_partial_sync(self):
        await wait_until(lambda: len(self.acknowledged_ids) >= SCANS_PER_GUARD)


@pytest.fixture
async def syncing_guards(factory, site, checkpoint, clock, process_client):
    backlogs = []
    for _ in range(GUARD_COUNT):
        guard = await factory.create_user(Role.GUARD, site)
        shift = await factory.create_shift(guard, site)
        times = [clock.format_time(minutes=3 * index) for index in range(SCANS_PER_GUARD)]
        backlogs.append((guard, [build_scan_body(shift, checkpoint, scannedAt=at) for at in times]))
    return SyncingGuards(process_client, backlogs)


async def fetch_scan_ids(factory):
    return {scan.id for scan in await factory.fetch_records(PatrolScan)}


async def test_acknowledged_scans_survive_a_kill(start_process, syncing_guards, factory):
    server = await start_process()
    syncing_guards.start_sending()
    await syncing_guards.wait_for_partial_sync()

    await server.kill_workers()
    syncing_guards.completion.cancel()

    stored_ids = await fetch_scan_ids(factory)
    assert syncing_guards.acknowledged_ids <= stored_ids < syncing_guards.expected_ids


async def test_remaining_scans_arrive_after_a_restart(start_process, syncing_guards, factory):
    server = await start_process()
    syncing_guards.start_sending()
    await syncing_guards.wait_for_partial_sync()

    await server.kill_workers()
    await start_process()
    await syncing_guards.completion

    assert syncing_guards.failure_count > 0
    assert await fetch_scan_ids(factory) == syncing_guards.expected_ids


async def test_every_scan_arrives_after_connections_drop(
    start_process, syncing_guards, factory, context
):
    await start_process()
    syncing_guards.start_sending()
    await syncing_guards.wait_for_partial_sync()

    await drop_database_connections(context)
    await syncing_guards.completion

    assert await fetch_scan_ids(factory) == syncing_guards.expected_ids
