from night_patrol.core.jobs import PeriodicJob
from night_patrol.patrol_alerts.detection import (
    clear_alerts_of_ended_shifts,
    update_low_battery_alerts,
    update_ping_timeout_alerts,
)
from night_patrol.patrol_alerts.overdue_rounds import (
    clear_completed_round_alerts,
    raise_overdue_round_alerts,
)

# After an outage of the server, every phone looks silent until its next retry, within 60 s.
RECOVERY_SECONDS = 90

JOBS = [
    PeriodicJob(update_ping_timeout_alerts, interval_seconds=30, recovery_seconds=RECOVERY_SECONDS),
    PeriodicJob(update_low_battery_alerts, interval_seconds=30),
    PeriodicJob(raise_overdue_round_alerts, interval_seconds=30, recovery_seconds=RECOVERY_SECONDS),
    PeriodicJob(clear_completed_round_alerts, interval_seconds=30),
    PeriodicJob(clear_alerts_of_ended_shifts, interval_seconds=30),
]
