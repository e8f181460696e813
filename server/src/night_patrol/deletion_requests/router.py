from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import select

from night_patrol.auth.dependencies import CurrentAdmin, CurrentUser
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status
from night_patrol.core.pagination import Page, RequestedPage, fetch_page
from night_patrol.deletion_requests import service
from night_patrol.deletion_requests.models import DeletionRequest, DeletionState
from night_patrol.deletion_requests.schemas import (
    AccountIds,
    DeletionRejection,
    DeletionRequestResponse,
)
from night_patrol.users.models import User

router = APIRouter(tags=["deletion_requests"])


@router.post(
    "/deletion-requests", status_code=201, responses={200: {"model": DeletionRequestResponse}}
)
async def create_deletion_request(
    caller: CurrentUser, transaction: RequestTransaction, response: Response
) -> DeletionRequestResponse:
    request, is_created = await service.create_request(transaction, caller.id)
    response.status_code = get_write_status(is_created)
    return DeletionRequestResponse.model_validate(request)


@router.get("/deletion-requests")
async def list_deletion_requests(
    caller: CurrentUser,
    transaction: RequestTransaction,
    page: RequestedPage,
    state: DeletionState | None = None,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
) -> Page[DeletionRequestResponse]:
    """The caller's own requests and, for an admin, those of the users they manage."""
    query = service.select_visible_requests(caller)
    if state:
        query = query.where(DeletionRequest.state == state)
    if user_id:
        query = query.where(DeletionRequest.user_id == user_id)
    requests, next_cursor = await fetch_page(
        transaction.session, query, DeletionRequest.requested_at, DeletionRequest.id, page
    )
    items = list(map(DeletionRequestResponse.model_validate, requests))
    return Page(items=items, next_cursor=next_cursor)


@router.post("/deletion-requests/{request_id}/approve")
async def approve_deletion_request(
    request_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> DeletionRequestResponse:
    request = await service.lock_open_request(transaction.session, admin, request_id)
    await service.approve_request(transaction, admin, request)
    return DeletionRequestResponse.model_validate(request)


@router.post("/deletion-requests/{request_id}/reject")
async def reject_deletion_request(
    request_id: UUID,
    admin: CurrentAdmin,
    transaction: RequestTransaction,
    body: DeletionRejection | None = None,
) -> DeletionRequestResponse:
    request = await service.lock_open_request(transaction.session, admin, request_id)
    await service.reject_request(transaction, admin, request, body.reason if body else None)
    return DeletionRequestResponse.model_validate(request)


@router.post("/deleted-accounts/lookup")
async def find_deleted_accounts(body: AccountIds, transaction: RequestTransaction) -> AccountIds:
    """Which of these accounts were deleted, so that a phone can clear what it holds of them.

    It needs no token, because a deleted user has none. It reveals nothing else about an id.
    """
    user_ids = await transaction.session.scalars(
        select(User.id).where(User.id.in_(body.user_ids), User.deleted_at.is_not(None))
    )
    return AccountIds(user_ids=list(user_ids))
