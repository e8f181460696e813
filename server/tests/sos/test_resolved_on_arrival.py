from datetime import datetime

import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from night_patrol.sos.jobs import mail_sos_reminders


@pytest.fixture
def offline_times(clock):
    return {
        "startedAt": clock.format_time(minutes=-30),
        "resolvedAt": clock.format_time(minutes=-25),
    }


@pytest.fixture
async def alert(raise_sos, admin, offline_times):
    return await raise_sos(**offline_times, offline=True)


@pytest.fixture
async def message(alert, context, mailbox):
    await deliver_due_mail(context, is_urgent=True)
    return mailbox.messages[0]


async def test_alert_is_stored_as_resolved(alert):
    assert alert["state"] == "resolved"


async def test_alert_keeps_both_times(alert, offline_times):
    stored_times = {name: datetime.fromisoformat(alert[name]).isoformat() for name in offline_times}

    assert stored_times == offline_times


async def test_admin_is_pushed_without_an_alarm(alert, admin, push_gateway):
    assert [message.is_alert for message in push_gateway.get_messages(admin.id)] == [False]


async def test_subject_gives_both_times(message):
    assert message["Subject"] == "SOS ended: Amara Okafor at Harbour Yard, 21:30 to 21:35"


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_body_gives_both_times(message, subtype):
    expected = "Amara Okafor raised an SOS at 21:30 and marked themselves safe at 21:35"

    assert expected in get_message_body(message, subtype)


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_body_asks_for_no_acknowledgement(message, subtype):
    assert "to acknowledge it" not in get_message_body(message, subtype)


async def test_no_reminder_follows_the_mail(message, context, clock, mailbox):
    clock.advance_time(minutes=3)

    async with context.begin_transaction() as transaction:
        await mail_sos_reminders(transaction)
    await deliver_due_mail(context, is_urgent=True)

    assert len(mailbox.messages) == 1


async def test_invalid_resolution_time_leaves_the_alert_active(raise_sos):
    assert (await raise_sos(resolvedAt="yesterday"))["state"] == "active"
