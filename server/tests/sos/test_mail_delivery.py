import asyncio
from dataclasses import replace

import httpx
import pytest
from pydantic import AnyUrl

from dev.server_process import run_server_process
from night_patrol.core.clock import get_system_time
from night_patrol.mail.delivery import deliver_due_mail, deliver_mail_forever
from night_patrol.mail.models import OutboxMail
from night_patrol.sos.pushes import push_email_state_changes
from night_patrol.users.models import Role
from tests.sos.requests import build_sos_body
from tests.support.live_server import receive_json
from tests.support.waiting import wait_until


@pytest.fixture
def attempt_after(context, clock):
    """Runs the outbox once after each of the delays."""

    async def run_attempts(*delays_seconds):
        for delay_seconds in delays_seconds:
            clock.advance_time(seconds=delay_seconds)
            await deliver_due_mail(context, is_urgent=True, on_finish=push_email_state_changes)

    return run_attempts


@pytest.fixture
async def silent_smtp_server():
    """Accepts connections and never greets. Yields its URL and the connections."""
    connections = []
    server = await asyncio.start_server(lambda _, writer: connections.append(writer), "127.0.0.1")
    yield AnyUrl(f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"), connections
    for connection in connections:
        connection.close()
    server.close()


async def test_state_is_queued_while_retries_remain(raise_sos, fetch_alert, attempt_after, mailbox):
    mailbox.is_available = False
    alert = await raise_sos()

    await attempt_after(0, 5, 15)

    assert (await fetch_alert(alert))["emailState"] == "queued"


async def test_smtp_down_for_two_attempts_sends_one_mail(
    raise_sos, fetch_alert, attempt_after, mailbox
):
    mailbox.is_available = False
    alert = await raise_sos()
    await attempt_after(0, 5)
    mailbox.is_available = True

    await attempt_after(15, 45)

    alert = await fetch_alert(alert)
    assert (mailbox.attempt_count, len(mailbox.messages)) == (3, 1)
    assert (alert["emailState"], alert["emailSentAt"]) == ("sent", "2027-01-08T22:00:20Z")


async def test_smtp_down_throughout_fails_after_four_attempts(
    raise_sos, fetch_alert, attempt_after, mailbox
):
    mailbox.is_available = False
    alert = await raise_sos()

    await attempt_after(0, 5, 15, 45, 600)

    assert (mailbox.attempt_count, (await fetch_alert(alert))["emailState"]) == (4, "failed")


async def test_final_failure_is_pushed(
    raise_sos, attempt_after, mailbox, push_gateway, admin, guard
):
    mailbox.is_available = False
    await raise_sos()
    push_gateway.sends.clear()

    await attempt_after(0, 5, 15, 45)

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
    raise_sos, fetch_alert, attempt_after, mailbox, factory, admin, site
):
    other_admin = await factory.create_user(Role.ADMIN, site)
    mailbox.refused_addresses.add(admin.email)
    alert = await raise_sos()

    await attempt_after(0)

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
    delivery = asyncio.create_task(deliver_mail_forever(hanging_context, is_urgent=True))
    try:
        await wait_until(lambda: attempted_messages)

        await raise_sos()

        await wait_until(lambda: len(attempted_messages) > 1)
    finally:
        delivery.cancel()
        await asyncio.wait([delivery])
    assert len({message["Message-ID"] for message in attempted_messages}) == 2


async def test_mail_goes_after_a_kill_between_commit_and_send(
    settings, silent_smtp_server, mailbox, clock, admin, guard, tmp_path
):
    silent_url, connections = silent_smtp_server
    silent_settings = settings.model_copy(update={"smtp_url": silent_url})
    log_path = tmp_path / "server.log"
    async with (
        run_server_process(silent_settings, log_path) as server,
        httpx.AsyncClient(base_url=server.url, timeout=30, trust_env=False) as client,
    ):
        clock.now = get_system_time()
        await client.post("/sos", json=build_sos_body(clock), auth=guard)
        await wait_until(lambda: connections)
        await server.kill_workers()

    async with run_server_process(settings, log_path):
        await wait_until(lambda: mailbox.messages)

    assert [message["To"] for message in mailbox.messages] == [admin.email]
