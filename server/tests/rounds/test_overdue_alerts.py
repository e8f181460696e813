import pytest

from night_patrol.core.jobs import run_job_once
from night_patrol.patrol_alerts.jobs import JOBS
from night_patrol.patrol_alerts.models import PatrolAlert
from night_patrol.users.models import Role
from tests.support.patrol_records import create_scan, parse_time

pytestmark = pytest.mark.usefixtures("checkpoint")


@pytest.fixture
def run_checks_at(context, clock, client, admin):
    """Runs the jobs at `now`, and returns the round numbers of the admin's open alerts."""

    async def run_jobs(now):
        clock.now = parse_time(now)
        for job in JOBS:
            await run_job_once(context, job)
        alerts = (await client.get("/patrol-alerts", auth=admin)).json()["items"]
        return sorted(alert["roundNumber"] for alert in alerts if alert["kind"] == "round_overdue")

    return run_jobs


async def test_round_missed_by_one_checkpoint_raises_one_alert(
    factory, run_checks_at, shift, checkpoint, second_checkpoint
):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")
    await run_checks_at("2027-01-08T23:01")

    assert await run_checks_at("2027-01-08T23:02") == [1]


async def test_complete_round_raises_no_alert(factory, run_checks_at, shift, checkpoint):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:59:59")

    assert await run_checks_at("2027-01-08T23:01") == []


async def test_alert_waits_a_minute_for_scans_in_transit(run_checks_at, shift):
    assert await run_checks_at("2027-01-08T23:00:59") == []


async def test_late_synced_scan_clears_the_alert(factory, run_checks_at, shift, checkpoint):
    assert await run_checks_at("2027-01-08T23:01") == [1]

    await create_scan(factory, shift, checkpoint, "2027-01-08T22:50", offline=True)

    assert await run_checks_at("2027-01-08T23:02") == []


async def test_late_synced_scan_clears_only_its_own_round(
    factory, run_checks_at, shift, checkpoint
):
    assert await run_checks_at("2027-01-09T00:01") == [1, 2]

    await create_scan(factory, shift, checkpoint, "2027-01-08T23:50", offline=True)

    assert await run_checks_at("2027-01-09T00:02") == [1]


async def test_scan_at_the_due_time_belongs_to_the_next_round(
    factory, run_checks_at, shift, checkpoint
):
    await create_scan(factory, shift, checkpoint, "2027-01-08T23:00")

    assert await run_checks_at("2027-01-09T00:01") == [1]


async def test_scan_by_another_guard_does_not_complete_the_round(
    factory, run_checks_at, site, shift, checkpoint
):
    other_shift = await factory.create_shift(await factory.create_user(Role.GUARD, site), site)
    await create_scan(factory, other_shift, checkpoint, "2027-01-08T22:10")

    assert await run_checks_at("2027-01-08T23:01") == [1]


async def test_acknowledged_round_is_not_raised_again(client, factory, run_checks_at, admin, shift):
    await run_checks_at("2027-01-08T23:01")
    [alert] = await factory.fetch_records(PatrolAlert, PatrolAlert.round_number == 1)
    await client.post(f"/patrol-alerts/{alert.id}/acknowledge", auth=admin)

    assert await run_checks_at("2027-01-09T00:01") == [2]


async def test_round_cut_short_by_the_end_is_not_overdue(client, run_checks_at, guard, shift):
    await client.post(f"/shifts/{shift.id}/end", json={"endedAt": "2027-01-08T22:59Z"}, auth=guard)

    assert await run_checks_at("2027-01-08T23:01") == []


async def test_late_synced_end_clears_the_round_that_it_cut_short(
    client, run_checks_at, guard, shift
):
    assert await run_checks_at("2027-01-08T23:01") == [1]

    await client.post(f"/shifts/{shift.id}/end", json={"endedAt": "2027-01-08T22:59Z"}, auth=guard)

    assert await run_checks_at("2027-01-08T23:02") == []


async def test_checkpoint_added_during_a_round_is_required_from_the_next(
    clock, factory, run_checks_at, site, shift, checkpoint
):
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")
    await create_scan(factory, shift, checkpoint, "2027-01-08T23:10")
    clock.advance_time(minutes=55)
    await factory.create_checkpoint(site)

    assert await run_checks_at("2027-01-09T00:01") == [2]


async def test_checkpoint_deactivated_during_a_round_is_not_required(
    client, clock, run_checks_at, admin, shift, checkpoint
):
    clock.advance_time(minutes=30)
    await client.patch(f"/checkpoints/{checkpoint.id}", json={"active": False}, auth=admin)

    assert await run_checks_at("2027-01-08T23:01") == []


async def test_late_start_has_time_to_send_its_scans(factory, run_checks_at, guard, site):
    received_at = parse_time("2027-01-09T01:00")
    await factory.create_shift(guard, site, round_interval_minutes=60, received_at=received_at)

    assert await run_checks_at("2027-01-09T01:00:30") == []


async def test_shift_without_an_interval_has_no_overdue_round(factory, run_checks_at, guard, site):
    await factory.create_shift(guard, site)

    assert await run_checks_at("2027-01-09T06:00") == []
