from datetime import date

from sqlalchemy import func, or_, select

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.checkpoints.service import match_active_between
from night_patrol.core.context import Transaction
from night_patrol.scans.models import PatrolScan
from night_patrol.sites.models import Site
from night_patrol.summary.nights import compute_night_window
from night_patrol.summary.schemas import Completion, SummaryResponse


async def build_summary(transaction: Transaction, site: Site, night: date) -> SummaryResponse:
    window = compute_night_window(night, site.timezone)
    was_scanned = Checkpoint.id.in_(
        select(PatrolScan.checkpoint_id).where(
            PatrolScan.site_id == site.id,
            PatrolScan.scanned_at >= window.start,
            PatrolScan.scanned_at < window.end,
        )
    )
    # A finished night counts the checkpoints that were active then, so later edits leave it alone.
    is_counted = (
        or_(match_active_between(window.start, window.end), was_scanned)
        if window.end <= transaction.now
        else Checkpoint.active
    )
    result = await transaction.session.execute(
        select(func.count().filter(was_scanned), func.count()).where(
            Checkpoint.site_id == site.id, is_counted
        )
    )
    scanned_count, total_count = result.one()
    completion = Completion(scanned_count=scanned_count, total_count=total_count)
    return SummaryResponse(site_id=site.id, night=night, completion=completion)
