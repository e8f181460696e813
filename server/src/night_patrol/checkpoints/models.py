from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base, PrimaryKey

MAX_CHECKPOINT_NAME_LENGTH = 60
MAX_INSTRUCTIONS_LENGTH = 300


class Checkpoint(Base):
    __tablename__ = "checkpoints"
    __table_args__ = (CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="whole_position"),)

    id: Mapped[PrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_CHECKPOINT_NAME_LENGTH))
    order: Mapped[int]
    instructions: Mapped[str | None] = mapped_column(String(MAX_INSTRUCTIONS_LENGTH))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    secret: Mapped[str]
    active: Mapped[bool]
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]


class CheckpointActivePeriod(Base):
    """A period in which a checkpoint was active. Late scans and past nights are judged by these."""

    __tablename__ = "checkpoint_active_periods"

    id: Mapped[PrimaryKey]
    checkpoint_id: Mapped[UUID] = mapped_column(ForeignKey("checkpoints.id"), index=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]


class ReplacedCheckpointSecret(Base):
    """A former code, still valid for a scan made before `replaced_at`."""

    __tablename__ = "replaced_checkpoint_secrets"

    id: Mapped[PrimaryKey]
    checkpoint_id: Mapped[UUID] = mapped_column(ForeignKey("checkpoints.id"), index=True)
    secret: Mapped[str]
    replaced_at: Mapped[datetime]
