from uuid import UUID

from fastapi import APIRouter, Response

from night_patrol.auth.dependencies import CurrentAdmin, CurrentUser
from night_patrol.checkpoints import service
from night_patrol.checkpoints.schemas import CheckpointCreate, CheckpointResponse, CheckpointUpdate
from night_patrol.core.context import RequestTransaction
from night_patrol.core.guard_records import get_write_status

router = APIRouter(tags=["checkpoints"])


@router.get("/sites/{site_id}/checkpoints")
async def list_checkpoints(
    site_id: UUID, caller: CurrentUser, transaction: RequestTransaction
) -> list[CheckpointResponse]:
    caller.require_site(site_id)
    checkpoints = await service.list_checkpoints(transaction.session, site_id)
    return [
        service.build_checkpoint_response(checkpoint, caller.role) for checkpoint in checkpoints
    ]


@router.post(
    "/sites/{site_id}/checkpoints", status_code=201, responses={200: {"model": CheckpointResponse}}
)
async def create_checkpoint(
    site_id: UUID,
    body: CheckpointCreate,
    admin: CurrentAdmin,
    transaction: RequestTransaction,
    response: Response,
) -> CheckpointResponse:
    admin.require_site(site_id)
    checkpoint, is_created = await service.create_or_update_checkpoint(transaction, site_id, body)
    response.status_code = get_write_status(is_created)
    return service.build_checkpoint_response(checkpoint, admin.role)


@router.patch("/checkpoints/{checkpoint_id}")
async def update_checkpoint(
    checkpoint_id: UUID,
    body: CheckpointUpdate,
    admin: CurrentAdmin,
    transaction: RequestTransaction,
) -> CheckpointResponse:
    checkpoint = await service.lock_checkpoint(transaction.session, admin, checkpoint_id)
    await service.update_checkpoint(transaction, checkpoint, body)
    return service.build_checkpoint_response(checkpoint, admin.role)


@router.post("/checkpoints/{checkpoint_id}/replace-code")
async def replace_checkpoint_code(
    checkpoint_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> CheckpointResponse:
    checkpoint = await service.lock_checkpoint(transaction.session, admin, checkpoint_id)
    await service.replace_code(transaction, checkpoint)
    return service.build_checkpoint_response(checkpoint, admin.role)


@router.delete("/checkpoints/{checkpoint_id}", status_code=204)
async def delete_checkpoint(
    checkpoint_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> None:
    checkpoint = await service.lock_checkpoint(transaction.session, admin, checkpoint_id)
    await service.archive_checkpoint(transaction, checkpoint)
