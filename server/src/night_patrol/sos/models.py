import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.guard_records import GuardRecord, is_future_time


class SosState(enum.StrEnum):
    ACTIVE = "active"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class SosAlert(GuardRecord):
    __tablename__ = "sos_alerts"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="whole_position"),
        Index(None, "site_id", "started_at"),
        Index(None, "guard_id", "started_at"),
        Index(None, "state", postgresql_where=text("state <> 'resolved'")),
    )

    # Null when the guard has no site: the alert then goes to every active admin.
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"))
    started_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    position_at: Mapped[datetime | None]
    state: Mapped[SosState] = mapped_column(default=SosState.ACTIVE)
    ack_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ack_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    # Resolved by the guard's deactivation or deletion, not by the guard.
    closed_by_admin: Mapped[bool] = mapped_column(default=False)
    reminder_pushed_at: Mapped[datetime | None]
    reminder_mailed_at: Mapped[datetime | None]

    @property
    def future_time(self) -> bool:
        return is_future_time(self.started_at, self.received_at)
