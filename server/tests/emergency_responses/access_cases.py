from night_patrol.users.models import Role
from tests.emergency_responses.requests import build_response_body
from tests.support.access import AccessCase
from tests.support.patrol_records import create_emergency_response


async def build_creation(scope):
    return {"json": build_response_body(scope.shift)}


async def build_acknowledgement(scope):
    response = await create_emergency_response(scope.factory, scope.shift, scope.clock.now)
    return {"path_params": {"response_id": response.id}}


ACCESS_CASES = [
    AccessCase("POST /responses", (Role.GUARD,), build_creation),
    AccessCase("GET /responses", (Role.ADMIN, Role.GUARD), is_site_scoped=False),
    AccessCase("POST /responses/{response_id}/acknowledge", (Role.ADMIN,), build_acknowledgement),
]
