"""What every record written by a guard's phone has in common."""

from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base, PrimaryKey
from night_patrol.core.errors import IdConflictError

CLOCK_TOLERANCE = timedelta(minutes=2)


def is_future_time(event_time: datetime, received_at: datetime) -> bool:
    """Such a record is kept and flagged: the phone's clock was wrong."""
    return event_time > received_at + CLOCK_TOLERANCE


class GuardRecord(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    offline: Mapped[bool] = mapped_column(default=False)
    received_at: Mapped[datetime]


Record = TypeVar("Record", bound=GuardRecord)


async def find_replayed_record(
    session: AsyncSession, model: type[Record], record_id: UUID, guard_id: UUID
) -> Record | None:
    """Return the record that an earlier attempt of this write stored.

    Lock the guard first (`lock_user`), so that concurrent attempts see each other's record.
    """
    record = await session.get(model, record_id)
    if record and record.guard_id != guard_id:
        raise IdConflictError(record_id)
    return record


def get_write_status(is_created: bool) -> int:
    """201 for a new record, 200 for a replay."""
    return 201 if is_created else 200
