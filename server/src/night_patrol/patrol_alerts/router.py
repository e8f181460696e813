from uuid import UUID

from fastapi import APIRouter

from night_patrol.auth.dependencies import CurrentAdmin
from night_patrol.core.context import RequestTransaction
from night_patrol.core.pagination import Page, RequestedPage, fetch_page
from night_patrol.patrol_alerts import service
from night_patrol.patrol_alerts.models import PatrolAlert
from night_patrol.patrol_alerts.schemas import PatrolAlertDetail

router = APIRouter(prefix="/patrol-alerts", tags=["patrol_alerts"])


@router.get("")
async def list_open_patrol_alerts(
    admin: CurrentAdmin, transaction: RequestTransaction, page: RequestedPage
) -> Page[PatrolAlertDetail]:
    query = service.select_open_alerts(admin)
    alerts, next_cursor = await fetch_page(
        transaction.session, query, PatrolAlert.raised_at, PatrolAlert.id, page
    )
    return Page(items=list(map(PatrolAlertDetail.model_validate, alerts)), next_cursor=next_cursor)


@router.post("/{alert_id}/acknowledge")
async def acknowledge_patrol_alert(
    alert_id: UUID, admin: CurrentAdmin, transaction: RequestTransaction
) -> PatrolAlertDetail:
    alert = await service.acknowledge_alert(transaction, admin, alert_id)
    return PatrolAlertDetail.model_validate(alert)
