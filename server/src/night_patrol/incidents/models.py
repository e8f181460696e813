import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base
from night_patrol.core.guard_records import GuardRecord

MAX_TITLE_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 2000
MAX_NOTE_LENGTH = 1000


class IncidentCategory(enum.StrEnum):
    THEFT = "theft"
    TRESPASS = "trespass"
    FIRE = "fire"
    DAMAGE = "damage"
    MEDICAL = "medical"
    OTHER = "other"


class IncidentSeverity(enum.StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class IncidentStatus(enum.StrEnum):
    """A draft exists only on the guard's phone."""

    SUBMITTED = "submitted"
    UNDER_REVIEW = "under_review"
    CLOSED = "closed"


class Incident(GuardRecord):
    __tablename__ = "incidents"
    __table_args__ = (
        Index(None, "site_id", "occurred_at"),
        Index(None, "guard_id", "occurred_at"),
        # Every admin's phone polls for the high-severity reports that are still submitted.
        Index(None, "site_id", "status", "severity"),
    )

    number: Mapped[int] = mapped_column(Identity(), unique=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    shift_id: Mapped[UUID | None] = mapped_column(ForeignKey("shifts.id"))
    category: Mapped[IncidentCategory]
    severity: Mapped[IncidentSeverity]
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    description: Mapped[str] = mapped_column(String(MAX_DESCRIPTION_LENGTH))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    position_at: Mapped[datetime | None]
    occurred_at: Mapped[datetime]
    status: Mapped[IncidentStatus] = mapped_column(default=IncidentStatus.SUBMITTED)
    updated_at: Mapped[datetime]


class IncidentStatusChange(Base):
    """A row of the timeline. A status only advances, so an incident reaches each one once."""

    __tablename__ = "incident_status_changes"
    __table_args__ = (CheckConstraint("status <> 'closed' OR note IS NOT NULL", name="note"),)

    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"), primary_key=True)
    status: Mapped[IncidentStatus] = mapped_column(primary_key=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    changed_at: Mapped[datetime]
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
