from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.errors import NotFoundError
from night_patrol.event_stream.schemas import PushMessage, PushTopic
from night_patrol.patrol_alerts.models import PatrolAlert
from night_patrol.sites.members import push_to_members
from night_patrol.users.models import Role


def select_alerts() -> Select[PatrolAlert]:
    return select(PatrolAlert).options(joinedload(PatrolAlert.guard), joinedload(PatrolAlert.site))


def select_open_alerts(admin: Caller) -> Select[PatrolAlert]:
    return select_alerts().where(
        PatrolAlert.site_id.in_(admin.site_ids),
        PatrolAlert.cleared_at.is_(None),
        PatrolAlert.ack_at.is_(None),
    )


async def acknowledge_alert(transaction: Transaction, admin: Caller, alert_id: UUID) -> PatrolAlert:
    """The first acknowledgement stands."""
    alert = await transaction.session.scalar(
        select_alerts()
        .where(PatrolAlert.id == alert_id, PatrolAlert.site_id.in_(admin.site_ids))
        .with_for_update(of=PatrolAlert)
    )
    if not alert:
        raise NotFoundError("patrol alert", alert_id)
    if not alert.ack_at:
        alert.ack_by, alert.ack_at = admin.id, transaction.now
        await push_alert_changes(transaction, [alert], is_alert=False)
    return alert


async def push_alert_changes(
    transaction: Transaction, alerts: Iterable[PatrolAlert], *, is_alert: bool
) -> None:
    """One push a site is enough, because the app refetches every open alert."""
    alert_ids_by_site = {alert.site_id: alert.id for alert in alerts}
    for site_id, alert_id in alert_ids_by_site.items():
        message = PushMessage(topic=PushTopic.PATROL_ALERT, record_id=alert_id, is_alert=is_alert)
        await push_to_members(transaction, site_id, message, Role.ADMIN)
