from uuid import UUID

from fastapi import APIRouter, Response

from night_patrol.auth.dependencies import CurrentGuard, CurrentUser
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.core.pagination import Page, RequestedPage, fetch_page
from night_patrol.shifts import service
from night_patrol.shifts.models import Shift
from night_patrol.shifts.schemas import ShiftCreate, ShiftEnd, ShiftResponse

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.post("", status_code=201, responses={200: {"model": ShiftResponse}})
async def start_shift(
    body: ShiftCreate, guard: CurrentGuard, transaction: RequestTransaction, response: Response
) -> ShiftResponse:
    shift, is_created = await service.start_shift(transaction, guard.id, body)
    response.status_code = get_write_status(is_created)
    return ShiftResponse.model_validate(shift)


@router.post("/{shift_id}/end")
async def end_shift(
    shift_id: UUID, body: ShiftEnd, guard: CurrentGuard, transaction: RequestTransaction
) -> ShiftResponse:
    shift = await service.end_shift(transaction, guard, shift_id, body.ended_at)
    return ShiftResponse.model_validate(shift)


@router.get("")
async def list_shifts(
    caller: CurrentUser, transaction: RequestTransaction, page: RequestedPage
) -> Page[ShiftResponse]:
    shifts, next_cursor = await fetch_page(
        transaction.session, service.select_visible_shifts(caller), Shift.started_at, Shift.id, page
    )
    return Page(items=list(map(ShiftResponse.model_validate, shifts)), next_cursor=next_cursor)
