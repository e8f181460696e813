from night_patrol.users.models import Role
from tests.sos.requests import build_sos_body, insert_alert
from tests.support.access import ALL_ROLES, AccessCase


async def build_sos(scope):
    return {"json": build_sos_body(scope.clock, siteId=str(scope.site.id))}


async def build_alert_path(scope):
    alert = await insert_alert(scope.factory, scope.users[Role.GUARD], scope.site)
    return {"path_params": {"alert_id": alert.id}}


async def build_position(scope):
    position = {"at": scope.clock.format_time(), "lat": 51.5, "lng": 0.02}
    return await build_alert_path(scope) | {"json": position}


ACCESS_CASES = [
    AccessCase("POST /sos", (Role.GUARD,), build_sos, is_site_scoped=False),
    AccessCase("GET /sos", ALL_ROLES, is_site_scoped=False),
    AccessCase("GET /sos/{alert_id}", ALL_ROLES, build_alert_path),
    AccessCase("POST /sos/{alert_id}/positions", (Role.GUARD,), build_position),
    AccessCase("POST /sos/{alert_id}/acknowledge", (Role.ADMIN,), build_alert_path),
    AccessCase("POST /sos/{alert_id}/resolve", (Role.GUARD,), build_alert_path),
]
