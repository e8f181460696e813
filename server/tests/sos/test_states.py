import asyncio
from datetime import datetime

from night_patrol.users.deactivation import deactivate_user
from night_patrol.users.models import Role, User
from tests.sos.requests import insert_alert
from tests.support.locks import count_blocked_statements
from tests.support.waiting import wait_until


async def post_action(client, alert, action, user, body=None):
    return (await client.post(f"/sos/{alert['id']}/{action}", json=body, auth=user)).json()


async def test_guard_sees_who_acknowledged(raise_sos, fetch_alert, client, admin, guard):
    alert = await raise_sos()

    await post_action(client, alert, "acknowledge", admin)

    alert = await fetch_alert(alert, guard)
    assert (alert["state"], alert["ackByName"]) == ("acknowledged", "Daniel Reyes")


async def test_acknowledgement_is_pushed_to_the_guard_and_the_admins(
    raise_sos, client, admin, guard, push_gateway
):
    alert = await raise_sos()
    push_gateway.sends.clear()

    await post_action(client, alert, "acknowledge", admin)

    [(user_ids, message)] = push_gateway.sends
    assert (user_ids, message.is_alert) == ({admin.id, guard.id}, False)


async def test_first_acknowledgement_stands(raise_sos, client, factory, admin, site):
    alert = await raise_sos()
    await post_action(client, alert, "acknowledge", admin)

    alert = await post_action(
        client, alert, "acknowledge", await factory.create_user(Role.ADMIN, site)
    )

    assert alert["ackBy"] == str(admin.id)


async def test_acknowledging_does_not_reopen_a_resolved_alert(raise_sos, client, admin, guard):
    alert = await raise_sos()
    await post_action(client, alert, "resolve", guard)

    assert (await post_action(client, alert, "acknowledge", admin))["state"] == "resolved"


async def test_replay_does_not_reopen_a_resolved_alert(raise_sos, client, guard):
    alert = await raise_sos()
    await post_action(client, alert, "resolve", guard)

    assert (await raise_sos(id=alert["id"]))["state"] == "resolved"


async def test_sos_raised_and_resolved_offline_keeps_both_times(raise_sos, client, clock, guard):
    times = [clock.format_time(minutes=-30), clock.format_time(minutes=-25)]
    alert = await raise_sos(startedAt=times[0], offline=True)

    alert = await post_action(client, alert, "resolve", guard, {"resolvedAt": times[1]})

    stored_times = [alert["startedAt"], alert["resolvedAt"]]
    assert [datetime.fromisoformat(time).isoformat() for time in stored_times] == times


async def test_deactivation_closes_only_acknowledged_alerts(
    raise_sos, fetch_alert, client, admin, guard
):
    acknowledged_alert, active_alert = await raise_sos(), await raise_sos()
    await post_action(client, acknowledged_alert, "acknowledge", admin)

    await client.patch(f"/users/{guard.id}", json={"active": False}, auth=admin)

    assert (await fetch_alert(acknowledged_alert))["state"] == "resolved"
    assert (await fetch_alert(active_alert))["state"] == "active"


async def test_acknowledging_closes_the_alert_of_a_deactivated_guard(client, factory, admin, site):
    guard = await factory.create_user(Role.GUARD, site, active=False)
    record = await insert_alert(factory, guard, site)

    alert = await post_action(client, {"id": record.id}, "acknowledge", admin)

    assert (alert["state"], alert["closedByAdmin"]) == ("resolved", True)


async def test_acknowledging_during_the_guards_deactivation_closes_the_alert(
    raise_sos, fetch_alert, client, context, admin, guard
):
    alert = await raise_sos()

    async def is_finished_or_blocked():
        return acknowledgement.done() or await count_blocked_statements(context)

    async with context.begin_transaction() as transaction:
        await deactivate_user(transaction, await transaction.session.get_one(User, guard.id))
        acknowledgement = asyncio.create_task(post_action(client, alert, "acknowledge", admin))
        await wait_until(is_finished_or_blocked)
    await acknowledgement

    assert (await fetch_alert(alert))["state"] == "resolved"
