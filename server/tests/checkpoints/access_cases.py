from night_patrol.users.models import Role
from tests.sites.access_cases import build_site_request
from tests.support.access import ALL_ROLES, AccessCase


async def build_checkpoint_creation(scope):
    return {"path_params": {"site_id": scope.site.id}, "json": {"name": "Car park"}}


async def build_checkpoint_request(scope):
    return {"path_params": {"checkpoint_id": scope.checkpoint.id}}


async def build_checkpoint_update(scope):
    return {"path_params": {"checkpoint_id": scope.checkpoint.id}, "json": {"name": "Car park"}}


ACCESS_CASES = [
    AccessCase("GET /sites/{site_id}/checkpoints", ALL_ROLES, build_site_request),
    AccessCase("POST /sites/{site_id}/checkpoints", (Role.ADMIN,), build_checkpoint_creation),
    AccessCase("PATCH /checkpoints/{checkpoint_id}", (Role.ADMIN,), build_checkpoint_update),
    AccessCase("DELETE /checkpoints/{checkpoint_id}", (Role.ADMIN,), build_checkpoint_request),
    AccessCase(
        "POST /checkpoints/{checkpoint_id}/replace-code", (Role.ADMIN,), build_checkpoint_request
    ),
]
