from collections.abc import Sequence
from datetime import datetime, timedelta
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

from night_patrol.core.context import Transaction
from night_patrol.mail.service import MailContent, enqueue_mail, render_mail
from night_patrol.sos.models import SosAlert
from night_patrol.sos.responses import build_alert_response
from night_patrol.sos.schemas import SosResponse
from night_patrol.users.models import Role, User

MAP_URL = "https://www.google.com/maps/search/"
# The mail mentions a longer delay between the guard's hold and the request's arrival.
MAX_UNREPORTED_DELAY = timedelta(minutes=1)


async def enqueue_alert_mail(
    transaction: Transaction, alert: SosAlert, admins: Sequence[User]
) -> None:
    details = await build_alert_response(transaction.session, Role.ADMIN, alert)
    is_reminder = alert.reminder_mailed_at is not None
    await enqueue_mail(
        transaction,
        admins,
        render_alert_mail(details, transaction.now, is_reminder=is_reminder),
        related_user_id=alert.guard_id,
        is_urgent=True,
        sos_alert_id=alert.id,
    )


def render_alert_mail(alert: SosResponse, now: datetime, *, is_reminder: bool) -> MailContent:
    """A lock screen shows the subject and the first line, so they hold who, where and when."""
    timezone = ZoneInfo(alert.site_timezone or "UTC")
    started_at = alert.started_at.astimezone(timezone)
    site_suffix = f" at {alert.site_name}" if alert.site_name else ""
    summary = f"{alert.guard_name}{site_suffix}, {started_at:%H:%M}"
    delay = alert.received_at - alert.started_at
    values = {
        "alert": alert,
        "local_time": f"{started_at:%H:%M %Z, %a} {started_at.day} {started_at:%b %Y}",
        "delay": format_duration(delay) if delay > MAX_UNREPORTED_DELAY else None,
        "position": describe_position(alert, now),
    }
    if alert.resolved_at:
        resolved_at = alert.resolved_at.astimezone(timezone)
        return render_mail(
            "sos_resolved",
            f"SOS ended: {summary} to {resolved_at:%H:%M}",
            start_time=f"{started_at:%H:%M}",
            resolution_time=f"{resolved_at:%H:%M}",
            **values,
        )
    prefix = "SOS not acknowledged" if is_reminder else "SOS"
    return render_mail("sos", f"{prefix}: {summary}", is_reminder=is_reminder, **values)


def describe_position(alert: SosResponse, now: datetime) -> dict[str, str] | None:
    if not alert.position_at:
        return None
    coordinates = f"{alert.lat:.5f},{alert.lng:.5f}"
    return {
        "coordinates": coordinates.replace(",", ", "),
        "age": format_duration(now - alert.position_at),
        "map_url": f"{MAP_URL}?{urlencode({'api': 1, 'query': coordinates})}",
    }


def format_duration(duration: timedelta) -> str:
    if duration < timedelta(minutes=1):
        return "under a minute"
    if duration < timedelta(hours=2):
        return f"{duration // timedelta(minutes=1)} min"
    if duration < timedelta(days=2):
        return f"{duration // timedelta(hours=1)} hours"
    return f"{duration.days} days"
