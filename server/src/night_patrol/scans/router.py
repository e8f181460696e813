from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from night_patrol.auth.dependencies import CurrentAdminOrGuard, CurrentGuard
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.scans import service
from night_patrol.scans.models import PatrolScan
from night_patrol.scans.schemas import ScanCreate, ScanResponse
from night_patrol.shifts.service import get_shift

router = APIRouter(tags=["scans"])


@router.post("/scans", status_code=201, responses={200: {"model": ScanResponse}})
async def create_scan(
    body: ScanCreate, guard: CurrentGuard, transaction: RequestTransaction, response: Response
) -> ScanResponse:
    scan, is_created = await service.create_scan(transaction, guard, body)
    response.status_code = get_write_status(is_created)
    return ScanResponse.model_validate(scan)


@router.get("/shifts/{shift_id}/scans")
async def list_shift_scans(
    shift_id: UUID, caller: CurrentAdminOrGuard, transaction: RequestTransaction
) -> list[ScanResponse]:
    shift = await get_shift(transaction.session, caller, shift_id)
    scans = await transaction.session.scalars(
        select(PatrolScan).where(PatrolScan.shift_id == shift.id).order_by(PatrolScan.scanned_at)
    )
    return list(map(ScanResponse.model_validate, scans))
