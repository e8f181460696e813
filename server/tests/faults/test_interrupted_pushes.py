from tests.faults.database_connections import drop_database_connections
from tests.shifts.requests import build_shift_body
from tests.support.live_server import receive_json, wait_for_close_code
from tests.support.waiting import wait_until


async def test_pushes_resume_after_connections_drop(
    start_worker, context, admin, guard, site, clock
):
    worker = await start_worker()
    async with worker.open_ready_socket("/events", admin) as socket:
        await drop_database_connections(context)
        await wait_for_close_code(socket)

    async def is_worker_healthy():
        return (await worker.client.get("/health")).is_success

    await wait_until(is_worker_healthy)
    body = build_shift_body(site, clock.format_time())
    async with worker.open_ready_socket("/events", admin) as socket:
        await worker.client.post("/shifts", json=body, auth=guard)

        assert (await receive_json(socket))["recordId"] == body["id"]
