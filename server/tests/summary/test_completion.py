from datetime import timedelta

import pytest

from night_patrol.users.models import Role
from tests.scans.requests import build_scan_body
from tests.support.patrol_records import create_scan, parse_time


async def test_completion_counts_distinct_checkpoints(
    client, factory, admin, guard, site, shift, checkpoint, clock
):
    await factory.create_checkpoint(site)
    for minutes in (0, 10):
        body = build_scan_body(shift, checkpoint, scannedAt=clock.format_time(minutes=minutes))
        await client.post("/scans", json=body, auth=guard)

    response = await client.get(f"/summary?siteId={site.id}&night=2027-01-08", auth=admin)

    assert response.json()["completion"] == {"scannedCount": 1, "totalCount": 2}


@pytest.mark.parametrize(
    ("timezone", "night", "next_date", "evening_offset", "morning_offset"),
    [
        ("Europe/London", "2027-01-08", "2027-01-09", "+00:00", "+00:00"),
        ("Europe/London", "2027-03-27", "2027-03-28", "+00:00", "+01:00"),
        ("Europe/London", "2027-10-30", "2027-10-31", "+01:00", "+00:00"),
        ("Asia/Kolkata", "2027-01-08", "2027-01-09", "+05:30", "+05:30"),
    ],
)
@pytest.mark.parametrize(
    ("local_time", "expected_count"), [("17:59", 0), ("18:00", 1), ("07:59", 1), ("08:00", 0)]
)
async def test_night_includes_18_00_and_excludes_08_00(
    factory,
    fetch_summary,
    guard,
    timezone,
    night,
    next_date,
    evening_offset,
    morning_offset,
    local_time,
    expected_count,
):
    site = await factory.create_site(timezone=timezone)
    secretary = await factory.create_user(Role.SECRETARY, site)
    day, offset = (night, evening_offset) if local_time > "12:00" else (next_date, morning_offset)
    scanned_at = parse_time(f"{day}T{local_time}{offset}")
    shift = await factory.create_shift(guard, site, started_at=scanned_at)
    await create_scan(factory, shift, await factory.create_checkpoint(site), scanned_at)

    summary = await fetch_summary(night, site, secretary)

    assert summary["completion"] == {"scannedCount": expected_count, "totalCount": 1}


@pytest.mark.parametrize(("night", "expected_hours"), [("2027-10-30", 15), ("2027-03-27", 13)])
async def test_clock_change_alters_the_length_of_the_night(fetch_summary, night, expected_hours):
    summary = await fetch_summary(night)

    duration = parse_time(summary["endsAt"]) - parse_time(summary["startsAt"])
    assert duration == timedelta(hours=expected_hours)


async def test_both_01_30_scans_count_in_order_when_the_clocks_go_back(
    client, clock, factory, fetch_summary, guard, site, checkpoint
):
    clock.now = parse_time("2027-10-31T03:00")
    shift = await factory.create_shift(guard, site, started_at=parse_time("2027-10-30T20:00"))
    for scanned_at in ("2027-10-31T01:30:00+00:00", "2027-10-31T01:30:00+01:00"):
        body = build_scan_body(shift, checkpoint, scannedAt=scanned_at)
        await client.post("/scans", json=body, auth=guard)

    summary = await fetch_summary("2027-10-30")

    scan_times = [scan["scannedAt"] for scan in summary["checkpoints"][0]["scans"]]
    assert scan_times == ["2027-10-31T00:30:00Z", "2027-10-31T01:30:00Z"]


async def test_scans_of_two_guards_count_each_checkpoint_once(
    factory, fetch_summary, site, shift, checkpoint
):
    second_checkpoint = await factory.create_checkpoint(site)
    await factory.create_checkpoint(site)
    second_shift = await factory.create_shift(await factory.create_user(Role.GUARD, site), site)
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:00")
    await create_scan(factory, second_shift, checkpoint, "2027-01-08T22:01")
    await create_scan(factory, second_shift, second_checkpoint, "2027-01-08T22:05")

    summary = await fetch_summary()

    assert summary["completion"] == {"scannedCount": 2, "totalCount": 3}


async def test_site_with_no_checkpoints_reads_zero_of_zero(fetch_summary):
    summary = await fetch_summary()

    assert summary["completion"] == {"scannedCount": 0, "totalCount": 0}


async def test_checkpoint_added_later_does_not_change_a_finished_night(
    clock, factory, fetch_summary, site, checkpoint
):
    clock.now = parse_time("2027-01-09T08:00")
    await factory.create_checkpoint(site)

    summary = await fetch_summary()

    assert summary["completion"] == {"scannedCount": 0, "totalCount": 1}


async def test_checkpoint_archived_later_does_not_change_a_finished_night(
    client, clock, factory, fetch_summary, admin, site, shift, checkpoint
):
    missed_checkpoint = await factory.create_checkpoint(site)
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:00")
    clock.advance_time(days=1)
    for archived_checkpoint in (checkpoint, missed_checkpoint):
        await client.delete(f"/checkpoints/{archived_checkpoint.id}", auth=admin)

    summary = await fetch_summary()

    assert summary["completion"] == {"scannedCount": 1, "totalCount": 2}


async def test_checkpoint_archived_before_a_night_is_not_counted(
    client, clock, fetch_summary, admin, checkpoint
):
    await client.delete(f"/checkpoints/{checkpoint.id}", auth=admin)
    clock.advance_time(days=2)

    summary = await fetch_summary("2027-01-09")

    assert summary["completion"] == {"scannedCount": 0, "totalCount": 0}


async def test_unfinished_night_counts_the_checkpoints_that_are_active_now(
    client, clock, factory, fetch_summary, admin, site, shift, checkpoint
):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:00")
    clock.advance_time(hours=1)
    await client.delete(f"/checkpoints/{checkpoint.id}", auth=admin)
    await factory.create_checkpoint(site)

    summary = await fetch_summary()

    assert summary["completion"] == {"scannedCount": 0, "totalCount": 1}


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-01-09T07:59", 1), ("2027-01-09T08:00", 0)]
)
async def test_current_completion_moves_to_the_coming_night_at_08_00(
    client, clock, factory, admin, site, shift, checkpoint, now, expected_count
):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:00")
    clock.now = parse_time(now)

    response = await client.get(f"/summary/completion?siteId={site.id}", auth=admin)

    assert response.json() == {"scannedCount": expected_count, "totalCount": 1}
