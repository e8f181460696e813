"""A summary's incidents, SOS alerts and quick responses."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import aliased

from night_patrol.core.database import connect_in_autocommit
from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.incidents.models import Incident
from night_patrol.incidents.responses import LIST_ITEM_QUERY, build_list_item
from night_patrol.incidents.schemas import IncidentListItem
from night_patrol.sos.models import SosAlert
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.query_parts import (
    SITE_ID,
    build_parameters,
    match_window,
)
from night_patrol.summary.schemas import SummaryQuickResponse, SummarySosAlert
from night_patrol.users.models import User

Acknowledger = aliased(User)


INCIDENTS_QUERY = LIST_ITEM_QUERY.where(
    Incident.site_id == SITE_ID, match_window(Incident.occurred_at)
).order_by(Incident.occurred_at, Incident.number)

SOS_ALERTS_QUERY = (
    select(
        SosAlert.id,
        User.name.label("guard_name"),
        SosAlert.started_at,
        SosAlert.state,
        Acknowledger.name.label("ack_by_name"),
        SosAlert.ack_at,
        SosAlert.resolved_at,
        SosAlert.closed_by_admin,
    )
    .join(User, User.id == SosAlert.guard_id)
    .outerjoin(Acknowledger, Acknowledger.id == SosAlert.ack_by)
    .where(SosAlert.site_id == SITE_ID, match_window(SosAlert.started_at))
    .order_by(SosAlert.started_at, SosAlert.id)
)

QUICK_RESPONSES_QUERY = (
    select(
        EmergencyResponse.id,
        User.name.label("guard_name"),
        EmergencyResponse.preset,
        EmergencyResponse.note,
        EmergencyResponse.sent_at,
        Acknowledger.name.label("ack_by_name"),
        EmergencyResponse.ack_at,
    )
    .join(User, User.id == EmergencyResponse.guard_id)
    .outerjoin(Acknowledger, Acknowledger.id == EmergencyResponse.ack_by)
    .where(EmergencyResponse.site_id == SITE_ID, match_window(EmergencyResponse.sent_at))
    .order_by(EmergencyResponse.sent_at, EmergencyResponse.id)
)


class SiteEvents(NamedTuple):
    """Each list is oldest first."""

    incidents: list[IncidentListItem]
    sos_alerts: list[SummarySosAlert]
    quick_responses: list[SummaryQuickResponse]


async def fetch_events(engine: AsyncEngine, site_id: UUID, window: TimeWindow) -> SiteEvents:
    parameters = build_parameters(site_id, window)
    async with connect_in_autocommit(engine) as connection:
        incident_rows = await connection.execute(INCIDENTS_QUERY, parameters)
        sos_rows = await connection.execute(SOS_ALERTS_QUERY, parameters)
        response_rows = await connection.execute(QUICK_RESPONSES_QUERY, parameters)
    return SiteEvents(
        incidents=[build_list_item(row, hides_off_shift=True) for row in incident_rows],
        sos_alerts=[SummarySosAlert(**row) for row in sos_rows.mappings()],
        quick_responses=[SummaryQuickResponse(**row) for row in response_rows.mappings()],
    )
