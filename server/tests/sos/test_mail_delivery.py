import asyncio
from dataclasses import replace

import pytest

from night_patrol.mail.delivery import deliver_due_mail, deliver_mail_forever
from night_patrol.mail.models import OutboxMail
from night_patrol.sos.pushes import push_email_state_changes
from night_patrol.users.models import Role
from tests.support.live_server import receive_json
from tests.support.tasks import run_in_background
from tests.support.waiting import wait_until


@pytest.fixture
def deliver_after(context, clock):
    """Runs the outbox once after each of the delays."""

    async def run_attempts(*delays_seconds):
        for delay_seconds in delays_seconds:
            clock.advance_time(seconds=delay_seconds)
            await deliver_due_mail(context, is_urgent=True, on_finish=push_email_state_changes)

    return run_attempts


async def test_state_is_queued_while_retries_remain(raise_sos, fetch_alert, deliver_after, mailbox):
    mailbox.is_available = False
    alert = await raise_sos()

    await deliver_after(0, 5, 15)

    assert (await fetch_alert(alert))["emailState"] == "queued"


async def test_smtp_down_for_two_attempts_sends_one_mail(
    raise_sos, fetch_alert, deliver_after, mailbox
):
    mailbox.is_available = False
    alert = await raise_sos()
    await deliver_after(0, 5)
    mailbox.is_available = True

    await deliver_after(15, 45)

    alert = await fetch_alert(alert)
    assert (mailbox.attempt_count, len(mailbox.messages)) == (3, 1)
    assert (alert["emailState"], alert["emailSentAt"]) == ("sent", "2027-01-08T22:00:20Z")


async def test_smtp_down_throughout_fails_after_four_attempts(
    raise_sos, fetch_alert, deliver_after, mailbox
):
    mailbox.is_available = False
    alert = await raise_sos()

    await deliver_after(0, 5, 15, 45, 600)

    assert (mailbox.attempt_count, (await fetch_alert(alert))["emailState"]) == (4, "failed")


async def test_final_failure_is_pushed(
    raise_sos, deliver_after, mailbox, push_gateway, admin, guard
):
    mailbox.is_available = False
    await raise_sos()
    push_gateway.sends.clear()

    await deliver_after(0, 5, 15, 45)

    assert [user_ids for user_ids, _ in push_gateway.sends] == [{admin.id, guard.id}]


async def test_worker_pushes_a_sent_mail_to_the_guard(
    raise_sos, start_worker, factory, mailbox, clock, admin, guard
):
    mailbox.is_available = False
    alert = await raise_sos()
    worker = await start_worker()

    async with worker.open_ready_socket("/events", guard) as socket:
        await wait_until(lambda: factory.fetch_records(OutboxMail, OutboxMail.attempt_count == 1))
        mailbox.is_available = True
        clock.advance_time(seconds=5)

        assert (await receive_json(socket))["recordId"] == alert["id"]


async def test_bad_address_does_not_stop_the_other_mail(
    raise_sos, fetch_alert, deliver_after, mailbox, factory, admin, site
):
    other_admin = await factory.create_user(Role.ADMIN, site)
    mailbox.refused_addresses.add(admin.email)
    alert = await raise_sos()

    await deliver_after(0)

    assert [message["To"] for message in mailbox.messages] == [other_admin.email]
    assert (await fetch_alert(alert))["emailState"] == "sent"


async def test_hanging_attempt_does_not_delay_the_next_sos(raise_sos, context, admin):
    attempted_messages = []

    class HangingMailer:
        async def send_message(self, message):
            attempted_messages.append(message)
            await asyncio.Event().wait()

    hanging_context = replace(context, mailer=HangingMailer())
    await raise_sos()
    async with run_in_background(deliver_mail_forever(hanging_context, is_urgent=True)):
        await wait_until(lambda: attempted_messages)

        await raise_sos()

        await wait_until(lambda: len(attempted_messages) > 1)
    assert len({message["Message-ID"] for message in attempted_messages}) == 2
