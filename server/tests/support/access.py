"""Each feature lists its routes in an `access_cases.py`; test_route_access.py runs them."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

from night_patrol.users.models import Role

ALL_ROLES = tuple(Role)
PUBLIC = ()


async def build_empty_request(_scope):
    return {}


@dataclass(frozen=True)
class AccessCase:
    # The method and the path as the OpenAPI document spells them.
    route: str
    allowed_roles: tuple[Role, ...]
    # Takes the scope (factory, clock, site, users by role, shift, checkpoint). Returns
    # `path_params` and httpx arguments for a request that the allowed roles of that site may make.
    build_request: Callable = build_empty_request
    # False when the request names no record of a site, so another site's user may make it too.
    is_site_scoped: bool = True


def collect_access_cases():
    return [
        case
        for path in sorted(Path(__file__).parents[1].glob("*/access_cases.py"))
        for case in import_module(f"tests.{path.parent.name}.access_cases").ACCESS_CASES
    ]
