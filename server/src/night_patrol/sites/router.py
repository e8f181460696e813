from uuid import UUID

from fastapi import APIRouter, Response

from night_patrol.auth.dependencies import CurrentAdmin, CurrentUser
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.sites import service
from night_patrol.sites.schemas import SiteCreate, SiteResponse, SiteUpdate

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
async def list_sites(caller: CurrentUser, transaction: RequestTransaction) -> list[SiteResponse]:
    return await service.build_site_responses(transaction.session, caller.site_ids)


@router.post("", status_code=201, responses={200: {"model": SiteResponse}})
async def create_site(
    body: SiteCreate, admin: CurrentAdmin, transaction: RequestTransaction, response: Response
) -> SiteResponse:
    site, is_created = await service.create_or_update_site(transaction, admin.id, body)
    response.status_code = get_write_status(is_created)
    return await service.build_site_response(transaction.session, site.id)


@router.get("/{site_id}")
async def get_site(
    site_id: UUID, caller: CurrentUser, transaction: RequestTransaction
) -> SiteResponse:
    caller.require_site(site_id)
    return await service.build_site_response(transaction.session, site_id)


@router.patch("/{site_id}")
async def update_site(
    site_id: UUID, body: SiteUpdate, admin: CurrentAdmin, transaction: RequestTransaction
) -> SiteResponse:
    site = await service.get_site(transaction.session, admin, site_id)
    await service.update_site(transaction, site, body)
    return await service.build_site_response(transaction.session, site_id)


@router.delete("/{site_id}", status_code=204)
async def delete_site(site_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction) -> None:
    site = await service.get_site(transaction.session, admin, site_id)
    await service.archive_site(transaction, site)
