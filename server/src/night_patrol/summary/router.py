from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from night_patrol.auth.dependencies import CurrentAdminOrSecretary
from night_patrol.core.context import RequestTransaction
from night_patrol.core.schemas import Night
from night_patrol.sites.service import get_site
from night_patrol.summary import service
from night_patrol.summary.completion import compute_completion, fetch_checkpoint_states
from night_patrol.summary.default_night import choose_default_night
from night_patrol.summary.nights import compute_night_window, get_current_night
from night_patrol.summary.schemas import Completion, SummaryResponse

router = APIRouter(prefix="/summary", tags=["summary"])

SiteId = Annotated[UUID, Query(alias="siteId")]


@router.get("")
async def get_summary(
    site_id: SiteId,
    caller: CurrentAdminOrSecretary,
    transaction: RequestTransaction,
    night: Night | None = None,
) -> SummaryResponse:
    site = await get_site(transaction.session, caller, site_id)
    night = night or await choose_default_night(transaction, site)
    return await service.build_summary(transaction, site, night)


@router.get("/completion")
async def get_current_completion(
    site_id: SiteId, caller: CurrentAdminOrSecretary, transaction: RequestTransaction
) -> Completion:
    """The completion of the night in progress, or of the coming one during the day."""
    site = await get_site(transaction.session, caller, site_id)
    window = compute_night_window(get_current_night(transaction.now, site.timezone), site.timezone)
    return compute_completion(await fetch_checkpoint_states(transaction, site.id, window))
