from night_patrol.core.jobs import PeriodicJob
from night_patrol.patrol_alerts.detection import (
    check_battery_levels,
    check_ping_timeouts,
    clear_alerts_of_ended_shifts,
)
from night_patrol.patrol_alerts.overdue_rounds import (
    clear_completed_round_alerts,
    raise_overdue_round_alerts,
)

# After an outage of the server, every phone looks silent until its next retry, within 60 s.
RECOVERY_SECONDS = 90

JOBS = [
    PeriodicJob(check_ping_timeouts, interval_seconds=30, recovery_seconds=RECOVERY_SECONDS),
    PeriodicJob(check_battery_levels, interval_seconds=30),
    PeriodicJob(raise_overdue_round_alerts, interval_seconds=30, recovery_seconds=RECOVERY_SECONDS),
    PeriodicJob(clear_completed_round_alerts, interval_seconds=30),
    PeriodicJob(clear_alerts_of_ended_shifts, interval_seconds=30),
]
