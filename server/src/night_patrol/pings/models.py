from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.guard_records import GuardRecord


class LocationPing(GuardRecord):
    """A ping with no position is a heartbeat: the phone is alive and has no current fix."""

    __tablename__ = "location_pings"
    __table_args__ = (
        # All guards' pings are stored in arrival order, so a shift's lie on one heap page each.
        # A trail is read from this index alone, once vacuum has marked those pages as visible.
        Index(
            "ix_location_pings_trail",
            "shift_id",
            "at",
            postgresql_include=["lat", "lng", "accuracy_m"],
        ),
        Index(None, "shift_id", "seen_at"),
    )

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    at: Mapped[datetime]
    # When the phone was last known to be alive. It is earlier than `at` only for a future time.
    seen_at: Mapped[datetime] = mapped_column(Computed("LEAST(at, received_at)", persisted=True))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    battery: Mapped[float | None]
