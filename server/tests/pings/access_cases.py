from night_patrol.users.models import Role
from tests.pings.requests import build_ping
from tests.support.access import AccessCase


async def build_ping_batch(scope):
    return {"json": {"pings": [build_ping(scope.shift)]}}


async def build_guard_list(scope):
    return {"params": {"siteId": str(scope.site.id)}}


ACCESS_CASES = [
    # Another guard's shift rejects the ping and not the request; test_pings.py covers it.
    AccessCase("POST /pings", (Role.GUARD,), build_ping_batch, is_site_scoped=False),
    AccessCase("GET /guards-on-shift", (Role.ADMIN,), build_guard_list),
]
