from night_patrol.users.models import Role
from tests.shifts.requests import build_shift_body
from tests.support.access import ALL_ROLES, AccessCase


async def build_shift_start(scope):
    return {"json": build_shift_body(scope.site, scope.clock.format_time())}


async def build_shift_end(scope):
    return {
        "path_params": {"shift_id": scope.shift.id},
        "json": {"endedAt": scope.clock.format_time()},
    }


ACCESS_CASES = [
    AccessCase("GET /shifts", ALL_ROLES, is_site_scoped=False),
    AccessCase("POST /shifts", (Role.GUARD,), build_shift_start),
    AccessCase("POST /shifts/{shift_id}/end", (Role.GUARD,), build_shift_end),
]
