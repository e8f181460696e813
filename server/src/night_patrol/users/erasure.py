from sqlalchemy import delete, or_, select, update

from night_patrol.core.context import Transaction
from night_patrol.mail.delivery import finish_mail
from night_patrol.mail.models import MailState, OutboxMail
from night_patrol.pings.models import LocationPing
from night_patrol.shifts.models import Shift
from night_patrol.sites.membership_changes import end_memberships
from night_patrol.sos.models import SosAlert
from night_patrol.users.deactivation import deactivate_user
from night_patrol.users.models import User
from night_patrol.users.scope import list_site_ids

FORMER_USER_NAME = "Former user"


async def erase_user(transaction: Transaction, user: User) -> None:
    """Erase the profile, credentials and pings.

    The row stays, because reports and scans refer to it. No other table copies a user's name.
    """
    session = transaction.session
    await deactivate_user(transaction, user)
    for site_id in await list_site_ids(session, user.id):
        await end_memberships(transaction, site_id, user.id)
    # Wait for the ping batches in flight, so that the DELETE below sees their rows.
    await session.execute(select(User.id).where(User.id == user.id).with_for_update())
    user.name = FORMER_USER_NAME
    user.email = user.phone = user.password_hash = None
    user.deleted_at = transaction.now

    shift_ids = select(Shift.id).where(Shift.guard_id == user.id)
    await session.execute(delete(LocationPing).where(LocationPing.shift_id.in_(shift_ids)))
    # An SOS follows the guard's position as pings do, off shift too.
    await session.execute(
        update(SosAlert).filter_by(guard_id=user.id).values(lat=None, lng=None, position_at=None)
    )
    queued_mails = await session.scalars(
        select(OutboxMail)
        .where(
            OutboxMail.state == MailState.QUEUED,
            or_(OutboxMail.recipient_id == user.id, OutboxMail.related_user_id == user.id),
        )
        .with_for_update()
    )
    for mail in queued_mails:
        finish_mail(mail, MailState.FAILED, transaction.now)
