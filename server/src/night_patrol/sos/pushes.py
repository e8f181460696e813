from collections.abc import Sequence

from night_patrol.core.context import Transaction
from night_patrol.event_stream.schemas import PushMessage, PushTopic
from night_patrol.mail.models import OutboxMail
from night_patrol.sites.members import push_to_responsible_admins
from night_patrol.sos.models import SosAlert
from night_patrol.users.models import User


async def push_alarm(transaction: Transaction, alert: SosAlert, admins: Sequence[User]) -> None:
    """Asks the phones of `admins` to ring."""
    message = PushMessage(topic=PushTopic.SOS, record_id=alert.id, is_alert=True)
    admin_ids = [admin.id for admin in admins]
    await transaction.push_gateway.send(admin_ids, message, session=transaction.session)


async def push_to_guard(transaction: Transaction, alert: SosAlert) -> None:
    message = PushMessage(topic=PushTopic.SOS, record_id=alert.id)
    await transaction.push_gateway.send([alert.guard_id], message, session=transaction.session)


async def push_alert_change(transaction: Transaction, alert: SosAlert) -> None:
    message = PushMessage(topic=PushTopic.SOS, record_id=alert.id)
    await push_to_responsible_admins(transaction, alert.site_id, message, [alert.guard_id])


async def push_email_state_changes(
    transaction: Transaction, finished_mails: Sequence[OutboxMail]
) -> None:
    """An alert's `emailState` is derived from its mails, so it can change when one finishes."""
    for alert_id in {mail.sos_alert_id for mail in finished_mails if mail.sos_alert_id}:
        await push_alert_change(transaction, await transaction.session.get_one(SosAlert, alert_id))
