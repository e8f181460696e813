from night_patrol.users.models import Role
from tests.support.access import AccessCase


async def build_summary_request(scope):
    return {"params": {"siteId": str(scope.site.id)}}


ACCESS_CASES = [
    AccessCase("GET /summary", (Role.ADMIN, Role.SECRETARY), build_summary_request),
    AccessCase("GET /summary/completion", (Role.ADMIN, Role.SECRETARY), build_summary_request),
]
