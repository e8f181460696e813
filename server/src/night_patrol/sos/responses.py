"""Builds what each role sees of an alert."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.core.geometry import Coordinates, compute_distance_meters
from night_patrol.mail.models import MailState, OutboxMail
from night_patrol.shifts.models import Shift
from night_patrol.shifts.record_times import get_shift_end
from night_patrol.sites.models import Site
from night_patrol.sos.models import SosAlert
from night_patrol.sos.schemas import SosResponse
from night_patrol.users.models import Role, User

# Farther away, a checkpoint's name would send a responder to the wrong spot.
MAX_CHECKPOINT_DISTANCE_METERS = 150

STORED_FIELD_NAMES = SosResponse.model_fields.keys() & SosAlert.__table__.columns.keys()

Acknowledger = aliased(User)

DETAILS_QUERY = (
    select(
        SosAlert.id,
        User.name.label("guard_name"),
        User.phone.label("guard_phone"),
        Site.name.label("site_name"),
        Site.timezone.label("site_timezone"),
        Acknowledger.name.label("ack_by_name"),
        select(func.min(OutboxMail.finished_at))
        .where(OutboxMail.sos_alert_id == SosAlert.id, OutboxMail.state == MailState.SENT)
        .label("email_sent_at"),
        exists()
        .where(OutboxMail.sos_alert_id == SosAlert.id, OutboxMail.state == MailState.QUEUED)
        .label("has_queued_mail"),
        Shift,
    )
    .select_from(SosAlert)
    .join(User, User.id == SosAlert.guard_id)
    .outerjoin(Site, Site.id == SosAlert.site_id)
    .outerjoin(Acknowledger, Acknowledger.id == SosAlert.ack_by)
    .outerjoin(Shift, Shift.id == SosAlert.shift_id)
)

NamedPosition = tuple[str, Coordinates]


async def build_alert_responses(
    session: AsyncSession, role: Role, alerts: Sequence[SosAlert]
) -> list[SosResponse]:
    """The alerts as a user with `role` may see them."""
    if not alerts:
        return []
    rows = await session.execute(
        DETAILS_QUERY.where(SosAlert.id.in_([alert.id for alert in alerts]))
    )
    details_by_id = {details.id: details for details in rows}
    checkpoints_by_site = await load_checkpoint_positions(session, alerts)
    responses = []
    for alert in alerts:
        details = details_by_id[alert.id]
        response = SosResponse(
            **{name: getattr(alert, name) for name in STORED_FIELD_NAMES},
            future_time=alert.future_time,
            guard_name=details.guard_name,
            guard_phone=details.guard_phone,
            site_name=details.site_name,
            site_timezone=details.site_timezone,
            ack_by_name=details.ack_by_name,
            email_sent_at=details.email_sent_at,
            email_state=derive_email_state(alert, details.email_sent_at, details.has_queued_mail),
            nearest_checkpoint_name=find_nearest_checkpoint_name(
                alert, checkpoints_by_site[alert.site_id]
            ),
        )
        if role == Role.SECRETARY:
            response.guard_phone = None
            if not is_position_on_shift(alert, details.Shift):
                response.lat = response.lng = None
                response.position_at = response.nearest_checkpoint_name = None
        responses.append(response)
    return responses


async def build_alert_response(session: AsyncSession, role: Role, alert: SosAlert) -> SosResponse:
    return (await build_alert_responses(session, role, [alert]))[0]


def derive_email_state(
    alert: SosAlert, sent_at: datetime | None, has_queued_mail: bool
) -> MailState:
    if sent_at:
        return MailState.SENT
    # A reminder is queued only after the first mails are final, and it does not undo their failure.
    if has_queued_mail and not alert.reminder_mailed_at:
        return MailState.QUEUED
    return MailState.FAILED


def is_position_on_shift(alert: SosAlert, shift: Shift | None) -> bool:
    if not shift or not alert.position_at or shift.site_id != alert.site_id:
        return False
    return shift.started_at <= alert.position_at <= get_shift_end(shift)


async def load_checkpoint_positions(
    session: AsyncSession, alerts: Sequence[SosAlert]
) -> defaultdict[UUID | None, list[NamedPosition]]:
    rows = await session.execute(
        select(Checkpoint.site_id, Checkpoint.name, Checkpoint.lat, Checkpoint.lng).where(
            Checkpoint.site_id.in_({alert.site_id for alert in alerts if alert.site_id}),
            Checkpoint.archived_at.is_(None),
        )
    )
    checkpoints_by_site: defaultdict[UUID | None, list[NamedPosition]] = defaultdict(list)
    for site_id, name, lat, lng in rows:
        if lat is not None and lng is not None:
            checkpoints_by_site[site_id].append((name, (lat, lng)))
    return checkpoints_by_site


def find_nearest_checkpoint_name(alert: SosAlert, checkpoints: list[NamedPosition]) -> str | None:
    if alert.lat is None or alert.lng is None or not checkpoints:
        return None
    distance_meters, nearest_name = min(
        (compute_distance_meters((alert.lat, alert.lng), position), name)
        for name, position in checkpoints
    )
    return nearest_name if distance_meters <= MAX_CHECKPOINT_DISTANCE_METERS else None
