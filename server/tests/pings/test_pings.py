import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from night_patrol.pings.models import LocationPing
from night_patrol.users.models import Role
from tests.pings.requests import build_ping
from tests.scans.requests import build_scan_body
from tests.shifts.requests import build_shift_body


def get_rejections(response):
    return [(item["index"], item["errorCode"]) for item in response.json()["rejected"]]


async def test_ping_is_stored_with_its_values(post_pings, factory, guard, shift, clock):
    clock.advance_time(hours=1)

    await post_pings(build_ping(shift, lat=51.5, lng=0.02, accuracyM=8, battery=0.4, offline=True))

    [ping] = await factory.fetch_records(LocationPing)
    assert (ping.lat, ping.lng, ping.accuracy_m, ping.battery) == (51.5, 0.02, 8, 0.4)
    assert (ping.guard_id, ping.offline) == (guard.id, True)
    assert (ping.at, ping.received_at) == (shift.started_at, clock.now)


async def test_heartbeat_without_position_or_battery_is_stored(post_pings, shift):
    response = await post_pings(build_ping(shift, lat=None, lng=None, accuracyM=None, battery=None))

    assert (response.status_code, response.json()) == (201, {"storedCount": 1, "rejected": []})


async def test_batch_of_500_is_stored(post_pings, factory, shift):
    await post_pings(*(build_ping(shift) for _ in range(500)))

    assert await factory.count_records(LocationPing) == 500


async def test_batch_of_501_is_refused_with_the_limit(post_pings, shift):
    response = await post_pings(*(build_ping(shift) for _ in range(501)))

    assert response.status_code == 422
    assert "500" in response.json()["message"]


async def test_replay_stores_nothing(post_pings, shift):
    ping = build_ping(shift)
    await post_pings(ping)

    replay = await post_pings(ping)

    assert (replay.status_code, replay.json()) == (200, {"storedCount": 0, "rejected": []})


async def test_concurrent_replays_store_each_ping_once(post_pings, shift):
    pings = [build_ping(shift) for _ in range(20)]

    responses = await asyncio.gather(*(post_pings(*pings) for _ in range(10)))

    assert sum(response.json()["storedCount"] for response in responses) == 20


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("lat", 91), ("lng", None), ("battery", -1), ("at", "tonight"), ("id", 7), ("accuracyM", -1)],
)
async def test_invalid_value_rejects_only_its_ping(post_pings, shift, field_name, value):
    invalid_ping = build_ping(shift, **{field_name: value})

    response = await post_pings(build_ping(shift), invalid_ping, build_ping(shift))

    assert response.json()["storedCount"] == 2
    assert get_rejections(response) == [(1, "invalid_request")]
    assert field_name in response.json()["rejected"][0]["message"]


async def test_each_rejection_has_its_index_in_the_request(post_pings, shift, clock):
    response = await post_pings(
        build_ping(shift, at=clock.format_time(seconds=-1)),
        None,
        build_ping(shift, shiftId=str(uuid4())),
        build_ping(shift),
    )

    assert get_rejections(response) == [
        (0, "outside_shift"),
        (1, "invalid_request"),
        (2, "not_found"),
    ]


async def test_ping_for_another_guards_shift_is_not_stored(post_pings, factory, site):
    other_shift = await factory.create_shift(await factory.create_user(Role.GUARD, site), site)

    response = await post_pings(build_ping(other_shift))

    assert get_rejections(response) == [(0, "not_found")]
    assert await factory.count_records(LocationPing) == 0


async def test_only_the_ping_after_the_guards_own_end_is_rejected(
    post_pings, client, guard, shift, clock
):
    clock.advance_time(hours=2)
    ended_at = clock.format_time(hours=-1)
    await client.post(f"/shifts/{shift.id}/end", json={"endedAt": ended_at}, auth=guard)

    response = await post_pings(
        build_ping(shift, at=ended_at), build_ping(shift, at=clock.format_time())
    )

    assert get_rejections(response) == [(1, "outside_shift")]


async def test_deactivated_guard_stores_nothing(client, factory, site):
    guard = await factory.create_user(Role.GUARD, site, active=False)
    shift = await factory.create_shift(guard, site)

    response = await client.post("/pings", json={"pings": [build_ping(shift)]}, auth=guard)

    assert response.status_code == 401
    assert await factory.count_records(LocationPing) == 0


async def test_pings_push_nothing(post_pings, shift, admin, push_gateway):
    await post_pings(build_ping(shift))

    assert push_gateway.sends == []


async def test_connection_is_transactional_again_after_a_batch(post_pings, context, shift):
    await post_pings(build_ping(shift))

    async with context.begin_transaction() as transaction:
        transaction_id = select(func.txid_current())
        first_id = await transaction.session.scalar(transaction_id)
        assert await transaction.session.scalar(transaction_id) == first_id


async def test_guard_unassigned_while_offline_loses_nothing(
    post_pings, client, admin, guard, site, checkpoint, clock
):
    shift = SimpleNamespace(id=uuid4(), started_at=clock.now)
    clock.advance_time(hours=1)
    unassignment = await client.patch(f"/users/{guard.id}", json={"siteIds": []}, auth=admin)
    assert unassignment.json()["siteIds"] == []
    clock.advance_time(hours=2)
    start = build_shift_body(site, shift.started_at.isoformat(), id=str(shift.id))
    made_at = clock.format_time(hours=-1)

    responses = [
        await client.post("/shifts", json=start, auth=guard),
        await client.post(
            "/scans", json=build_scan_body(shift, checkpoint, scannedAt=made_at), auth=guard
        ),
        await post_pings(build_ping(shift, at=made_at)),
        await client.post(f"/shifts/{shift.id}/end", json={"endedAt": made_at}, auth=guard),
    ]

    assert [response.status_code for response in responses] == [201, 201, 201, 200]


async def test_ping_after_an_imposed_end_is_stored(post_pings, client, admin, guard, shift, clock):
    await client.patch(f"/users/{guard.id}", json={"siteIds": []}, auth=admin)
    clock.advance_time(hours=1)

    response = await post_pings(build_ping(shift, at=clock.format_time()))

    assert response.json()["storedCount"] == 1
