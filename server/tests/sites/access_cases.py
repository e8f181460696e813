from night_patrol.users.models import Role
from tests.sites.requests import SITE_BODY
from tests.support.access import ALL_ROLES, AccessCase


async def build_site_creation(_scope):
    return {"json": SITE_BODY}


async def build_site_request(scope):
    return {"path_params": {"site_id": scope.site.id}}


async def build_site_update(scope):
    return {"path_params": {"site_id": scope.site.id}, "json": SITE_BODY}


ACCESS_CASES = [
    AccessCase("GET /sites", ALL_ROLES, is_site_scoped=False),
    AccessCase("POST /sites", (Role.ADMIN,), build_site_creation, is_site_scoped=False),
    AccessCase("GET /sites/{site_id}", ALL_ROLES, build_site_request),
    AccessCase("PATCH /sites/{site_id}", (Role.ADMIN,), build_site_update),
    AccessCase("DELETE /sites/{site_id}", (Role.ADMIN,), build_site_request),
]
