"""Builds what a caller sees of an incident."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Exists, Row, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.attachments.media_urls import build_attachment_response
from night_patrol.attachments.models import Attachment, AttachmentKind, UploadState
from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.core.guard_records import is_future_time
from night_patrol.incidents.models import Incident, IncidentStatus, IncidentStatusChange
from night_patrol.incidents.schemas import (
    IncidentListItem,
    IncidentResponse,
    IncidentTimelineEntry,
)
from night_patrol.shifts.models import SHIFT_END, Shift
from night_patrol.sites.models import Site
from night_patrol.users.models import Role, User


def build_upload_state_condition(upload_state: UploadState) -> Exists:
    return exists().where(
        Attachment.incident_id == Incident.id, Attachment.upload_state == upload_state
    )


# A draft begun on shift can get its position later, such as at the guard's home.
IS_POSITION_ON_SHIFT = exists().where(
    Shift.id == Incident.shift_id,
    func.coalesce(Incident.position_at, Incident.occurred_at).between(Shift.started_at, SHIFT_END),
)

LIST_ITEM_QUERY = (
    select(
        *(column for column in Incident.__table__.c if column.key in IncidentListItem.model_fields),
        Site.name.label("site_name"),
        Site.timezone,
        User.name.label("guard_name"),
        build_upload_state_condition(UploadState.PENDING).label("media_pending"),
        build_upload_state_condition(UploadState.FAILED).label("media_failed"),
        IS_POSITION_ON_SHIFT.label("is_position_on_shift"),
    )
    .select_from(Incident)
    .join(Site, Site.id == Incident.site_id)
    .join(User, User.id == Incident.guard_id)
)


def build_list_item(row: Row[*tuple[Any, ...]], *, hides_off_shift: bool) -> IncidentListItem:
    """`row` is from LIST_ITEM_QUERY. A secretary never sees where a guard was while off shift."""
    item = IncidentListItem.model_validate(row._asdict())
    if hides_off_shift and not row.is_position_on_shift:
        item.lat = item.lng = None
    return item


async def build_incident_list_items(
    session: AsyncSession, caller: Caller, incidents: Sequence[Incident]
) -> list[IncidentListItem]:
    """One item for each of `incidents`, in the same order, from one query."""
    if not incidents:
        return []
    incident_ids = [incident.id for incident in incidents]
    rows = await session.execute(LIST_ITEM_QUERY.where(Incident.id.in_(incident_ids)))
    is_secretary = caller.role == Role.SECRETARY
    items_by_id = {row.id: build_list_item(row, hides_off_shift=is_secretary) for row in rows}
    return [items_by_id[incident_id] for incident_id in incident_ids]


async def build_incident_response(
    transaction: Transaction, caller: Caller, incident: Incident
) -> IncidentResponse:
    session = transaction.session
    [item] = await build_incident_list_items(session, caller, [incident])
    timeline = await fetch_timeline(session, incident)
    attachments = [
        build_attachment_response(transaction, caller, attachment)
        for attachment in await session.scalars(
            select(Attachment)
            .where(Attachment.incident_id == incident.id)
            .order_by(Attachment.order_index)
        )
    ]
    return IncidentResponse(
        **dict(item),
        description=incident.description,
        offline=incident.offline,
        received_at=incident.received_at,
        updated_at=incident.updated_at,
        future_time=is_future_time(incident.occurred_at, incident.received_at),
        closed_note=next(
            (entry.note for entry in timeline if entry.status == IncidentStatus.CLOSED), None
        ),
        signature_file_id=next(
            (file.id for file in attachments if file.kind == AttachmentKind.IMAGE_SIGNATURE), None
        ),
        attachments=attachments,
        timeline=timeline,
    )


async def fetch_timeline(session: AsyncSession, incident: Incident) -> list[IncidentTimelineEntry]:
    rows = await session.execute(
        select(IncidentStatusChange, User.name)
        .join(User)
        .where(IncidentStatusChange.incident_id == incident.id)
    )
    entries = [
        IncidentTimelineEntry(
            status=change.status, actor_name=name, changed_at=change.changed_at, note=change.note
        )
        for change, name in rows
    ]
    return sorted(entries, key=lambda entry: list(IncidentStatus).index(entry.status))
