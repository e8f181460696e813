import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.guard_records import GuardRecord


class ScanFlag(enum.StrEnum):
    AFTER_SHIFT_END = "after_shift_end"
    DISTANT_POSITION = "distant_position"
    FUTURE_TIME = "future_time"
    MOCKED_POSITION = "mocked_position"


class PatrolScan(GuardRecord):
    __tablename__ = "patrol_scans"
    __table_args__ = (
        Index(None, "guard_id", "checkpoint_id", "scanned_at"),
        Index(None, "guard_id", "scanned_at", "id"),
        Index(None, "site_id", "scanned_at"),
    )

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    checkpoint_id: Mapped[UUID] = mapped_column(ForeignKey("checkpoints.id"))
    scanned_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    flags: Mapped[list[ScanFlag]] = mapped_column(ARRAY(Text), default=list)
