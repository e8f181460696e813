from night_patrol.users.models import Role
from tests.incidents.access_cases import build_detail
from tests.summary.access_cases import build_summary_request
from tests.support.access import ALL_ROLES, AccessCase


async def build_label_request(scope):
    return {"path_params": {"site_id": scope.site.id}}


ACCESS_CASES = [
    AccessCase("GET /sites/{site_id}/labels/pdf", (Role.ADMIN,), build_label_request),
    AccessCase("GET /summary/pdf", (Role.ADMIN, Role.SECRETARY), build_summary_request),
    AccessCase("GET /incidents/{incident_id}/pdf", ALL_ROLES, build_detail),
]
