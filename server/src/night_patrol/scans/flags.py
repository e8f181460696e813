"""Marks a doubtful scan for the admin. A flag never refuses a scan."""

from datetime import datetime

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.core.geometry import compute_distance_meters
from night_patrol.core.guard_records import is_future_time
from night_patrol.scans.models import ScanFlag
from night_patrol.scans.schemas import ScanCreate
from night_patrol.shifts.models import Shift
from night_patrol.shifts.record_times import get_shift_end

MAX_DISTANCE_METERS = 100


def compute_scan_flags(
    scan: ScanCreate, shift: Shift, checkpoint: Checkpoint, received_at: datetime
) -> list[ScanFlag]:
    conditions = {
        ScanFlag.AFTER_SHIFT_END: scan.scanned_at > get_shift_end(shift),
        ScanFlag.DISTANT_POSITION: is_position_distant(scan, checkpoint),
        ScanFlag.FUTURE_TIME: is_future_time(scan.scanned_at, received_at),
        ScanFlag.MOCKED_POSITION: scan.mocked,
    }
    return [flag for flag, is_raised in conditions.items() if is_raised]


def is_position_distant(scan: ScanCreate, checkpoint: Checkpoint) -> bool:
    if scan.lat is None or scan.lng is None or checkpoint.lat is None or checkpoint.lng is None:
        return False
    distance = compute_distance_meters((scan.lat, scan.lng), (checkpoint.lat, checkpoint.lng))
    return distance > MAX_DISTANCE_METERS + (scan.accuracy_m or 0)
