from night_patrol.event_stream.client_socket import CloseCode
from tests.shifts.requests import build_shift_body
from tests.support.live_server import receive_json, wait_for_close_code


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


async def test_access_change_closes_the_socket(start_worker, client, admin, guard):
    worker = await start_worker()

    async with worker.open_ready_socket("/events", guard) as socket:
        await client.patch(f"/users/{guard.id}", json={"siteIds": []}, auth=admin)

        assert await wait_for_close_code(socket) == CloseCode.RECONNECT
