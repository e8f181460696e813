from night_patrol.core.jobs import PeriodicJob

JOBS: list[PeriodicJob] = []
