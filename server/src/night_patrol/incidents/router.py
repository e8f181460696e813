from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from night_patrol.auth.dependencies import CurrentAdmin, CurrentGuard, CurrentUser
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.core.pagination import Page, RequestedPage, fetch_page
from night_patrol.core.schemas import Night
from night_patrol.incidents import service
from night_patrol.incidents.models import Incident, IncidentSeverity, IncidentStatus
from night_patrol.incidents.responses import build_incident_list_items, build_incident_response
from night_patrol.incidents.schemas import (
    IncidentCreate,
    IncidentListItem,
    IncidentResponse,
    IncidentStatusUpdate,
)

router = APIRouter(prefix="/incidents", tags=["incidents"])


@router.post("", status_code=201, responses={200: {"model": IncidentResponse}})
async def create_incident(
    body: IncidentCreate, guard: CurrentGuard, transaction: RequestTransaction, response: Response
) -> IncidentResponse:
    incident, is_created = await service.create_incident(transaction, guard.id, body)
    response.status_code = get_write_status(is_created)
    return await build_incident_response(transaction, guard, incident)


@router.get("")
async def list_incidents(
    caller: CurrentUser,
    transaction: RequestTransaction,
    page: RequestedPage,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    statuses: Annotated[list[IncidentStatus] | None, Query(alias="status")] = None,
    severity: IncidentSeverity | None = None,
    first_night: Annotated[Night | None, Query(alias="firstNight")] = None,
    last_night: Annotated[Night | None, Query(alias="lastNight")] = None,
) -> Page[IncidentListItem]:
    """Newest first. A night's date covers 08:00 on it to 08:00 the next day, in site time."""
    session = transaction.session
    query = service.select_visible_incidents(caller)
    if site_id:
        caller.require_site(site_id)
        query = query.where(Incident.site_id == site_id)
    if statuses:
        query = query.where(Incident.status.in_(statuses))
    if severity:
        query = query.where(Incident.severity == severity)
    if first_night or last_night:
        query = query.where(await service.build_night_condition(session, first_night, last_night))
    incidents, next_cursor = await fetch_page(
        session, query, Incident.occurred_at, Incident.id, page
    )
    items = await build_incident_list_items(session, caller, incidents)
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{incident_id}")
async def get_incident(
    incident_id: UUID, caller: CurrentUser, transaction: RequestTransaction
) -> IncidentResponse:
    incident = await service.get_incident(transaction.session, caller, incident_id)
    return await build_incident_response(transaction, caller, incident)


@router.post("/{incident_id}/status")
async def change_incident_status(
    incident_id: UUID,
    body: IncidentStatusUpdate,
    admin: CurrentAdmin,
    transaction: RequestTransaction,
) -> IncidentResponse:
    incident = await service.change_status(transaction, admin, incident_id, body)
    return await build_incident_response(transaction, admin, incident)
