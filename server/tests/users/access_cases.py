from night_patrol.users.models import Role
from tests.support.access import ALL_ROLES, AccessCase
from tests.users.requests import build_invitation_body


async def build_profile_update(_scope):
    return {"json": {"name": "New name"}}


async def build_user_list(scope):
    return {"params": {"siteId": str(scope.site.id)}}


async def build_invitation(scope):
    return {"json": build_invitation_body(scope.site)}


async def build_user_update(scope):
    return {"path_params": {"user_id": scope.users[Role.GUARD].id}, "json": {"siteIds": []}}


async def build_invited_user_request(scope):
    user = await scope.factory.create_user(Role.GUARD, scope.site, password_hash=None)
    return {"path_params": {"user_id": user.id}}


ACCESS_CASES = [
    AccessCase("GET /users/{user_id}", (Role.ADMIN,), build_invited_user_request),
    AccessCase("POST /users/{user_id}/invitation", (Role.ADMIN,), build_invited_user_request),
    AccessCase("DELETE /users/{user_id}/invitation", (Role.ADMIN,), build_invited_user_request),
    AccessCase("GET /me", ALL_ROLES, is_site_scoped=False),
    AccessCase("PATCH /me", ALL_ROLES, build_profile_update, is_site_scoped=False),
    AccessCase("GET /users", (Role.ADMIN,), build_user_list),
    AccessCase("POST /users", (Role.ADMIN,), build_invitation),
    AccessCase("PATCH /users/{user_id}", (Role.ADMIN,), build_user_update),
]
