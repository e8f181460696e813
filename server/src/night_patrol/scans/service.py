from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.checkpoints.code_validation import find_scanned_checkpoint
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.core.guard_records import find_replayed_record
from night_patrol.scans.flags import compute_scan_flags
from night_patrol.scans.models import PatrolScan
from night_patrol.scans.schemas import ScanCreate
from night_patrol.shifts.record_times import require_time_in_shift
from night_patrol.shifts.service import get_shift
from night_patrol.users.locks import lock_user

DUPLICATE_WINDOW = timedelta(minutes=2)


async def create_scan(
    transaction: Transaction, guard: Caller, request: ScanCreate
) -> tuple[PatrolScan, bool]:
    """Return the scan and whether this call created it."""
    session = transaction.session
    await lock_user(session, guard.id)
    if stored_scan := await find_replayed_record(session, PatrolScan, request.id, guard.id):
        return stored_scan, False

    shift = await get_shift(session, guard, request.shift_id)
    require_time_in_shift(shift, "scannedAt", request.scanned_at)
    checkpoint = await find_scanned_checkpoint(
        session, shift.site_id, request.qr_payload, request.scanned_at
    )
    if not checkpoint:
        message = f"qrPayload is not the code of an active checkpoint of site {shift.site_id}"
        raise ApiError(422, "unknown_checkpoint", message)
    await reject_duplicate_scan(session, guard.id, checkpoint.id, request.scanned_at)

    scan = PatrolScan(
        **request.model_dump(by_alias=False, exclude={"mocked", "qr_payload"}),
        guard_id=guard.id,
        site_id=shift.site_id,
        checkpoint_id=checkpoint.id,
        received_at=transaction.now,
        flags=compute_scan_flags(request, shift, checkpoint, transaction.now),
    )
    session.add(scan)
    return scan, True


async def reject_duplicate_scan(
    session: AsyncSession, guard_id: UUID, checkpoint_id: UUID, scanned_at: datetime
) -> None:
    nearby_scan = exists().where(
        PatrolScan.guard_id == guard_id,
        PatrolScan.checkpoint_id == checkpoint_id,
        PatrolScan.scanned_at > scanned_at - DUPLICATE_WINDOW,
        PatrolScan.scanned_at < scanned_at + DUPLICATE_WINDOW,
    )
    if await session.scalar(select(nearby_scan)):
        message = f"checkpoint {checkpoint_id} has a scan within 2 minutes of scannedAt"
        raise ApiError(409, "duplicate_scan", message)
