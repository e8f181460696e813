"""Builds what a caller sees of an incident."""

from collections.abc import Sequence

from sqlalchemy import Exists, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.attachments.media_urls import build_attachment_response
from night_patrol.attachments.models import Attachment, AttachmentKind, UploadState
from night_patrol.auth.caller import Caller
from night_patrol.core.context import Transaction
from night_patrol.incidents.models import Incident, IncidentStatus, IncidentStatusChange
from night_patrol.incidents.schemas import (
    IncidentListItem,
    IncidentResponse,
    IncidentTimelineEntry,
)
from night_patrol.scans.flags import CLOCK_TOLERANCE
from night_patrol.sites.models import Site
from night_patrol.users.models import Role, User


def build_upload_state_condition(upload_state: UploadState) -> Exists:
    return exists().where(
        Attachment.incident_id == Incident.id, Attachment.upload_state == upload_state
    )


LIST_ITEM_QUERY = (
    select(
        *(column for column in Incident.__table__.c if column.key in IncidentListItem.model_fields),
        Site.name.label("site_name"),
        Site.timezone,
        User.name.label("guard_name"),
        build_upload_state_condition(UploadState.PENDING).label("media_pending"),
        build_upload_state_condition(UploadState.FAILED).label("media_failed"),
    )
    .select_from(Incident)
    .join(Site, Site.id == Incident.site_id)
    .join(User, User.id == Incident.guard_id)
)


async def build_incident_list_items(
    session: AsyncSession, caller: Caller, incidents: Sequence[Incident]
) -> list[IncidentListItem]:
    """One item for each of `incidents`, in the same order, from one query."""
    incident_ids = [incident.id for incident in incidents]
    rows = await session.execute(LIST_ITEM_QUERY.where(Incident.id.in_(incident_ids)))
    items_by_id = {row.id: IncidentListItem.model_validate(row._asdict()) for row in rows}
    for item in items_by_id.values():
        # A secretary never sees where a guard was while off shift.
        if caller.role == Role.SECRETARY and not item.shift_id:
            item.lat = item.lng = None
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
        future_time=incident.occurred_at > incident.received_at + CLOCK_TOLERANCE,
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
