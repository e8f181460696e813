import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base, PrimaryKey


class MailState(enum.StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class OutboxMail(Base):
    """One mail to one recipient. Its content holds codes and names, so it is erased once final."""

    __tablename__ = "outbox_mails"
    __table_args__ = (
        Index(None, "is_urgent", "next_attempt_at", postgresql_where=text("state = 'queued'")),
    )

    id: Mapped[PrimaryKey]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The user whom the content is about; deleting that user's data cancels the queued mail.
    related_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Set on the mails from which an SOS alert's emailState is derived.
    sos_alert_id: Mapped[UUID | None] = mapped_column(ForeignKey("sos_alerts.id"), index=True)
    recipient_email: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    is_urgent: Mapped[bool]
    state: Mapped[MailState] = mapped_column(default=MailState.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
