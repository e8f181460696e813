from datetime import date, timedelta

from sqlalchemy import exists, or_, select

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.checkpoints.service import match_active_between
from night_patrol.core.context import Transaction
from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.incidents.models import Incident
from night_patrol.scans.models import PatrolScan
from night_patrol.shifts.models import Shift
from night_patrol.sites.models import Site
from night_patrol.sos.models import SosAlert
from night_patrol.summary.nights import (
    compute_daytime_window,
    compute_night_window,
    get_current_night,
)
from night_patrol.summary.query_parts import SITE_ID, build_parameters, match_window

ACTIVITY_COLUMNS = [
    (Shift.site_id, Shift.started_at),
    (PatrolScan.site_id, PatrolScan.scanned_at),
    (Incident.site_id, Incident.occurred_at),
    (SosAlert.site_id, SosAlert.started_at),
    (EmergencyResponse.site_id, EmergencyResponse.sent_at),
]
HAS_ACTIVITY = or_(
    *(
        exists().where(site_column == SITE_ID, match_window(time_column))
        for site_column, time_column in ACTIVITY_COLUMNS
    )
)


async def choose_default_night(transaction: Transaction, site: Site) -> date:
    """The night in progress, or during the day the night that has just ended.

    The coming night replaces that one once today has activity, or if it had no active checkpoint.
    """
    current_night = get_current_night(transaction.now, site.timezone)
    daytime = compute_daytime_window(current_night, site.timezone)
    if transaction.now not in daytime:
        return current_night

    last_night = current_night - timedelta(days=1)
    last_window = compute_night_window(last_night, site.timezone)
    had_checkpoint = exists().where(
        Checkpoint.site_id == site.id, match_active_between(last_window.start, last_window.end)
    )
    is_last_night = await transaction.session.scalar(
        select(had_checkpoint & ~HAS_ACTIVITY), build_parameters(site.id, daytime)
    )
    return last_night if is_last_night else current_night
