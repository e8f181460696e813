from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.attachments.limits import require_valid_declarations
from night_patrol.attachments.models import Attachment
from night_patrol.attachments.schemas import AttachmentDeclaration
from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError, IdConflictError, NotFoundError
from night_patrol.core.guard_records import find_replayed_record
from night_patrol.event_stream.schemas import PushMessage, PushTopic
from night_patrol.incidents.models import (
    Incident,
    IncidentSeverity,
    IncidentStatus,
    IncidentStatusChange,
)
from night_patrol.incidents.schemas import IncidentCreate, IncidentStatusUpdate
from night_patrol.shifts.models import Shift
from night_patrol.shifts.record_times import get_shift_end
from night_patrol.sites.members import (
    is_member_at,
    match_arrived_after_archiving,
    push_to_members,
    push_to_responsible_admins,
)
from night_patrol.sites.models import Site
from night_patrol.summary.nights import compute_night_window
from night_patrol.users.locks import lock_user
from night_patrol.users.models import Role

NEXT_STATUS = {
    IncidentStatus.SUBMITTED: IncidentStatus.UNDER_REVIEW,
    IncidentStatus.UNDER_REVIEW: IncidentStatus.CLOSED,
}


def select_visible_incidents(caller: Caller) -> Select[Incident]:
    if caller.role == Role.GUARD:
        return select(Incident).where(Incident.guard_id == caller.id)
    is_visible: ColumnElement[bool] = Incident.site_id.in_(caller.site_ids)
    if caller.role == Role.ADMIN:
        is_visible |= match_arrived_after_archiving(Incident.site_id, Incident.received_at)
    return select(Incident).where(is_visible)


async def get_incident(session: AsyncSession, caller: Caller, incident_id: UUID) -> Incident:
    query = select_visible_incidents(caller).where(Incident.id == incident_id)
    if not (incident := await session.scalar(query)):
        raise NotFoundError("incident", incident_id)
    return incident


async def build_night_condition(
    session: AsyncSession, first_night: date | None, last_night: date | None
) -> ColumnElement[bool]:
    """Match by each site's own time zone. A night includes the daytime before it."""
    conditions = []
    for timezone in await session.scalars(select(Site.timezone).distinct()):
        bounds: list[ColumnElement[bool]] = [
            Incident.site_id.in_(select(Site.id).where(Site.timezone == timezone))
        ]
        if first_night:
            previous_night = compute_night_window(first_night - timedelta(days=1), timezone)
            bounds.append(Incident.occurred_at >= previous_night.end)
        if last_night:
            bounds.append(Incident.occurred_at < compute_night_window(last_night, timezone).end)
        conditions.append(and_(*bounds))
    return or_(false(), *conditions)


async def create_incident(
    transaction: Transaction, guard_id: UUID, request: IncidentCreate
) -> tuple[Incident, bool]:
    """Return the incident and whether this call created it."""
    session = transaction.session
    await lock_user(session, guard_id)
    if stored_incident := await find_replayed_record(session, Incident, request.id, guard_id):
        return stored_incident, False
    if not await is_member_at(session, request.site_id, guard_id, request.occurred_at):
        raise NotFoundError("site", request.site_id)
    require_valid_declarations(request.attachments)

    incident = Incident(
        **request.model_dump(by_alias=False, exclude={"attachments", "shift_id"}),
        guard_id=guard_id,
        shift_id=await find_shift_id(session, guard_id, request),
        received_at=transaction.now,
        updated_at=transaction.now,
    )
    session.add(incident)
    await session.flush()
    await declare_attachments(session, incident.id, request.attachments)
    apply_status(transaction, incident, IncidentStatus.SUBMITTED, guard_id)
    await push_incident_change(
        transaction, incident, is_alert=incident.severity == IncidentSeverity.HIGH
    )
    return incident, True


async def find_shift_id(
    session: AsyncSession, guard_id: UUID, request: IncidentCreate
) -> UUID | None:
    """A report needs no shift, so one that is unknown or does not fit is left out."""
    shift = await session.scalar(
        select(Shift).where(
            Shift.id == request.shift_id,
            Shift.guard_id == guard_id,
            Shift.site_id == request.site_id,
        )
    )
    return shift.id if shift and request.occurred_at <= get_shift_end(shift) else None


async def declare_attachments(
    session: AsyncSession, incident_id: UUID, declarations: Sequence[AttachmentDeclaration]
) -> None:
    declared_ids = [declaration.id for declaration in declarations]
    if used_id := await session.scalar(
        select(Attachment.id).where(Attachment.id.in_(declared_ids))
    ):
        raise IdConflictError(used_id)
    session.add_all(
        Attachment(**dict(declaration), incident_id=incident_id, order_index=index)
        for index, declaration in enumerate(declarations)
    )


async def change_status(
    transaction: Transaction, admin: Caller, incident_id: UUID, request: IncidentStatusUpdate
) -> Incident:
    session = transaction.session
    incident = await get_incident(session, admin, incident_id)
    await session.refresh(incident, with_for_update={"key_share": True})
    note = request.note or None
    latest_change = await session.get_one(IncidentStatusChange, (incident.id, incident.status))
    is_replay = (request.status, admin.id, note) == (
        latest_change.status,
        latest_change.actor_id,
        latest_change.note,
    )
    if is_replay:
        return incident
    if request.status != NEXT_STATUS.get(incident.status):
        message = f"status cannot change from {incident.status} to {request.status}"
        raise ApiError(409, "invalid_status_change", message)
    if request.status == IncidentStatus.CLOSED and not note:
        raise ApiError(422, "closing_note_required", "note is required when status is closed")
    apply_status(transaction, incident, request.status, admin.id, note)
    await push_incident_change(transaction, incident)
    return incident


def apply_status(
    transaction: Transaction,
    incident: Incident,
    status: IncidentStatus,
    actor_id: UUID,
    note: str | None = None,
) -> None:
    incident.status = status
    incident.updated_at = transaction.now
    transaction.session.add(
        IncidentStatusChange(
            incident_id=incident.id,
            status=status,
            actor_id=actor_id,
            changed_at=transaction.now,
            note=note,
        )
    )


async def push_incident_change(
    transaction: Transaction, incident: Incident, *, is_alert: bool = False
) -> None:
    """Tell everyone who can see the incident. Only admins get the alert."""
    message = PushMessage(topic=PushTopic.INCIDENT, record_id=incident.id)
    admin_message = message.model_copy(update={"is_alert": is_alert})
    await push_to_responsible_admins(transaction, incident.site_id, admin_message)
    await push_to_members(
        transaction, incident.site_id, message, Role.SECRETARY, extra_user_ids=[incident.guard_id]
    )
