import enum
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from night_patrol.core.database import Base, PrimaryKey
from night_patrol.users.models import User

DELETION_DEADLINE = timedelta(days=30)
MAX_REASON_LENGTH = 300


class DeletionState(enum.StrEnum):
    OPEN = "open"
    DONE = "done"
    REJECTED = "rejected"


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(None, "user_id", unique=True, postgresql_where=text("state = 'open'")),
        Index(None, "user_id", "requested_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requested_at: Mapped[datetime]
    state: Mapped[DeletionState] = mapped_column(default=DeletionState.OPEN)
    # Null when the server carried the request out at its deadline.
    handled_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    rejection_reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))

    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="joined", innerjoin=True)

    @property
    def due_at(self) -> datetime:
        return self.requested_at + DELETION_DEADLINE
