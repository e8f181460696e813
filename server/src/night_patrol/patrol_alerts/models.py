import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from night_patrol.core.database import Base, PrimaryKey
from night_patrol.sites.models import Site
from night_patrol.users.models import User


class PatrolAlertKind(enum.StrEnum):
    LOW_BATTERY = "low_battery"
    PING_TIMEOUT = "ping_timeout"
    ROUND_OVERDUE = "round_overdue"


class PatrolAlert(Base):
    """One occurrence of a condition on a shift. It is open until acknowledged or cleared.

    It holds no name and no position, so deleting a user's data leaves nothing to erase here.
    """

    __tablename__ = "patrol_alerts"
    __table_args__ = (
        # An acknowledged alert stays in this index, so a lasting condition is not raised again.
        Index(
            None,
            "shift_id",
            "kind",
            unique=True,
            postgresql_where=text("cleared_at IS NULL AND round_number IS NULL"),
        ),
        Index(None, "shift_id", "round_number", unique=True),
        Index(None, "site_id", postgresql_where=text("cleared_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    kind: Mapped[PatrolAlertKind]
    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    # When the condition began. That is the phone's last contact, or the round's due time.
    started_at: Mapped[datetime]
    raised_at: Mapped[datetime]
    # The last reported level when the alert was raised.
    battery: Mapped[float | None]
    round_number: Mapped[int | None]
    ack_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ack_at: Mapped[datetime | None]
    cleared_at: Mapped[datetime | None]

    # Loaded by `select_alerts`.
    guard: Mapped[User] = relationship(foreign_keys=guard_id, lazy="raise")
    site: Mapped[Site] = relationship(lazy="raise")
