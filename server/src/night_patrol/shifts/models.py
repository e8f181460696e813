import enum
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.guard_records import GuardRecord, is_future_time

MAX_SHIFT_DURATION = timedelta(hours=14)


class ShiftStatus(enum.StrEnum):
    ACTIVE = "active"
    ENDED = "ended"
    AUTO_ENDED = "auto_ended"


class Shift(GuardRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint("(status = 'active') = (ended_at IS NULL)", name="end_matches_status"),
        CheckConstraint("ended_at >= started_at", name="end_follows_start"),
        Index(None, "guard_id", unique=True, postgresql_where=text("status = 'active'")),
        Index(None, "site_id", postgresql_where=text("status = 'active'")),
        Index(None, "guard_id", "started_at"),
        Index(None, "site_id", "started_at"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    status: Mapped[ShiftStatus]
    # When the phone's own end arrived. Its queue is ordered, so the shift has then fully synced.
    end_received_at: Mapped[datetime | None]
    # Fixed at the start, so a later edit of the site does not move this shift's rounds.
    round_interval_minutes: Mapped[int | None]
    # How many rounds the `round_overdue` job has checked.
    checked_round_count: Mapped[int] = mapped_column(server_default="0")

    @property
    def future_time(self) -> bool:
        return is_future_time(self.started_at, self.received_at)


SHIFT_END = func.coalesce(Shift.ended_at, Shift.started_at + MAX_SHIFT_DURATION)
