import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.guard_records import GuardRecord

MAX_NOTE_LENGTH = 140


class ResponsePreset(enum.StrEnum):
    INTRUDER = "intruder"
    FIRE = "fire"
    MEDICAL = "medical"
    ALL_CLEAR = "all_clear"


class EmergencyResponse(GuardRecord):
    __tablename__ = "emergency_responses"
    __table_args__ = (Index(None, "site_id", "sent_at"),)

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"), index=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    preset: Mapped[ResponsePreset]
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    sent_at: Mapped[datetime]
    ack_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ack_at: Mapped[datetime | None]
