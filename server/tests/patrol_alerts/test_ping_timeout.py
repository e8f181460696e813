import asyncio
from datetime import timedelta

import pytest

from night_patrol.mail.models import OutboxMail
from night_patrol.patrol_alerts.models import PatrolAlert
from night_patrol.shifts.service import auto_end_shifts
from night_patrol.users.models import Role
from tests.shifts.requests import post_shift_end


@pytest.fixture
def acknowledge_alert(client, factory, admin):
    async def acknowledge_only_alert(user=admin):
        [alert] = await factory.fetch_records(PatrolAlert)
        return await client.post(f"/patrol-alerts/{alert.id}/acknowledge", auth=user)

    return acknowledge_only_alert


@pytest.mark.parametrize(("seconds", "expected_kinds"), [(599, []), (600, ["ping_timeout"])])
async def test_timeout_is_ten_minutes_after_the_last_ping(
    run_checks, insert_ping, seconds, expected_kinds
):
    await insert_ping()

    assert await run_checks(seconds=seconds) == expected_kinds


async def test_shift_with_no_ping_times_out(run_checks, shift):
    assert await run_checks(minutes=10) == ["ping_timeout"]


async def test_late_start_has_time_to_send_its_pings(run_checks, factory, guard, site, clock):
    await factory.create_shift(guard, site, started_at=clock.now - timedelta(hours=1))

    assert await run_checks(minutes=1) == []


async def test_future_ping_does_not_hide_a_timeout(run_checks, insert_ping):
    await insert_ping(hours=3)

    assert await run_checks(minutes=10) == ["ping_timeout"]


async def test_timeout_is_pushed_as_an_alert(run_checks, shift, admin, push_gateway):
    await run_checks(minutes=10)

    [message] = push_gateway.get_messages(admin.id)
    assert (message.topic, message.is_alert) == ("patrol_alert", True)


async def test_lasting_timeout_is_raised_and_mailed_once(run_checks, shift, factory):
    await run_checks(minutes=10)

    await run_checks(minutes=30)

    assert await factory.count_records(PatrolAlert) == await factory.count_records(OutboxMail) == 1


async def test_concurrent_workers_raise_one_alert(run_checks, shift, factory, clock):
    clock.advance_time(minutes=10)

    await asyncio.gather(run_checks(), run_checks(), run_checks())

    assert await factory.count_records(PatrolAlert) == 1


async def test_acknowledged_timeout_is_not_raised_again(run_checks, shift, acknowledge_alert):
    await run_checks(minutes=10)

    await acknowledge_alert()

    assert await run_checks(minutes=30) == []


async def test_first_acknowledgement_stands(
    run_checks, shift, acknowledge_alert, factory, site, admin
):
    await run_checks(minutes=10)
    await acknowledge_alert()

    response = await acknowledge_alert(await factory.create_user(Role.ADMIN, site))

    assert response.json()["ackBy"] == str(admin.id)


async def test_new_ping_clears_the_timeout(run_checks, insert_ping):
    await run_checks(minutes=10)

    await insert_ping()

    assert await run_checks() == []


async def test_second_timeout_is_a_new_alert(run_checks, insert_ping, acknowledge_alert):
    await run_checks(minutes=10)
    await acknowledge_alert()
    await insert_ping()
    await run_checks()

    assert await run_checks(minutes=10) == ["ping_timeout"]


async def test_guards_own_end_clears_the_timeout(run_checks, client, guard, shift, clock):
    await run_checks(minutes=10)

    await post_shift_end(client, guard, shift, clock.format_time())

    assert await run_checks() == []


async def test_imposed_end_clears_low_battery_and_keeps_the_timeout(
    run_checks, insert_ping, context
):
    await insert_ping(battery=0.02)
    await run_checks(minutes=10)

    async with context.begin_transaction() as transaction:
        await auto_end_shifts(transaction)

    assert await run_checks() == ["ping_timeout"]


async def test_admin_does_not_see_another_sites_alert(run_checks, factory):
    site = await factory.create_site()
    await factory.create_shift(await factory.create_user(Role.GUARD, site), site)

    assert await run_checks(minutes=10) == []
