import pytest

from night_patrol.mail.models import OutboxMail


@pytest.mark.parametrize(
    ("battery", "expected_kinds"),
    [(0.16, []), (0.150000006, ["low_battery"]), (0, ["low_battery"]), (None, [])],
)
async def test_battery_is_low_at_fifteen_percent(run_checks, insert_ping, battery, expected_kinds):
    await insert_ping(battery=battery)

    assert await run_checks() == expected_kinds


@pytest.mark.parametrize(
    ("battery", "expected_kinds"), [(0.19, ["low_battery"]), (None, ["low_battery"]), (0.2, [])]
)
async def test_low_battery_clears_at_twenty_percent(
    run_checks, insert_ping, battery, expected_kinds
):
    await insert_ping(battery=0.1)
    await run_checks()

    await insert_ping(battery=battery)

    assert await run_checks() == expected_kinds


async def test_low_battery_sends_no_mail(run_checks, insert_ping, factory):
    await insert_ping(battery=0.1)

    await run_checks()

    assert await factory.count_records(OutboxMail) == 0
