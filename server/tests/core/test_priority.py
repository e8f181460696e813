import asyncio

import pytest

from night_patrol.core import priority
from night_patrol.core.priority import PriorityGate


@pytest.fixture
def unbounded_delay(monkeypatch):
    monkeypatch.setattr(priority, "MAX_DELAY_SECONDS", None)


@pytest.mark.usefixtures("unbounded_delay")
async def test_sos_request_overtakes_a_delayed_routine_request(client, context, guard):
    with context.priority_gate.delay_routine_requests():
        routine_request = asyncio.create_task(client.get("/me", auth=guard))
        sos_response = await client.get("/sos", auth=guard)
        was_routine_done = routine_request.done()

    assert (sos_response.status_code, was_routine_done) == (200, False)
    assert (await routine_request).status_code == 200


@pytest.mark.usefixtures("unbounded_delay")
async def test_gate_stays_closed_until_the_last_urgent_work_ends():
    gate = PriorityGate()

    with gate.delay_routine_requests():
        with gate.delay_routine_requests():
            pass
        waiter = asyncio.create_task(gate.wait_until_open())
        done_tasks, _ = await asyncio.wait([waiter], timeout=0)
    await waiter

    assert done_tasks == set()


async def test_routine_request_is_served_when_urgent_work_hangs(client, context, guard):
    with context.priority_gate.delay_routine_requests():
        response = await client.get("/me", auth=guard)

    assert response.status_code == 200
