from tests.auth.requests import NEW_PASSWORD
from tests.support.access import ALL_ROLES, PUBLIC, AccessCase
from tests.support.factory import PASSWORD


async def build_password_change(_scope):
    return {"json": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}}


ACCESS_CASES = [
    AccessCase("POST /auth/password", ALL_ROLES, build_password_change, is_site_scoped=False),
    AccessCase("POST /auth/password-resets", PUBLIC),
    AccessCase("POST /auth/login", PUBLIC),
    AccessCase("POST /auth/refresh", PUBLIC),
    AccessCase("POST /auth/logout", PUBLIC),
    AccessCase("POST /auth/password-resets/confirm", PUBLIC),
]
