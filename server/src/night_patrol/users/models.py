import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base, PrimaryKey

MAX_EMAIL_LENGTH = 254
MAX_USER_NAME_LENGTH = 80
MAX_PHONE_LENGTH = 30


class Role(enum.StrEnum):
    GUARD = "guard"
    ADMIN = "admin"
    SECRETARY = "secretary"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_lower_case"),)

    id: Mapped[PrimaryKey]
    # Null once the user's data is deleted.
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    name: Mapped[str] = mapped_column(String(MAX_USER_NAME_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(MAX_PHONE_LENGTH))
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    # Null until the invitation is accepted.
    password_hash: Mapped[str | None]
    push_token: Mapped[str | None]
    invited_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def invitation_pending(self) -> bool:
        return self.password_hash is None


CAN_SIGN_IN = User.active & User.password_hash.is_not(None)
# Alphabetical whatever the case or accents. A database's default collation may sort by code point.
NAME_ORDER = (User.name.collate("und-x-icu"), User.id)
