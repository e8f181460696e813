from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts at 22:00 on a winter night in London, when local time is UTC."""

    def __init__(self):
        self.now = datetime(2027, 1, 8, 22, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)

    def format_time(self, **offset):
        """The current time plus `offset`, as a request sends it."""
        return (self.now + timedelta(**offset)).isoformat()
