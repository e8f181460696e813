import pytest

from night_patrol.users.models import Role
from tests.support.patrol_records import create_ended_shift, create_scan, parse_time
from tests.support.query_counter import count_queries


@pytest.fixture
def create_hourly_shift(clock, factory, guard, site, checkpoint):
    """Creates an ended shift with one round every hour, then moves the clock past the night."""

    async def create_shift(started_at, ended_at, guard=guard):
        clock.now = parse_time("2027-01-10T12:00")
        return await create_ended_shift(
            factory, guard, site, started_at, ended_at, round_interval_minutes=60
        )

    return create_shift


def list_statuses(period):
    return [item["status"] for item in period["rounds"]]


def list_results(period):
    return [row["roundResults"] for row in period["checkpoints"]]


async def test_each_checkpoint_has_a_result_for_each_round(
    factory, fetch_summary, create_hourly_shift, site, checkpoint
):
    roof = await factory.create_checkpoint(site, name="Roof access")
    shift = await create_hourly_shift("2027-01-08T22:00", "2027-01-09T00:00")
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")
    await create_scan(factory, shift, roof, "2027-01-08T22:20")
    await create_scan(factory, shift, checkpoint, "2027-01-08T23:10")

    summary = await fetch_summary()

    assert list_statuses(summary) == ["complete", "overdue"]
    assert list_results(summary) == [["scanned", "scanned"], ["scanned", "missed"]]


async def test_missed_round_does_not_change_the_completion(
    factory, fetch_summary, create_hourly_shift, checkpoint
):
    shift = await create_hourly_shift("2027-01-08T22:00", "2027-01-09T06:00")
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")

    assert (await fetch_summary())["completion"] == {"scannedCount": 1, "totalCount": 1}


async def test_round_completion_leaves_out_a_round_cut_short(
    factory, fetch_summary, create_hourly_shift, site, checkpoint
):
    roof = await factory.create_checkpoint(site, name="Roof access")
    shift = await create_hourly_shift("2027-01-08T22:00", "2027-01-09T00:30")
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")
    await create_scan(factory, shift, roof, "2027-01-08T22:20")
    await create_scan(factory, shift, roof, "2027-01-09T00:20")

    assert (await fetch_summary())["roundCompletion"] == {"completeCount": 1, "totalCount": 2}


async def test_current_round_is_pending(clock, factory, fetch_summary, guard, site, checkpoint):
    await factory.create_shift(guard, site, round_interval_minutes=60)
    clock.advance_time(minutes=90)

    summary = await fetch_summary()

    assert list_statuses(summary) == ["overdue", "in_progress"]
    assert list_results(summary) == [["missed", "pending"]]


async def test_round_cut_short_by_the_end_misses_nothing(
    factory, fetch_summary, create_hourly_shift, site, checkpoint
):
    await factory.create_checkpoint(site, name="Roof access")
    shift = await create_hourly_shift("2027-01-08T22:00", "2027-01-08T22:59")
    await create_scan(factory, shift, checkpoint, "2027-01-08T22:10")

    summary = await fetch_summary()

    assert list_statuses(summary) == ["cut_short"]
    assert list_results(summary) == [["scanned"], ["not_required"]]


async def test_round_cut_short_with_no_scan_is_omitted(fetch_summary, create_hourly_shift):
    await create_hourly_shift("2027-01-08T22:00", "2027-01-08T23:02")

    assert [item["number"] for item in (await fetch_summary())["rounds"]] == [1]


async def test_round_is_listed_in_the_period_that_holds_most_of_it(
    fetch_summary, create_hourly_shift
):
    await create_hourly_shift("2027-01-09T16:55", "2027-01-09T18:55")

    summary = await fetch_summary("2027-01-09")

    assert [item["number"] for item in summary["daytime"]["rounds"]] == [1]
    assert [item["number"] for item in summary["rounds"]] == [2]


async def test_rounds_of_the_previous_night_are_omitted(fetch_summary, create_hourly_shift):
    await create_hourly_shift("2027-01-09T06:00", "2027-01-09T09:00")

    summary = await fetch_summary("2027-01-09")

    assert [item["number"] for item in summary["daytime"]["rounds"] + summary["rounds"]] == [3]


async def test_shift_without_an_interval_has_no_rounds(fetch_summary, shift, checkpoint):
    summary = await fetch_summary()

    assert (summary["rounds"], list_results(summary)) == ([], [[]])


async def test_query_count_does_not_grow_with_the_rounds(
    context, factory, fetch_summary, create_hourly_shift, site
):
    await create_hourly_shift("2027-01-08T22:00", "2027-01-08T23:00")
    initial_count = await count_queries(context.engine, fetch_summary())
    other_guard = await factory.create_user(Role.GUARD, site)
    await create_hourly_shift("2027-01-08T22:00", "2027-01-09T08:00", other_guard)

    assert await count_queries(context.engine, fetch_summary()) == initial_count
