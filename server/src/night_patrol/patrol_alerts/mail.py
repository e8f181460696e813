from collections.abc import Sequence
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Uuid, any_, literal

from night_patrol.core.context import Transaction
from night_patrol.mail.service import MailContent, enqueue_mail, render_mail
from night_patrol.patrol_alerts.models import PatrolAlert
from night_patrol.patrol_alerts.service import select_alerts
from night_patrol.sites.members import select_active_members
from night_patrol.users.models import Role


async def enqueue_ping_timeout_mail(transaction: Transaction, alert_ids: Sequence[UUID]) -> None:
    session = transaction.session
    # One array parameter, because a statement takes at most 32,767 parameters.
    is_listed = PatrolAlert.id == any_(literal(alert_ids, ARRAY(Uuid)))
    alerts = await session.scalars(select_alerts().where(is_listed).order_by(PatrolAlert.site_id))
    for site_id, site_alerts in groupby(alerts, lambda alert: alert.site_id):
        admins = (await session.scalars(select_active_members(site_id, Role.ADMIN))).all()
        for alert in site_alerts:
            content = render_ping_timeout_mail(alert)
            await enqueue_mail(transaction, admins, content, related_user_id=alert.guard_id)


def render_ping_timeout_mail(alert: PatrolAlert) -> MailContent:
    last_contact_at = alert.started_at.astimezone(ZoneInfo(alert.site.timezone))
    return render_mail(
        "ping_timeout",
        f"No signal from {alert.guard.name} at {alert.site.name}",
        guard=alert.guard,
        site_name=alert.site.name,
        last_contact_time=f"{last_contact_at:%H:%M %Z, %a %d %b}",
        battery_percent=None if alert.battery is None else round(alert.battery * 100),
    )
