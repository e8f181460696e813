from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import AfterValidator

from night_patrol.auth.dependencies import CurrentAdminOrSecretary
from night_patrol.core.context import RequestTransaction
from night_patrol.core.schemas import check_year
from night_patrol.sites.service import get_site
from night_patrol.summary import service
from night_patrol.summary.nights import get_current_night
from night_patrol.summary.schemas import SummaryResponse

router = APIRouter(tags=["summary"])

Night = Annotated[date, AfterValidator(check_year)]


@router.get("/summary")
async def get_summary(
    site_id: Annotated[UUID, Query(alias="siteId")],
    caller: CurrentAdminOrSecretary,
    transaction: RequestTransaction,
    night: Night | None = None,
) -> SummaryResponse:
    site = await get_site(transaction.session, caller, site_id)
    night = night or get_current_night(transaction.now, site.timezone)
    return await service.build_summary(transaction, site, night)
