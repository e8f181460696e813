import structlog
from sqlalchemy import select

from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError
from night_patrol.core.jobs import PeriodicJob
from night_patrol.deletion_requests.models import DELETION_DEADLINE, DeletionRequest, DeletionState
from night_patrol.deletion_requests.service import complete_request
from night_patrol.users.deactivation import require_no_site_left_without_admin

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
            await require_no_site_left_without_admin(transaction.session, request.user)
        except ApiError as error:
            # The user has since become a site's last admin. The request waits for another one.
            logger.warning("deletion_postponed", reason=error.detail)
        else:
            await complete_request(transaction, request, None)


JOBS = [PeriodicJob(complete_due_deletions, interval_seconds=300)]
