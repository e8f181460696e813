from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from night_patrol.core.context import Transaction
from night_patrol.sos.models import SosAlert, SosState
from night_patrol.sos.pushes import push_alert_change


async def mark_resolved(transaction: Transaction, alert: SosAlert, resolved_at: datetime) -> None:
    alert.state = SosState.RESOLVED
    alert.resolved_at = max(resolved_at, alert.started_at)
    await push_alert_change(transaction, alert)


async def close_acknowledged_alerts(transaction: Transaction, guard_id: UUID) -> None:
    """For a deactivated or deleted guard. An alert that no admin has seen stays open."""
    alerts = await transaction.session.scalars(
        select(SosAlert)
        .where(SosAlert.guard_id == guard_id, SosAlert.state == SosState.ACKNOWLEDGED)
        .with_for_update(key_share=True)
    )
    for alert in alerts.all():
        alert.closed_by_admin = True
        await mark_resolved(transaction, alert, transaction.now)
