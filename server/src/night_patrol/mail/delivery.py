"""Sends the outbox. Urgent mail has its own loops, so it never waits behind other mail."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr

import structlog
from sqlalchemy import select

from night_patrol.core.context import AppContext, Transaction
from night_patrol.mail.models import MailState, OutboxMail
from night_patrol.mail.service import MAIL_QUEUED_TOPIC

logger = structlog.get_logger()

RETRY_DELAYS_SECONDS = (5, 15, 45)
BATCH_SIZE = 10
POLL_INTERVAL_SECONDS = 1
# A loop is busy until its slowest attempt times out, and the next SOS must not wait for that.
URGENT_LOOP_COUNT = 3

# Gets the mails that were sent or failed their last attempt, in the transaction that records it.
FinishHandler = Callable[[Transaction, Sequence[OutboxMail]], Awaitable[None]]


async def deliver_mail_forever(
    context: AppContext, *, is_urgent: bool, on_finish: FinishHandler | None = None
) -> None:
    async with asyncio.TaskGroup() as loops:
        for _ in range(URGENT_LOOP_COUNT if is_urgent else 1):
            loops.create_task(run_delivery_loop(context, is_urgent=is_urgent, on_finish=on_finish))


async def run_delivery_loop(
    context: AppContext, *, is_urgent: bool, on_finish: FinishHandler | None
) -> None:
    mail_queued = asyncio.Event()
    with context.listener.subscribe(MAIL_QUEUED_TOPIC, lambda _payload: mail_queued.set()):
        while True:
            mail_queued.clear()
            try:
                while await deliver_due_mail(context, is_urgent=is_urgent, on_finish=on_finish):
                    pass
            except Exception:
                logger.exception("mail_delivery_failed")
            with suppress(TimeoutError):
                await asyncio.wait_for(mail_queued.wait(), POLL_INTERVAL_SECONDS)


async def deliver_due_mail(
    context: AppContext, *, is_urgent: bool, on_finish: FinishHandler | None = None
) -> int:
    """Attempt one batch and return its size.

    The rows stay locked during the attempt: no other worker sends them, and they are due again at
    once if this worker dies.
    """
    async with context.begin_transaction() as transaction:
        due_mails = await transaction.session.scalars(
            select(OutboxMail)
            .where(
                OutboxMail.state == MailState.QUEUED,
                OutboxMail.is_urgent == is_urgent,
                OutboxMail.next_attempt_at <= transaction.now,
            )
            .order_by(OutboxMail.next_attempt_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        mails = due_mails.all()
        await asyncio.gather(*(attempt_delivery(context, mail) for mail in mails))
        if on_finish:
            await on_finish(transaction, [mail for mail in mails if mail.state != MailState.QUEUED])
        return len(mails)


async def attempt_delivery(context: AppContext, mail: OutboxMail) -> None:
    mail.attempt_count += 1
    try:
        await context.mailer.send_message(build_message(context, mail))
    except Exception as error:
        # The error's text can hold the recipient's address.
        logger.warning("mail_attempt_failed", mail_id=str(mail.id), error_type=type(error).__name__)
        if mail.attempt_count > len(RETRY_DELAYS_SECONDS):
            finish_mail(mail, MailState.FAILED, context.clock())
        else:
            retry_delay = timedelta(seconds=RETRY_DELAYS_SECONDS[mail.attempt_count - 1])
            mail.next_attempt_at = context.clock() + retry_delay
    else:
        finish_mail(mail, MailState.SENT, context.clock())


def finish_mail(mail: OutboxMail, state: MailState, finished_at: datetime) -> None:
    mail.state = state
    mail.finished_at = finished_at
    mail.recipient_email = mail.subject = mail.text_body = mail.html_body = ""


def build_message(context: AppContext, mail: OutboxMail) -> EmailMessage:
    sender_domain = parseaddr(context.settings.mail_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = context.settings.mail_from
    message["To"] = mail.recipient_email
    # The email package decodes RFC 2047 encoded words in a header, and a name could hold one.
    message["Subject"] = mail.subject.replace("=?", "=\u200b?")
    message["Date"] = format_datetime(context.clock())
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    return message
