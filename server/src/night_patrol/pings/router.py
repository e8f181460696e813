from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from night_patrol.auth.dependencies import BearerCredentials, CurrentAdmin, read_access_claims
from night_patrol.core.context import RequestTransaction, get_context
from night_patrol.core.guard_records import get_write_status
from night_patrol.pings.guards_on_shift import fetch_guards_on_shift
from night_patrol.pings.schemas import GuardOnShift, PingBatchCreate, PingBatchResponse
from night_patrol.pings.service import store_pings

router = APIRouter(tags=["pings"])


@router.post("/pings", status_code=201, responses={200: {"model": PingBatchResponse}})
async def create_pings(
    body: PingBatchCreate, credentials: BearerCredentials, request: Request, response: Response
) -> PingBatchResponse:
    """Stores a guard's valid pings and lists the others. 200 means that none was new."""
    # Called directly: on this route, FastAPI's dependency resolution costs a tenth of the request.
    context = await get_context(request)
    claims = await read_access_claims(credentials, context)
    result = await store_pings(context, claims, body.pings)
    response.status_code = get_write_status(result.stored_count > 0)
    return result


@router.get("/guards-on-shift")
async def list_guards_on_shift(
    admin: CurrentAdmin,
    transaction: RequestTransaction,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> list[GuardOnShift]:
    """By name. Without `siteId`, those of all the caller's sites."""
    if site_id:
        admin.require_site(site_id)
    return await fetch_guards_on_shift(
        transaction.session, [site_id] if site_id else admin.site_ids
    )
