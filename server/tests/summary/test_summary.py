import asyncio
import json

import pytest

from night_patrol.scans.models import ScanFlag
from night_patrol.shifts.models import ShiftStatus
from night_patrol.sos.models import SosState
from night_patrol.users.models import Role
from tests.support.patrol_records import (
    create_emergency_response,
    create_ended_shift,
    create_incident,
    create_ping,
    create_scan,
    create_sos_alert,
    parse_time,
)
from tests.support.query_counter import count_queries

RECORD_LISTS = ("checkpoints", "incidents", "sosAlerts", "quickResponses", "shifts", "scanPoints")
OFF_SHIFT_LAT = 48.123456


async def create_one_of_each_record(factory, shift, checkpoint, hour):
    """`hour` is ISO text up to the hour, such as 2027-01-08T22."""
    await create_scan(factory, shift, checkpoint, f"{hour}:10")
    await create_incident(factory, shift, f"{hour}:11")
    await create_sos_alert(factory, shift, f"{hour}:12")
    await create_emergency_response(factory, shift, f"{hour}:13")
    await create_ping(factory, shift, f"{hour}:14", 51.5)
    await create_ping(factory, shift, f"{hour}:15", 51.5005)


def count_records(period):
    return {name: len(period[name]) for name in (*RECORD_LISTS, "trail")}


async def test_checkpoint_row_has_the_time_guard_and_flags_of_each_scan(
    factory, fetch_summary, shift, checkpoint
):
    await create_scan(
        factory, shift, checkpoint, "2027-01-08T22:10", flags=[ScanFlag.MOCKED_POSITION]
    )

    summary = await fetch_summary()

    assert summary["checkpoints"][0]["scans"] == [
        {
            "guardName": "Amara Okafor",
            "scannedAt": "2027-01-08T22:10:00Z",
            "offline": False,
            "flags": ["mocked_position"],
        }
    ]


async def test_scan_keeps_all_of_its_flags(factory, fetch_summary, shift, checkpoint):
    flags = [ScanFlag.DISTANT_POSITION, ScanFlag.MOCKED_POSITION]
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10", flags=flags)

    [scan] = (await fetch_summary())["checkpoints"][0]["scans"]

    assert scan["flags"] == flags


async def test_checkpoint_rows_are_in_patrol_order(factory, fetch_summary, site):
    await factory.create_checkpoint(site, name="Second", order=2)
    await factory.create_checkpoint(site, name="First", order=1)

    summary = await fetch_summary()

    assert [row["name"] for row in summary["checkpoints"]] == ["First", "Second"]


@pytest.mark.parametrize(
    ("now", "is_missed"), [("2027-01-09T07:59", False), ("2027-01-09T08:00", True)]
)
async def test_unscanned_checkpoint_is_missed_once_the_night_finishes(
    clock, fetch_summary, checkpoint, now, is_missed
):
    clock.now = parse_time(now)

    assert (await fetch_summary())["checkpoints"][0]["isMissed"] is is_missed


async def test_checkpoint_archived_tonight_keeps_its_scans_outside_the_count(
    client, factory, fetch_summary, admin, shift, checkpoint
):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:00")
    await client.delete(f"/checkpoints/{checkpoint.id}", auth=admin)

    [row] = (await fetch_summary())["checkpoints"]

    assert (row["isCounted"], len(row["scans"])) == (False, 1)


async def test_night_lists_each_kind_of_record(factory, fetch_summary, shift, checkpoint):
    await create_one_of_each_record(factory, shift, checkpoint, "2027-01-08T22")

    summary = await fetch_summary()

    assert set(count_records(summary).values()) == {1}
    assert set(count_records(summary["daytime"]).values()) == {0}


async def test_daytime_records_are_listed_outside_the_night(
    factory, fetch_summary, guard, site, checkpoint
):
    shift = await create_ended_shift(factory, guard, site, "2027-01-08T08:00", "2027-01-08T18:00")
    await create_one_of_each_record(factory, shift, checkpoint, "2027-01-08T09")

    summary = await fetch_summary()

    assert set(count_records(summary["daytime"]).values()) == {1}
    assert count_records(summary) == dict.fromkeys(count_records(summary), 0) | {"checkpoints": 1}
    assert summary["completion"]["scannedCount"] == 0


async def test_records_of_another_site_are_left_out(factory, fetch_summary, guard):
    other_site = await factory.create_site()
    shift = await factory.create_shift(guard, other_site)
    checkpoint = await factory.create_checkpoint(other_site)
    await create_one_of_each_record(factory, shift, checkpoint, "2027-01-08T22")

    assert set(count_records(await fetch_summary()).values()) == {0}


async def test_sos_outcome_names_who_acknowledged_and_when_it_ended(
    factory, fetch_summary, admin, shift
):
    alert = await create_sos_alert(
        factory,
        shift,
        "2027-01-08T22:10",
        state=SosState.RESOLVED,
        ack_by=admin.id,
        ack_at=parse_time("2027-01-08T22:11"),
        resolved_at=parse_time("2027-01-08T22:20"),
    )

    assert (await fetch_summary())["sosAlerts"] == [
        {
            "id": str(alert.id),
            "guardName": "Amara Okafor",
            "startedAt": "2027-01-08T22:10:00Z",
            "state": "resolved",
            "ackByName": "Daniel Reyes",
            "ackAt": "2027-01-08T22:11:00Z",
            "resolvedAt": "2027-01-08T22:20:00Z",
            "closedByAdmin": False,
        }
    ]


async def test_night_shift_that_starts_before_18_00_is_listed_once(
    factory, fetch_summary, guard, site
):
    await create_ended_shift(factory, guard, site, "2027-01-08T17:55", "2027-01-09T06:00")

    summary = await fetch_summary()

    assert (len(summary["shifts"]), len(summary["daytime"]["shifts"])) == (1, 0)


async def test_active_day_shift_is_not_listed_under_the_coming_night(
    clock, factory, fetch_summary, guard, site
):
    clock.now = parse_time("2027-01-08T10:00")
    await factory.create_shift(guard, site)

    summary = await fetch_summary()

    assert (len(summary["shifts"]), len(summary["daytime"]["shifts"])) == (0, 1)


async def test_night_is_provisional_after_an_end_that_the_phone_has_not_confirmed(
    clock, factory, fetch_summary, guard, site
):
    await create_ended_shift(
        factory,
        guard,
        site,
        "2027-01-08T18:00",
        "2027-01-09T08:00",
        status=ShiftStatus.AUTO_ENDED,
        end_received_at=None,
    )
    clock.advance_time(days=2)

    assert (await fetch_summary())["isProvisional"] is True


async def test_night_is_final_once_the_end_of_every_shift_has_arrived(
    client, clock, fetch_summary, guard, shift
):
    clock.advance_time(hours=8)
    await client.post(f"/shifts/{shift.id}/end", json={"endedAt": clock.format_time()}, auth=guard)

    assert (await fetch_summary())["isProvisional"] is False


async def test_nearby_scans_of_a_checkpoint_share_a_point(
    factory, fetch_summary, shift, checkpoint
):
    for minute, lat in ((10, 51.5), (20, 51.5001), (30, 51.502)):
        await create_scan(factory, shift, checkpoint, f"2027-01-08T22:{minute}", lat=lat)

    summary = await fetch_summary()

    assert [point["lat"] for point in summary["scanPoints"]] == [51.5, 51.502]


async def test_flagged_scan_keeps_its_own_point(factory, fetch_summary, shift, checkpoint):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")
    await create_scan(
        factory, shift, checkpoint, "2027-01-08T22:20", flags=[ScanFlag.MOCKED_POSITION]
    )

    summary = await fetch_summary()

    assert [point["isFlagged"] for point in summary["scanPoints"]] == [False, True]


async def test_trail_leaves_out_pings_from_outside_the_shift(factory, fetch_summary, guard, site):
    shift = await create_ended_shift(factory, guard, site, "2027-01-08T20:01", "2027-01-08T20:02")
    for minute, lat in enumerate((51.5005, 51.5, 51.501, 51.5015)):
        await create_ping(factory, shift, f"2027-01-08T20:0{minute}", lat)

    [segment] = (await fetch_summary())["trail"]

    assert [point["lat"] for point in segment["points"]] == [51.5, 51.501]


async def test_trail_breaks_at_a_stored_heartbeat(factory, fetch_summary, shift):
    for minute, lat in enumerate((51.5, 51.5005, None, 51.501, 51.5015)):
        await create_ping(factory, shift, f"2027-01-08T22:0{minute}", lat)

    assert len((await fetch_summary())["trail"]) == 2


async def test_trail_never_joins_two_guards(factory, fetch_summary, site, shift):
    second_shift = await factory.create_shift(await factory.create_user(Role.GUARD, site), site)
    await create_ping(factory, shift, "2027-01-08T22:01", 51.5)
    await create_ping(factory, second_shift, "2027-01-08T22:02", 51.5005)

    assert (await fetch_summary())["trail"] == []


async def test_summary_holds_no_off_shift_position(factory, fetch_summary, guard, site, checkpoint):
    shift = await create_ended_shift(factory, guard, site, "2027-01-08T20:00", "2027-01-08T21:00")
    position = {"lat": OFF_SHIFT_LAT, "lng": 2.5}
    await create_scan(factory, shift, checkpoint, "2027-01-08T21:10", **position)
    await create_emergency_response(factory, shift, "2027-01-08T21:11", **position)
    await create_incident(factory, shift, "2027-01-08T21:12", shift_id=None, **position)
    await create_incident(factory, shift, "2027-01-08T21:12", **position)
    await create_sos_alert(factory, shift, "2027-01-08T21:13", shift_id=None, **position)

    summary = await fetch_summary()

    assert (len(summary["incidents"]), len(summary["sosAlerts"])) == (2, 1)
    assert str(OFF_SHIFT_LAT) not in json.dumps(summary)


async def test_summary_holds_no_qr_secret(factory, fetch_summary, shift, checkpoint):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")

    assert checkpoint.secret not in json.dumps(await fetch_summary())


async def test_query_count_does_not_grow_with_the_records(
    context, factory, fetch_summary, site, shift, checkpoint
):
    await create_one_of_each_record(factory, shift, checkpoint, "2027-01-08T22")
    initial_count = await count_queries(context.engine, fetch_summary())
    for _ in range(3):
        other_shift = await factory.create_shift(await factory.create_user(Role.GUARD, site), site)
        other_checkpoint = await factory.create_checkpoint(site)
        await create_one_of_each_record(factory, other_shift, other_checkpoint, "2027-01-08T23")

    assert await count_queries(context.engine, fetch_summary()) == initial_count == 9


async def test_more_summaries_than_pool_connections_all_complete(context, fetch_summary, site):
    request_count = context.engine.pool.size() * 2

    summaries = await asyncio.gather(*(fetch_summary() for _ in range(request_count)))

    assert [summary["siteId"] for summary in summaries] == [str(site.id)] * request_count


@pytest.mark.parametrize("night", ["2027-02-30", "tonight", "9999-12-31"])
async def test_invalid_night_is_rejected(client, admin, site, night):
    response = await client.get(f"/summary?siteId={site.id}&night={night}", auth=admin)

    assert response.status_code == 422
