import structlog
from sqlalchemy import exists, or_, select

from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.core.jobs import PeriodicJob
from night_patrol.deletion_requests.models import DELETION_DEADLINE, DeletionRequest, DeletionState
from night_patrol.deletion_requests.service import complete_request, require_erasable
from night_patrol.shifts.models import MAX_SHIFT_DURATION, Shift, ShiftStatus

logger = structlog.get_logger()


async def complete_due_deletions(transaction: Transaction) -> None:
    """Erasure takes away the SOS button, so it runs early enough to wait for a shift's end."""
    due_before = transaction.now - DELETION_DEADLINE
    is_on_shift = exists().where(
        Shift.guard_id == DeletionRequest.user_id, Shift.status == ShiftStatus.ACTIVE
    )
    requests = await transaction.session.scalars(
        select(DeletionRequest)
        .where(
            DeletionRequest.state == DeletionState.OPEN,
            DeletionRequest.requested_at <= due_before + MAX_SHIFT_DURATION,
            or_(~is_on_shift, DeletionRequest.requested_at <= due_before),
        )
        .with_for_update(key_share=True)
    )
    for request in requests.all():
        try:
            await require_erasable(transaction.session, request.user)
        except ApiError as error:
            logger.warning("deletion_postponed", reason=error.detail)
        else:
            await complete_request(transaction, request, None)


JOBS = [PeriodicJob(complete_due_deletions, interval_seconds=300)]
