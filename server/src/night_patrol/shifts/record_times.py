"""Judges a record by when it happened, not by when it arrived."""

from datetime import datetime

from night_patrol.core.errors import ApiError
from night_patrol.shifts.models import MAX_SHIFT_DURATION, Shift, ShiftStatus


def require_time_in_shift(shift: Shift, field_name: str, event_time: datetime) -> None:
    """Refuse a time before the start or after the guard's own end.

    A time after an end that the server imposed is allowed: the phone could not know of that end.
    """
    is_after_own_end = (
        shift.status == ShiftStatus.ENDED and shift.ended_at and event_time > shift.ended_at
    )
    # A start stamped in the future must not refuse records made after the clock was corrected.
    if event_time < min(shift.started_at, shift.received_at) or is_after_own_end:
        message = f"{field_name} {event_time.isoformat()} is outside shift {shift.id}"
        raise ApiError(422, "outside_shift", message)


def get_shift_end(shift: Shift) -> datetime:
    """When the shift ended, or when it will end by itself."""
    return shift.ended_at or shift.started_at + MAX_SHIFT_DURATION
