from night_patrol.users.models import Role
from tests.support.access import AccessCase


async def build_summary_request(scope):
    return {"params": {"siteId": str(scope.site.id), "night": "2027-01-08"}}


ACCESS_CASES = [AccessCase("GET /summary", (Role.ADMIN, Role.SECRETARY), build_summary_request)]
