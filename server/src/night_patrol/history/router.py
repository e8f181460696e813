from fastapi import APIRouter

from night_patrol.auth.dependencies import CurrentGuard
from night_patrol.core.context import RequestTransaction
from night_patrol.core.pagination import RequestedPage
from night_patrol.history import service
from night_patrol.history.schemas import HistoryPage

router = APIRouter(tags=["history"])


@router.get("/history")
async def list_history(
    guard: CurrentGuard, transaction: RequestTransaction, page: RequestedPage
) -> HistoryPage:
    """The caller's shifts, scans, reports and SOS alerts, newest first."""
    return await service.fetch_history_page(transaction.session, guard.id, page)
