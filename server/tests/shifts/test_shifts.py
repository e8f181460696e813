from datetime import datetime

from night_patrol.shifts.models import Shift
from night_patrol.users.models import Role
from tests.shifts.requests import build_shift_body, post_shift_end, post_shift_start


async def test_replayed_start_returns_the_stored_shift(client, guard, site, clock):
    body = build_shift_body(site, clock.format_time())
    first_response = await client.post("/shifts", json=body, auth=guard)

    replay = await client.post("/shifts", json=body, auth=guard)

    assert (replay.status_code, replay.json()) == (200, first_response.json())


async def test_new_start_ends_the_earlier_shift(client, factory, guard, site, shift, clock):
    clock.advance_time(hours=1)

    await post_shift_start(client, guard, site, clock.format_time())

    [earlier_shift] = await factory.fetch_records(Shift, Shift.id == shift.id)
    assert (earlier_shift.status, earlier_shift.ended_at) == ("auto_ended", clock.now)


async def test_late_start_ends_where_the_newer_shift_begins(client, guard, site, shift, clock):
    response = await post_shift_start(client, guard, site, clock.format_time(hours=-2))

    assert datetime.fromisoformat(response.json()["endedAt"]) == shift.started_at


async def test_replayed_end_keeps_the_first_time(client, guard, shift, clock):
    first_response = await post_shift_end(client, guard, shift, clock.format_time(hours=1))

    replay = await post_shift_end(client, guard, shift, clock.format_time(hours=2))

    assert replay.json() == first_response.json()


async def test_guard_lists_only_their_own_shifts(client, factory, guard, site, shift):
    await factory.create_shift(await factory.create_user(Role.GUARD, site), site)

    response = await client.get("/shifts", auth=guard)

    assert [item["id"] for item in response.json()["items"]] == [str(shift.id)]
