"""A night is named by the date on which it starts, and runs from 18:00 to 08:00 site time."""

import enum
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

NIGHT_START = time(18)
NIGHT_END = time(8)


class NightState(enum.StrEnum):
    UPCOMING = "upcoming"
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"


@dataclass(frozen=True)
class TimeWindow:
    """`start` is inclusive and `end` exclusive. Both are in UTC."""

    start: datetime
    end: datetime

    def __contains__(self, event_time: datetime) -> bool:
        return self.start <= event_time < self.end


def convert_local_time(day: date, local_time: time, timezone: str) -> datetime:
    return datetime.combine(day, local_time, ZoneInfo(timezone)).astimezone(UTC)


def compute_night_window(night: date, timezone: str) -> TimeWindow:
    return TimeWindow(
        start=convert_local_time(night, NIGHT_START, timezone),
        end=convert_local_time(night + timedelta(days=1), NIGHT_END, timezone),
    )


def compute_daytime_window(night: date, timezone: str) -> TimeWindow:
    """From 08:00 until `night` starts."""
    return TimeWindow(
        start=convert_local_time(night, NIGHT_END, timezone),
        end=convert_local_time(night, NIGHT_START, timezone),
    )


def get_current_night(now: datetime, timezone: str) -> date:
    """The night in progress at `now`, or the coming one during the day."""
    local_time = now.astimezone(ZoneInfo(timezone))
    return local_time.date() - timedelta(days=1 if local_time.time() < NIGHT_END else 0)


def get_night_state(window: TimeWindow, now: datetime) -> NightState:
    if now in window:
        return NightState.IN_PROGRESS
    return NightState.UPCOMING if now < window.start else NightState.FINISHED
