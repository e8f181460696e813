from night_patrol.core.jobs import PeriodicJob
from night_patrol.shifts.service import end_expired_shifts

JOBS = [PeriodicJob(end_expired_shifts, interval_seconds=30)]
