import structlog
from sqlalchemy import select

from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.core.jobs import PeriodicJob
from night_patrol.deletion_requests.models import DELETION_DEADLINE, DeletionRequest, DeletionState
from night_patrol.deletion_requests.service import complete_request, require_erasable

logger = structlog.get_logger()


async def complete_due_deletions(transaction: Transaction) -> None:
    requests = await transaction.session.scalars(
        select(DeletionRequest)
        .where(
            DeletionRequest.state == DeletionState.OPEN,
            DeletionRequest.requested_at <= transaction.now - DELETION_DEADLINE,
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
