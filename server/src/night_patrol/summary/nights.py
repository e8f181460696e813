"""A night is named by the date on which it starts, and runs from 18:00 to 08:00 site time."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

NIGHT_START = time(18)
NIGHT_END = time(8)


@dataclass(frozen=True)
class NightWindow:
    """`start` is inclusive and `end` exclusive. Both are in UTC."""

    start: datetime
    end: datetime


def compute_night_window(night: date, timezone: str) -> NightWindow:
    zone = ZoneInfo(timezone)
    return NightWindow(
        start=datetime.combine(night, NIGHT_START, zone).astimezone(UTC),
        end=datetime.combine(night + timedelta(days=1), NIGHT_END, zone).astimezone(UTC),
    )


def get_current_night(now: datetime, timezone: str) -> date:
    """The night in progress at `now`, or the coming one during the day."""
    local_time = now.astimezone(ZoneInfo(timezone))
    return local_time.date() - timedelta(days=1 if local_time.time() < NIGHT_END else 0)
