from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from night_patrol.auth.dependencies import CurrentAdmin, CurrentGuard, CurrentUser
from night_patrol.core.context import Context, RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.core.pagination import Page, RequestedPage, fetch_page
from night_patrol.sos import service
from night_patrol.sos.models import SosAlert, SosState
from night_patrol.sos.responses import build_alert_response, build_alert_responses
from night_patrol.sos.routing import select_visible_alerts
from night_patrol.sos.schemas import SosCreate, SosPosition, SosResolution, SosResponse

router = APIRouter(tags=["sos"])


@router.post("/sos", status_code=201, responses={200: {"model": SosResponse}})
async def create_sos_alert(
    body: SosCreate,
    guard: CurrentGuard,
    context: Context,
    transaction: RequestTransaction,
    response: Response,
) -> SosResponse:
    with context.priority_gate.delay_routine_requests():
        alert, is_created = await service.create_alert(transaction, guard, body)
        # The admins' phones ring at the commit, which must not wait for the reply's queries.
        await transaction.session.commit()
    response.status_code = get_write_status(is_created)
    return await build_alert_response(transaction.session, guard.role, alert)


@router.get("/sos")
async def list_sos_alerts(
    caller: CurrentUser,
    transaction: RequestTransaction,
    page: RequestedPage,
    is_open: Annotated[bool | None, Query(alias="isOpen")] = None,
) -> Page[SosResponse]:
    """Newest first. An alert is open until it is resolved."""
    query = select_visible_alerts(caller)
    if is_open is not None:
        is_resolved = SosAlert.state == SosState.RESOLVED
        query = query.where(~is_resolved if is_open else is_resolved)
    session = transaction.session
    alerts, next_cursor = await fetch_page(session, query, SosAlert.started_at, SosAlert.id, page)
    items = await build_alert_responses(session, caller.role, alerts)
    return Page(items=items, next_cursor=next_cursor)


@router.get("/sos/{alert_id}")
async def get_sos_alert(
    alert_id: UUID, caller: CurrentUser, transaction: RequestTransaction
) -> SosResponse:
    alert = await service.get_alert(transaction.session, caller, alert_id)
    return await build_alert_response(transaction.session, caller.role, alert)


@router.post("/sos/{alert_id}/positions")
async def update_sos_position(
    alert_id: UUID, body: SosPosition, guard: CurrentGuard, transaction: RequestTransaction
) -> SosResponse:
    alert = await service.update_position(transaction, guard, alert_id, body)
    return await build_alert_response(transaction.session, guard.role, alert)


@router.post("/sos/{alert_id}/acknowledge")
async def acknowledge_sos_alert(
    alert_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> SosResponse:
    alert = await service.acknowledge_alert(transaction, admin, alert_id)
    return await build_alert_response(transaction.session, admin.role, alert)


@router.post("/sos/{alert_id}/resolve")
async def resolve_sos_alert(
    alert_id: UUID,
    guard: CurrentGuard,
    transaction: RequestTransaction,
    body: SosResolution | None = None,
) -> SosResponse:
    resolved_at = body.resolved_at if body else None
    alert = await service.resolve_alert(transaction, guard, alert_id, resolved_at)
    return await build_alert_response(transaction.session, guard.role, alert)
