from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from night_patrol.auth.dependencies import CurrentAdmin, CurrentAdminOrGuard, CurrentGuard
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.core.pagination import Page, RequestedPage, fetch_page
from night_patrol.emergency_responses import service
from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.emergency_responses.schemas import (
    EmergencyResponseCreate,
    EmergencyResponseDetail,
)

router = APIRouter(prefix="/responses", tags=["emergency_responses"])


@router.post("", status_code=201, responses={200: {"model": EmergencyResponseDetail}})
async def create_response(
    body: EmergencyResponseCreate,
    guard: CurrentGuard,
    transaction: RequestTransaction,
    http_response: Response,
) -> EmergencyResponseDetail:
    is_created = await service.create_response(transaction, guard, body)
    http_response.status_code = get_write_status(is_created)
    response = await service.get_response(transaction.session, guard, body.id)
    return EmergencyResponseDetail.model_validate(response)


@router.get("")
async def list_responses(
    caller: CurrentAdminOrGuard,
    transaction: RequestTransaction,
    page: RequestedPage,
    shift_id: Annotated[UUID | None, Query(alias="shiftId")] = None,
    is_open: Annotated[bool, Query(alias="isOpen", description="Unacknowledged only")] = False,
) -> Page[EmergencyResponseDetail]:
    query = service.select_visible_responses(caller)
    if shift_id:
        query = query.where(EmergencyResponse.shift_id == shift_id)
    if is_open:
        query = query.where(EmergencyResponse.ack_at.is_(None))
    responses, next_cursor = await fetch_page(
        transaction.session, query, EmergencyResponse.sent_at, EmergencyResponse.id, page
    )
    items = list(map(EmergencyResponseDetail.model_validate, responses))
    return Page(items=items, next_cursor=next_cursor)


@router.post("/{response_id}/acknowledge")
async def acknowledge_response(
    response_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> EmergencyResponseDetail:
    await service.acknowledge_response(transaction, admin, response_id)
    response = await service.get_response(transaction.session, admin, response_id)
    return EmergencyResponseDetail.model_validate(response)
