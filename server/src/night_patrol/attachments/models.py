import enum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base, PrimaryKey


class AttachmentKind(enum.StrEnum):
    AUDIO = "audio"
    VIDEO = "video"
    PHOTO = "photo"
    IMAGE_SIGNATURE = "image_signature"


class UploadState(enum.StrEnum):
    """Only the author's phone knows that a pending file is uploading."""

    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Attachment(Base):
    """`mime`, `size_bytes` and `duration_s` are as declared until the content replaces them."""

    __tablename__ = "attachments"
    __table_args__ = (
        UniqueConstraint("incident_id", "order_index"),
        CheckConstraint(
            "(upload_state = 'done') = (file_key IS NOT NULL AND sha256 IS NOT NULL)",
            name="stored_when_done",
        ),
    )

    id: Mapped[PrimaryKey]
    incident_id: Mapped[UUID] = mapped_column(ForeignKey("incidents.id"))
    order_index: Mapped[int]
    kind: Mapped[AttachmentKind]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    duration_s: Mapped[float | None]
    upload_state: Mapped[UploadState] = mapped_column(default=UploadState.PENDING)
    # The errorCode of the refusal, while upload_state is failed.
    failure_code: Mapped[str | None]
    file_key: Mapped[str | None]
    sha256: Mapped[str | None]
