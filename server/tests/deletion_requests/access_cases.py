from night_patrol.deletion_requests.models import DeletionRequest
from night_patrol.users.models import Role
from tests.support.access import ALL_ROLES, PUBLIC, AccessCase


async def build_creation(scope):
    await scope.factory.create_user(Role.ADMIN, scope.site)
    return {}


async def build_decision(scope):
    request = await scope.factory.insert_record(
        DeletionRequest(user_id=scope.users[Role.GUARD].id, requested_at=scope.clock.now)
    )
    return {"path_params": {"request_id": request.id}, "json": {"reason": "An open inquiry"}}


ACCESS_CASES = [
    AccessCase("POST /deletion-requests", ALL_ROLES, build_creation, is_site_scoped=False),
    AccessCase("GET /deletion-requests", ALL_ROLES, is_site_scoped=False),
    AccessCase("POST /deletion-requests/{request_id}/approve", (Role.ADMIN,), build_decision),
    AccessCase("POST /deletion-requests/{request_id}/reject", (Role.ADMIN,), build_decision),
    AccessCase("POST /deleted-accounts/lookup", PUBLIC),
]
