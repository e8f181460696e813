import pytest

from dev.mailbox import get_message_body
from night_patrol.mail.delivery import deliver_due_mail
from night_patrol.mail.models import OutboxMail
from night_patrol.mail.service import enqueue_mail, render_mail


@pytest.fixture
def enqueue_invitation(context, guard):
    async def enqueue_test_mail(subject="Invitation", name="Amara"):
        content = render_mail(
            "invitation", subject, name=name, inviter_name="Daniel", code="X", lifetime_days=7
        )
        async with context.begin_transaction() as transaction:
            await enqueue_mail(transaction, [guard.record], content, related_user_id=guard.id)

    return enqueue_test_mail


async def test_failed_mail_is_sent_after_the_retry_delay(
    enqueue_invitation, context, mailbox, clock
):
    await enqueue_invitation()
    mailbox.is_available = False
    await deliver_due_mail(context, is_urgent=False)
    mailbox.is_available = True
    clock.advance_time(seconds=5)

    await deliver_due_mail(context, is_urgent=False)

    assert len(mailbox.messages) == 1


async def test_content_is_erased_once_sent(enqueue_invitation, context, factory):
    await enqueue_invitation()

    await deliver_due_mail(context, is_urgent=False)

    [mail] = await factory.fetch_records(OutboxMail)
    assert (mail.recipient_email, mail.subject, mail.text_body, mail.html_body) == ("",) * 4


@pytest.mark.parametrize("subject", ["Hi\r\nBcc: x@example.com", "=?utf-8?q?Hi=0D=0ABcc:_x?="])
async def test_subject_cannot_add_a_header(enqueue_invitation, context, mailbox, subject):
    await enqueue_invitation(subject=subject)

    await deliver_due_mail(context, is_urgent=False)

    assert mailbox.messages[0]["Bcc"] is None


async def test_name_stays_text_in_html(enqueue_invitation, context, mailbox):
    await enqueue_invitation(name="<b>Amara</b>")

    await deliver_due_mail(context, is_urgent=False)

    assert "&lt;b&gt;Amara&lt;/b&gt;" in get_message_body(mailbox.messages[0], "html")
