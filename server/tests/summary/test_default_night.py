import pytest

from tests.support.patrol_records import (
    create_emergency_response,
    create_incident,
    create_scan,
    create_sos_alert,
    parse_time,
)


@pytest.mark.parametrize(
    ("now", "expected_night", "expected_state"),
    [
        ("2027-01-09T07:59", "2027-01-08", "in_progress"),
        ("2027-01-09T08:00", "2027-01-08", "finished"),
        ("2027-01-09T17:59", "2027-01-08", "finished"),
        ("2027-01-09T18:00", "2027-01-09", "in_progress"),
    ],
)
async def test_default_is_the_night_in_progress_or_just_ended(
    clock, fetch_summary, checkpoint, now, expected_night, expected_state
):
    clock.now = parse_time(now)

    summary = await fetch_summary(night=None)

    assert (summary["night"], summary["state"]) == (expected_night, expected_state)


async def test_default_is_the_coming_night_when_last_night_had_no_checkpoint(
    clock, factory, fetch_summary, site
):
    clock.now = parse_time("2027-01-09T12:00")
    await factory.create_checkpoint(site)

    summary = await fetch_summary(night=None)

    assert (summary["night"], summary["state"]) == ("2027-01-09", "upcoming")


async def test_default_is_the_coming_night_after_a_shift_starts_today(
    clock, factory, fetch_summary, guard, site, checkpoint
):
    clock.now = parse_time("2027-01-09T12:00")
    await factory.create_shift(guard, site)

    assert (await fetch_summary(night=None))["night"] == "2027-01-09"


async def test_default_is_the_coming_night_after_a_scan_today(
    clock, factory, fetch_summary, shift, checkpoint
):
    clock.now = parse_time("2027-01-09T09:00")
    await create_scan(factory, shift, checkpoint, clock.now)

    assert (await fetch_summary(night=None))["night"] == "2027-01-09"


@pytest.mark.parametrize(
    "create_record", [create_incident, create_emergency_response, create_sos_alert]
)
async def test_default_is_the_coming_night_after_a_report_or_alert_today(
    clock, factory, fetch_summary, shift, checkpoint, create_record
):
    clock.now = parse_time("2027-01-09T09:00")
    await create_record(factory, shift, clock.now)

    assert (await fetch_summary(night=None))["night"] == "2027-01-09"


async def test_night_shift_that_runs_past_08_00_is_not_activity_today(
    clock, fetch_summary, shift, checkpoint
):
    clock.now = parse_time("2027-01-09T09:00")

    assert (await fetch_summary(night=None))["night"] == "2027-01-08"
