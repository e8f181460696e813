from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.checkpoints.models import (
    Checkpoint,
    CheckpointActivePeriod,
    ReplacedCheckpointSecret,
)
from night_patrol.checkpoints.qr_payloads import parse_qr_payload


async def find_scanned_checkpoint(
    session: AsyncSession, site_id: UUID, qr_text: str, scanned_at: datetime
) -> Checkpoint | None:
    """Return the checkpoint of `site_id` whose code was `qr_text` and was active at the time."""
    payload = parse_qr_payload(qr_text)
    if not payload or payload.site_id != site_id:
        return None
    was_secret_valid = or_(
        Checkpoint.secret == payload.secret,
        exists().where(
            ReplacedCheckpointSecret.checkpoint_id == Checkpoint.id,
            ReplacedCheckpointSecret.secret == payload.secret,
            ReplacedCheckpointSecret.replaced_at > scanned_at,
        ),
    )
    # A phone whose clock is behind can stamp a scan before the checkpoint was created.
    effective_time = func.greatest(scanned_at, Checkpoint.created_at)
    was_active = exists().where(
        CheckpointActivePeriod.checkpoint_id == Checkpoint.id,
        CheckpointActivePeriod.started_at <= effective_time,
        or_(
            CheckpointActivePeriod.ended_at.is_(None), CheckpointActivePeriod.ended_at > scanned_at
        ),
    )
    return await session.scalar(
        select(Checkpoint).where(
            Checkpoint.id == payload.checkpoint_id,
            Checkpoint.site_id == site_id,
            was_secret_valid,
            was_active,
        )
    )
