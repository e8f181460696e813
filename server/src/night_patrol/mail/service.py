import re
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from night_patrol.core.context import Transaction
from night_patrol.core.notifications import publish_notification
from night_patrol.mail.models import OutboxMail
from night_patrol.users.models import User

MAIL_QUEUED_TOPIC = "mail_queued"

templates = Environment(
    loader=PackageLoader("night_patrol.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def format_dial_string(phone: str) -> str:
    """In a number written as +44 (0)20 7946 0000, the 0 is not dialed."""
    return re.sub(r"[^\d+]", "", re.sub(r"^(\+\d+)\s*\(0\)", r"\1", phone))


templates.filters["dial_string"] = format_dial_string


@dataclass(frozen=True)
class MailContent:
    subject: str
    text_body: str
    html_body: str


def render_mail(template_name: str, subject: str, **values: object) -> MailContent:
    """Render `<template_name>.txt` and `<template_name>.html` with `values`."""
    return MailContent(
        subject=" ".join(subject.split()),
        text_body=templates.get_template(f"{template_name}.txt").render(values),
        html_body=templates.get_template(f"{template_name}.html").render(values),
    )


async def enqueue_mail(
    transaction: Transaction,
    recipients: Iterable[User],
    content: MailContent,
    *,
    related_user_id: UUID,
    is_urgent: bool = False,
    sos_alert_id: UUID | None = None,
) -> None:
    """Queue one mail per recipient. They are sent only if `transaction` commits."""
    mails = [
        OutboxMail(
            recipient_id=recipient.id,
            related_user_id=related_user_id,
            sos_alert_id=sos_alert_id,
            recipient_email=recipient.email,
            subject=content.subject,
            text_body=content.text_body,
            html_body=content.html_body,
            is_urgent=is_urgent,
            next_attempt_at=transaction.now,
        )
        for recipient in recipients
    ]
    transaction.session.add_all(mails)
    await publish_notification(transaction.session, [MAIL_QUEUED_TOPIC])
