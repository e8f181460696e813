import gc

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from night_patrol.event_stream import client_socket
from night_patrol.event_stream.client_socket import ClientSocket, CloseCode
from night_patrol.users.models import Role
from tests.shifts.requests import build_shift_body
from tests.support.live_server import receive_json, wait_for_close_code
from tests.support.waiting import wait_until


@pytest.fixture
def disabled_garbage_collector():
    gc.collect()
    gc.disable()
    yield
    gc.enable()


def count_client_sockets():
    return sum(type(instance) is ClientSocket for instance in gc.get_objects())


async def test_push_crosses_workers(start_worker, admin, guard, site, clock):
    first_worker, second_worker = await start_worker(), await start_worker()
    body = build_shift_body(site, clock.format_time())

    async with first_worker.open_ready_socket("/events", admin) as socket:
        await second_worker.client.post("/shifts", json=body, auth=guard)

        assert (await receive_json(socket))["recordId"] == body["id"]


async def test_invalid_token_closes_the_socket(start_worker):
    worker = await start_worker()

    async with worker.open_socket("/events", "not-a-token") as socket:
        assert await wait_for_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_frame_past_the_limit_is_refused_with_the_limit(start_worker, guard):
    worker = await start_worker()

    async with worker.open_ready_socket("/events", guard) as socket:
        await socket.send(bytes(16 * 1024 + 1))

        assert await wait_for_close_code(socket) == 1009
        assert "limit of 16384 bytes" in socket.close_reason


async def test_access_change_closes_the_socket(start_worker, client, admin, guard):
    worker = await start_worker()

    async with worker.open_ready_socket("/events", guard) as socket:
        await client.patch(f"/users/{guard.id}", json={"siteIds": []}, auth=admin)

        assert await wait_for_close_code(socket) == CloseCode.RECONNECT


async def test_socket_that_never_authenticates_is_closed(start_worker, monkeypatch):
    monkeypatch.setattr(client_socket, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    worker = await start_worker()

    async with connect(f"ws://{worker.address}/events", proxy=None) as socket:
        assert await wait_for_close_code(socket) == CloseCode.UNAUTHENTICATED


@pytest.mark.parametrize("frame", ["not json", '{"type":"push"}', b"\xff\x00"])
async def test_first_frame_must_authenticate(start_worker, frame):
    worker = await start_worker()

    async with connect(f"ws://{worker.address}/events", proxy=None) as socket:
        await socket.send(frame)

        assert await wait_for_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_deactivated_user_is_refused(start_worker, factory, site):
    user = await factory.create_user(Role.GUARD, site, active=False)
    worker = await start_worker()

    async with worker.open_socket("/events", user.create_access_token()) as socket:
        assert await wait_for_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_idle_socket_gets_a_heartbeat(start_worker, guard, monkeypatch):
    monkeypatch.setattr(client_socket, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    worker = await start_worker()

    async with worker.open_socket("/events", guard.create_access_token()) as socket:
        while (await receive_json(socket))["type"] != "ready":
            pass

        assert await receive_json(socket) == {"type": "heartbeat"}


async def test_lost_listener_connection_asks_clients_to_reconnect(start_worker, context, guard):
    worker = await start_worker()
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query = 'SELECT 1'"
    )

    async with worker.open_ready_socket("/events", guard) as socket:
        async with context.begin_transaction() as transaction:
            await transaction.session.execute(terminate_listener)

        assert await wait_for_close_code(socket) == CloseCode.RECONNECT


@pytest.mark.usefixtures("disabled_garbage_collector")
async def test_closed_socket_is_freed_without_a_garbage_collection(start_worker, guard):
    worker = await start_worker()

    async with worker.open_ready_socket("/events", guard):
        open_count = count_client_sockets()

    await wait_until(lambda: count_client_sockets() == open_count - 1)
