from datetime import datetime

import pytest

from night_patrol.users.models import Role
from tests.pings.requests import build_ping
from tests.scans.requests import build_scan_body


@pytest.fixture
def fetch_guards(client, admin):
    async def send_request():
        return (await client.get("/guards-on-shift", auth=admin)).json()

    return send_request


async def test_guard_without_a_ping_is_listed(fetch_guards, shift):
    [row] = await fetch_guards()

    assert (row["name"], row["lat"], row["lastSeenAt"]) == ("Amara Okafor", None, None)


async def test_guards_are_listed_by_name_whatever_its_case(fetch_guards, factory, site):
    for name in ("Zoe Adams", "de Vries"):
        await factory.create_shift(await factory.create_user(Role.GUARD, site, name=name), site)

    assert [row["name"] for row in await fetch_guards()] == ["de Vries", "Zoe Adams"]


async def test_newest_position_wins_over_a_late_arrival(fetch_guards, post_pings, shift, clock):
    clock.advance_time(minutes=10)
    await post_pings(build_ping(shift, at=clock.format_time(), lat=52))
    clock.advance_time(minutes=1)
    await post_pings(build_ping(shift, lat=51))

    [row] = await fetch_guards()

    assert row["lat"] == 52


async def test_heartbeat_advances_last_seen_and_keeps_the_position(
    fetch_guards, post_pings, shift, clock
):
    await post_pings(build_ping(shift, lat=51))
    clock.advance_time(minutes=7)
    await post_pings(build_ping(shift, at=clock.format_time(), lat=None, lng=None, battery=0.3))

    [row] = await fetch_guards()

    assert (row["lat"], datetime.fromisoformat(row["positionAt"])) == (51, shift.started_at)
    assert (row["battery"], datetime.fromisoformat(row["lastSeenAt"])) == (0.3, clock.now)


async def test_future_time_counts_as_the_time_of_arrival(fetch_guards, post_pings, shift, clock):
    await post_pings(build_ping(shift, at=clock.format_time(hours=3)))
    clock.advance_time(minutes=10)

    [row] = await fetch_guards()

    assert datetime.fromisoformat(row["positionAt"]) == shift.started_at


async def test_future_time_does_not_hide_a_later_ping(fetch_guards, post_pings, shift, clock):
    await post_pings(build_ping(shift, at=clock.format_time(hours=3), lat=51))
    clock.advance_time(minutes=1)
    await post_pings(build_ping(shift, at=clock.format_time(), lat=52))

    [row] = await fetch_guards()

    assert row["lat"] == 52


async def test_progress_counts_distinct_active_checkpoints(
    fetch_guards, client, factory, guard, site, shift, checkpoint, clock
):
    await factory.create_checkpoint(site, name="Car park")
    await factory.create_checkpoint(site, name="Roof", active=False)
    for minutes in (0, 5):
        body = build_scan_body(shift, checkpoint, scannedAt=clock.format_time(minutes=minutes))
        await client.post("/scans", json=body, auth=guard)

    [row] = await fetch_guards()

    assert (row["scannedCount"], row["totalCount"]) == (1, 2)


async def test_ended_shift_is_not_listed(fetch_guards, client, guard, shift, clock):
    await client.post(f"/shifts/{shift.id}/end", json={"endedAt": clock.format_time()}, auth=guard)

    assert await fetch_guards() == []


async def test_shift_at_another_admins_site_is_not_listed(fetch_guards, factory, site):
    other_site = await factory.create_site()
    await factory.create_shift(await factory.create_user(Role.GUARD, site, other_site), other_site)

    assert await fetch_guards() == []
