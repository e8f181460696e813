from night_patrol.users.models import Role
from tests.incidents.requests import build_incident_body, insert_incident
from tests.support.access import ALL_ROLES, AccessCase


async def build_report(scope):
    return {"json": build_incident_body(scope.site)}


async def build_site_list(scope):
    return {"params": {"siteId": str(scope.site.id)}}


async def build_detail(scope):
    incident = await insert_incident(scope.factory.context, scope.users[Role.GUARD], scope.site)
    return {"path_params": {"incident_id": incident.id}}


async def build_status_change(scope):
    return await build_detail(scope) | {"json": {"status": "under_review"}}


ACCESS_CASES = [
    AccessCase("POST /incidents", (Role.GUARD,), build_report),
    AccessCase("GET /incidents", ALL_ROLES, build_site_list),
    AccessCase("GET /incidents/{incident_id}", ALL_ROLES, build_detail),
    AccessCase("POST /incidents/{incident_id}/status", (Role.ADMIN,), build_status_change),
]
