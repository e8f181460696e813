from datetime import date, datetime
from zoneinfo import ZoneInfo


def format_date(day: date) -> str:
    """Fri 8 Jan 2027"""
    return f"{day:%a} {day.day} {day:%b %Y}"


def format_time(time: datetime, timezone: str) -> str:
    """01:30, or 01:30 BST in the hour that occurs twice when the clocks go back."""
    local_time = time.astimezone(ZoneInfo(timezone))
    is_ambiguous = local_time.replace(fold=0).utcoffset() != local_time.replace(fold=1).utcoffset()
    return f"{local_time:%H:%M %Z}" if is_ambiguous else f"{local_time:%H:%M}"


def format_date_time(time: datetime, timezone: str) -> str:
    """Fri 8 Jan 2027, 21:30"""
    return f"{format_date(time.astimezone(ZoneInfo(timezone)))}, {format_time(time, timezone)}"
