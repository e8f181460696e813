import pytest

from night_patrol.users.models import Role
from tests.support.access import collect_access_cases

CASES = collect_access_cases()
PROTECTED_CASES = [case for case in CASES if case.allowed_roles]
ALLOWED_PAIRS = [(case, role) for case in PROTECTED_CASES for role in case.allowed_roles]
FORBIDDEN_PAIRS = [
    (case, role) for case in PROTECTED_CASES for role in Role if role not in case.allowed_roles
]
SITE_SCOPED_PAIRS = [(case, role) for case, role in ALLOWED_PAIRS if case.is_site_scoped]


def format_test_id(value):
    return getattr(value, "route", value)


async def send_request(client, case, scope, user):
    method, path = case.route.split()
    arguments = await case.build_request(scope)
    url = path.format(**arguments.pop("path_params", {}))
    return await client.request(method, url, auth=user, **arguments)


def test_every_route_has_an_access_case(app):
    routes = [
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    ]

    assert sorted(case.route for case in CASES) == sorted(routes)


@pytest.mark.parametrize(("case", "role"), ALLOWED_PAIRS, ids=format_test_id)
async def test_allowed_role_succeeds(client, scope, case, role):
    response = await send_request(client, case, scope, scope.users[role])

    assert response.is_success, response.text


@pytest.mark.parametrize("case", PROTECTED_CASES, ids=format_test_id)
async def test_request_without_token_is_unauthenticated(client, scope, case):
    response = await send_request(client, case, scope, None)

    assert response.status_code == 401


@pytest.mark.parametrize(("case", "role"), FORBIDDEN_PAIRS, ids=format_test_id)
async def test_wrong_role_is_forbidden(client, scope, case, role):
    response = await send_request(client, case, scope, scope.users[role])

    assert response.status_code == 403


@pytest.mark.parametrize(("case", "role"), SITE_SCOPED_PAIRS, ids=format_test_id)
async def test_user_of_another_site_gets_not_found(client, factory, scope, case, role):
    outsider = await factory.create_user(role, await factory.create_site())

    response = await send_request(client, case, scope, outsider)

    assert response.status_code == 404
