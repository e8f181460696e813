"""Reminders of unacknowledged alerts, timed from arrival: the phone may have been offline."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, exists, func, select

from night_patrol.core.context import Transaction
from night_patrol.core.jobs import PeriodicJob
from night_patrol.mail.models import MailState, OutboxMail
from night_patrol.sites.members import list_responsible_admins
from night_patrol.sos.alert_mail import enqueue_alert_mail
from night_patrol.sos.models import SosAlert, SosState
from night_patrol.sos.pushes import push_alarm

PUSH_INTERVAL = timedelta(seconds=60)
MAIL_DELAY = timedelta(minutes=2)


async def lock_active_alerts(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> Sequence[SosAlert]:
    alerts = await transaction.session.scalars(
        select(SosAlert)
        .where(SosAlert.state == SosState.ACTIVE, *conditions)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return alerts.all()


async def push_sos_reminders(transaction: Transaction) -> None:
    last_pushed_at = func.coalesce(SosAlert.reminder_pushed_at, SosAlert.received_at)
    is_due = last_pushed_at <= transaction.now - PUSH_INTERVAL
    for alert in await lock_active_alerts(transaction, is_due):
        alert.reminder_pushed_at = transaction.now
        await push_alarm(
            transaction, alert, await list_responsible_admins(transaction.session, alert.site_id)
        )


async def mail_sos_reminders(transaction: Transaction) -> None:
    alerts = await lock_active_alerts(
        transaction,
        SosAlert.received_at <= transaction.now - MAIL_DELAY,
        SosAlert.reminder_mailed_at.is_(None),
        ~exists().where(
            OutboxMail.sos_alert_id == SosAlert.id, OutboxMail.state == MailState.QUEUED
        ),
    )
    for alert in alerts:
        alert.reminder_mailed_at = transaction.now
        admins = await list_responsible_admins(transaction.session, alert.site_id)
        await enqueue_alert_mail(transaction, alert, admins)


JOBS = [
    PeriodicJob(push_sos_reminders, interval_seconds=2),
    PeriodicJob(mail_sos_reminders, interval_seconds=5),
]
