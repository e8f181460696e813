from datetime import timedelta

from dev.demo_data.nights import DemoShift
from dev.demo_data.sites import DemoFirm
from night_patrol.core.context import Transaction
from night_patrol.mail.delivery import finish_mail
from night_patrol.mail.models import MailState, OutboxMail
from night_patrol.sites.members import list_responsible_admins
from night_patrol.sos.models import SosAlert, SosState

ALERT_SHIFT_INDEX = 2


async def seed_sos(transaction: Transaction, firm: DemoFirm, demo_shifts: list[DemoShift]) -> None:
    """One resolved alert, three nights ago. An open one would ring every demo admin's phone."""
    demo_shift = demo_shifts[ALERT_SHIFT_INDEX]
    scan = demo_shift.scans[len(demo_shift.scans) // 2]
    started_at = scan.scanned_at + timedelta(minutes=1)
    alert = SosAlert(
        guard_id=scan.guard_id,
        site_id=scan.site_id,
        shift_id=scan.shift_id,
        started_at=started_at,
        received_at=started_at,
        lat=scan.lat,
        lng=scan.lng,
        position_at=started_at,
        state=SosState.RESOLVED,
        ack_by=firm.users["daniel"].id,
        ack_at=started_at + timedelta(seconds=25),
        resolved_at=started_at + timedelta(minutes=2),
    )
    transaction.session.add(alert)
    for admin in await list_responsible_admins(transaction.session, alert.site_id):
        mail = OutboxMail(
            recipient_id=admin.id,
            related_user_id=alert.guard_id,
            sos_alert_id=alert.id,
            is_urgent=True,
            attempt_count=1,
            next_attempt_at=started_at,
        )
        finish_mail(mail, MailState.SENT, started_at + timedelta(seconds=1))
        transaction.session.add(mail)
