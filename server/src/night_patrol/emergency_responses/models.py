import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from night_patrol.core.guard_records import GuardRecord, is_future_time
from night_patrol.shifts.models import Shift
from night_patrol.shifts.record_times import get_shift_end
from night_patrol.sites.models import Site
from night_patrol.users.models import User

MAX_NOTE_LENGTH = 140


class ResponsePreset(enum.StrEnum):
    INTRUDER = "intruder"
    FIRE = "fire"
    MEDICAL = "medical"
    ALL_CLEAR = "all_clear"


class EmergencyResponse(GuardRecord):
    __tablename__ = "emergency_responses"
    __table_args__ = (
        Index(None, "site_id", "sent_at"),
        Index(None, "site_id", postgresql_where=text("ack_at IS NULL")),
    )

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    preset: Mapped[ResponsePreset]
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    position_at: Mapped[datetime | None]
    sent_at: Mapped[datetime]
    ack_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ack_at: Mapped[datetime | None]

    # Loaded by `select_visible_responses`.
    guard: Mapped[User] = relationship(foreign_keys="EmergencyResponse.guard_id", lazy="raise")
    ack_admin: Mapped[User | None] = relationship(foreign_keys=ack_by, lazy="raise")
    shift: Mapped[Shift] = relationship(lazy="raise")
    site: Mapped[Site] = relationship(lazy="raise")

    @property
    def after_shift_end(self) -> bool:
        return self.sent_at > get_shift_end(self.shift)

    @property
    def future_time(self) -> bool:
        return is_future_time(self.sent_at, self.received_at)
