from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.caller import Caller
from night_patrol.checkpoints.models import (
    Checkpoint,
    CheckpointActivePeriod,
    ReplacedCheckpointSecret,
)
from night_patrol.checkpoints.qr_payloads import (
    format_qr_payload,
    generate_secret,
    hash_qr_payload,
)
from night_patrol.checkpoints.schemas import CheckpointCreate, CheckpointResponse, CheckpointUpdate
from night_patrol.core.context import Transaction
from night_patrol.core.errors import ApiError, IdConflictError, NotFoundError
from night_patrol.sites.locks import lock_site
from night_patrol.sites.service import push_site_change
from night_patrol.users.models import Role

MAX_CHECKPOINTS_PER_SITE = 500


def select_site_checkpoints(site_id: UUID | ColumnElement[UUID]) -> Select[Checkpoint]:
    """Every checkpoint of the site in patrol order, archived ones included."""
    return (
        select(Checkpoint)
        .where(Checkpoint.site_id == site_id)
        .order_by(Checkpoint.order, Checkpoint.created_at, Checkpoint.id)
    )


def match_active_between(
    start: datetime | ColumnElement[datetime], end: datetime | ColumnElement[datetime]
) -> ColumnElement[bool]:
    """Matches a checkpoint that was active at some time from `start` until before `end`."""
    return exists().where(
        CheckpointActivePeriod.checkpoint_id == Checkpoint.id,
        CheckpointActivePeriod.started_at < end,
        or_(CheckpointActivePeriod.ended_at.is_(None), CheckpointActivePeriod.ended_at > start),
    )


async def list_checkpoints(session: AsyncSession, site_id: UUID) -> Sequence[Checkpoint]:
    query = select_site_checkpoints(site_id).where(Checkpoint.archived_at.is_(None))
    return (await session.scalars(query)).all()


async def lock_checkpoint(session: AsyncSession, admin: Caller, checkpoint_id: UUID) -> Checkpoint:
    """Locks the checkpoint's site, because a change of order also updates its siblings."""
    checkpoint = await session.get(Checkpoint, checkpoint_id)
    if checkpoint and checkpoint.site_id in admin.site_ids:
        await lock_site(session, checkpoint.site_id)
        await session.refresh(checkpoint)
        if not checkpoint.archived_at:
            return checkpoint
    raise NotFoundError("checkpoint", checkpoint_id)


async def create_or_update_checkpoint(
    transaction: Transaction, site_id: UUID, request: CheckpointCreate
) -> tuple[Checkpoint, bool]:
    """Return the checkpoint and whether this call created it."""
    await lock_site(transaction.session, site_id)
    checkpoint = await transaction.session.get(Checkpoint, request.id)
    if not checkpoint:
        return await create_checkpoint(transaction, site_id, request), True
    if checkpoint.site_id != site_id:
        raise IdConflictError(request.id)
    if checkpoint.archived_at:
        raise NotFoundError("checkpoint", request.id)
    changes = request.model_dump(exclude={"id"})
    if request.order is None:
        changes["order"] = checkpoint.order
    await update_checkpoint(transaction, checkpoint, CheckpointUpdate(**changes))
    return checkpoint, False


async def create_checkpoint(
    transaction: Transaction, site_id: UUID, request: CheckpointCreate
) -> Checkpoint:
    await lock_site(transaction.session, site_id)
    siblings = await list_checkpoints(transaction.session, site_id)
    if len(siblings) >= MAX_CHECKPOINTS_PER_SITE:
        message = f"a site holds at most {MAX_CHECKPOINTS_PER_SITE} checkpoints"
        raise ApiError(422, "too_many_checkpoints", message)
    checkpoint = Checkpoint(
        **dict(request), site_id=site_id, secret=generate_secret(), created_at=transaction.now
    )
    if request.order is None:
        checkpoint.order = siblings[-1].order + 1 if siblings else 1
    transaction.session.add(checkpoint)
    await transaction.session.flush()
    await update_active_period(transaction, checkpoint)
    await push_site_change(transaction, site_id)
    return checkpoint


async def update_checkpoint(
    transaction: Transaction, checkpoint: Checkpoint, request: CheckpointUpdate
) -> None:
    was_active, previous_order = checkpoint.active, checkpoint.order
    request.apply_changes(checkpoint)
    if checkpoint.active != was_active:
        await update_active_period(transaction, checkpoint)
    if checkpoint.order != previous_order:
        await move_siblings(transaction.session, checkpoint, previous_order)
    await push_site_change(transaction, checkpoint.site_id)


async def move_siblings(session: AsyncSession, checkpoint: Checkpoint, previous_order: int) -> None:
    """Move the checkpoints between the old and the new order by one, to free the new order."""
    await session.execute(
        update(Checkpoint)
        .where(
            Checkpoint.site_id == checkpoint.site_id,
            Checkpoint.id != checkpoint.id,
            Checkpoint.order.between(previous_order, checkpoint.order, symmetric=True),
        )
        .values(order=Checkpoint.order + (1 if checkpoint.order < previous_order else -1))
    )


async def archive_checkpoint(transaction: Transaction, checkpoint: Checkpoint) -> None:
    checkpoint.archived_at = transaction.now
    await update_checkpoint(transaction, checkpoint, CheckpointUpdate(active=False))


async def replace_code(transaction: Transaction, checkpoint: Checkpoint) -> None:
    transaction.session.add(
        ReplacedCheckpointSecret(
            checkpoint_id=checkpoint.id, secret=checkpoint.secret, replaced_at=transaction.now
        )
    )
    checkpoint.secret = generate_secret()
    await push_site_change(transaction, checkpoint.site_id)


async def update_active_period(transaction: Transaction, checkpoint: Checkpoint) -> None:
    """Open or close an active period to match `checkpoint.active`."""
    if checkpoint.active:
        transaction.session.add(
            CheckpointActivePeriod(checkpoint_id=checkpoint.id, started_at=transaction.now)
        )
    else:
        await transaction.session.execute(
            update(CheckpointActivePeriod)
            .filter_by(checkpoint_id=checkpoint.id, ended_at=None)
            .values(ended_at=transaction.now)
        )


def build_checkpoint_response(checkpoint: Checkpoint, role: Role) -> CheckpointResponse:
    response = CheckpointResponse.model_validate(checkpoint)
    if role == Role.ADMIN:
        response.qr_payload = format_qr_payload(checkpoint)
    elif role == Role.GUARD:
        response.qr_payload_sha256 = hash_qr_payload(checkpoint)
    return response
