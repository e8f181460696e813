import pytest

from night_patrol.core.jobs import run_job_once
from night_patrol.mail.delivery import deliver_due_mail
from night_patrol.sos.jobs import JOBS


@pytest.fixture
def run_worker_after(context, clock, admin):
    """Runs the outbox, then the reminder jobs, after each of the delays."""

    async def run_worker(*delays_seconds):
        for delay_seconds in delays_seconds:
            clock.advance_time(seconds=delay_seconds)
            await deliver_due_mail(context, is_urgent=True)
            for job in JOBS:
                await run_job_once(context, job)

    return run_worker


def count_alarms(push_gateway, user):
    return sum(message.is_alert for message in push_gateway.get_messages(user.id))


async def test_alert_is_pushed_again_every_minute(raise_sos, run_worker_after, push_gateway, admin):
    await raise_sos()

    alarm_counts = []
    for delay_seconds in (59, 1, 59, 1):
        await run_worker_after(delay_seconds)
        alarm_counts.append(count_alarms(push_gateway, admin))

    assert alarm_counts == [1, 2, 2, 3]


async def test_alert_is_mailed_once_more(raise_sos, run_worker_after, mailbox):
    await raise_sos()

    await run_worker_after(0, 120, 120, 120)

    prefixes = [message["Subject"].partition(":")[0] for message in mailbox.messages]
    assert prefixes == ["SOS", "SOS not acknowledged"]


async def test_reminder_mail_waits_two_minutes_from_arrival(
    raise_sos, run_worker_after, mailbox, clock
):
    await raise_sos(startedAt=clock.format_time(hours=-1))

    await run_worker_after(0, 119, 0)

    assert len(mailbox.messages) == 1


async def test_acknowledgement_stops_the_reminders(
    raise_sos, run_worker_after, client, mailbox, push_gateway, admin
):
    alert = await raise_sos()
    await client.post(f"/sos/{alert['id']}/acknowledge", auth=admin)

    await run_worker_after(0, 120, 0)

    assert (count_alarms(push_gateway, admin), len(mailbox.messages)) == (1, 1)


async def test_state_stays_failed_while_the_reminder_is_queued(
    raise_sos, fetch_alert, run_worker_after, mailbox
):
    mailbox.is_available = False
    alert = await raise_sos()

    await run_worker_after(0, 5, 15, 45, 55)

    assert (await fetch_alert(alert))["emailState"] == "failed"
