from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.core.pagination import PageRequest, fetch_page
from night_patrol.history.schemas import HistoryEntry, HistoryPage
from night_patrol.history.timeline import TimelineRow
from night_patrol.incidents.models import Incident
from night_patrol.incidents.responses import LIST_ITEM_QUERY
from night_patrol.scans.models import PatrolScan
from night_patrol.shifts.models import Shift
from night_patrol.sites.models import Site
from night_patrol.sos.models import SosAlert
from night_patrol.users.models import User

# The fields that are particular to an entry's kind, by record id.
EntryDetails = dict[UUID, dict[str, Any]]

entry_adapter: TypeAdapter[HistoryEntry] = TypeAdapter(HistoryEntry)


async def fetch_history_page(
    session: AsyncSession, guard_id: UUID, page: PageRequest
) -> HistoryPage:
    """Names are read by id, not through memberships, so they survive archiving."""
    query = select(TimelineRow).where(TimelineRow.guard_id == guard_id)
    rows, next_cursor = await fetch_page(session, query, TimelineRow.at, TimelineRow.id, page)

    sites = await session.scalars(select(Site).where(Site.id.in_({row.site_id for row in rows})))
    sites_by_id: dict[UUID | None, Site] = {site.id: site for site in sites}
    shifts = await session.scalars(
        select(Shift).where(Shift.id.in_({row.shift_id for row in rows}))
    )
    shifts_by_id: dict[UUID | None, Shift] = {shift.id: shift for shift in shifts}
    details_by_kind: dict[str, EntryDetails] = {
        "shift_start": {shift_id: {} for shift_id in filter_ids(rows, "shift_start")},
        "scan": await fetch_scan_details(session, filter_ids(rows, "scan")),
        "incident": await fetch_incident_details(session, filter_ids(rows, "incident")),
        "sos": await fetch_sos_details(session, filter_ids(rows, "sos")),
    }

    entries = [
        entry_adapter.validate_python(
            {
                "kind": row.kind,
                "id": row.id,
                "at": row.at,
                "site": sites_by_id.get(row.site_id),
                "shift": shifts_by_id.get(row.shift_id),
                **details_by_kind[row.kind][row.id],
            }
        )
        for row in rows
    ]
    return HistoryPage(items=entries, next_cursor=next_cursor)


def filter_ids(rows: Sequence[TimelineRow], kind: str) -> list[UUID]:
    return [row.id for row in rows if row.kind == kind]


async def fetch_scan_details(session: AsyncSession, scan_ids: list[UUID]) -> EntryDetails:
    rows = await session.execute(
        select(PatrolScan.id, Checkpoint.name.label("checkpoint_name"), PatrolScan.flags)
        .join(Checkpoint)
        .where(PatrolScan.id.in_(scan_ids))
    )
    return {row.id: row._asdict() for row in rows}


async def fetch_incident_details(session: AsyncSession, incident_ids: list[UUID]) -> EntryDetails:
    rows = await session.execute(LIST_ITEM_QUERY.where(Incident.id.in_(incident_ids)))
    return {row.id: {"incident": row._asdict()} for row in rows}


async def fetch_sos_details(session: AsyncSession, alert_ids: list[UUID]) -> EntryDetails:
    rows = await session.execute(
        select(
            SosAlert.id,
            SosAlert.state,
            User.name.label("ack_by_name"),
            SosAlert.resolved_at,
            SosAlert.closed_by_admin,
        )
        .outerjoin(User, User.id == SosAlert.ack_by)
        .where(SosAlert.id.in_(alert_ids))
    )
    return {row.id: row._asdict() for row in rows}
