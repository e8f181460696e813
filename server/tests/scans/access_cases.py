from night_patrol.users.models import Role
from tests.scans.requests import build_scan_body
from tests.support.access import AccessCase


async def build_scan(scope):
    return {"json": build_scan_body(scope.shift, scope.checkpoint)}


async def build_scan_list(scope):
    return {"path_params": {"shift_id": scope.shift.id}}


ACCESS_CASES = [
    AccessCase("POST /scans", (Role.GUARD,), build_scan),
    AccessCase("GET /shifts/{shift_id}/scans", (Role.ADMIN, Role.GUARD), build_scan_list),
]
