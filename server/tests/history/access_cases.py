from night_patrol.users.models import Role
from tests.support.access import AccessCase

ACCESS_CASES = [AccessCase("GET /history", (Role.GUARD,), is_site_scoped=False)]
