from night_patrol.patrol_alerts.models import PatrolAlert, PatrolAlertKind
from night_patrol.users.models import Role
from tests.support.access import AccessCase


async def build_acknowledgement(scope):
    alert = await scope.factory.insert_record(
        PatrolAlert(
            kind=PatrolAlertKind.PING_TIMEOUT,
            shift_id=scope.shift.id,
            guard_id=scope.shift.guard_id,
            site_id=scope.site.id,
            started_at=scope.clock.now,
            raised_at=scope.clock.now,
        )
    )
    return {"path_params": {"alert_id": alert.id}}


ACCESS_CASES = [
    AccessCase("GET /patrol-alerts", (Role.ADMIN,), is_site_scoped=False),
    AccessCase("POST /patrol-alerts/{alert_id}/acknowledge", (Role.ADMIN,), build_acknowledgement),
]
