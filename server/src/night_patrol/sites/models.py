from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, String, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base, PrimaryKey

MAX_SITE_NAME_LENGTH = 80


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(String(MAX_SITE_NAME_LENGTH))
    timezone: Mapped[str]
    round_interval_minutes: Mapped[int | None]
    created_at: Mapped[datetime]
    # Deleting archives, because an offline phone may hold records that the server has not seen.
    archived_at: Mapped[datetime | None]


class SiteMembership(Base):
    """A period in which a user belonged to a site. Late records are judged by these periods."""

    __tablename__ = "site_memberships"
    __table_args__ = (
        Index(None, "site_id", "user_id", unique=True, postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]

    @hybrid_property
    def is_current(self) -> bool:
        return self.ended_at is None

    @is_current.inplace.expression
    @classmethod
    def _is_current_expression(cls) -> ColumnElement[bool]:
        return cls.ended_at.is_(None)
