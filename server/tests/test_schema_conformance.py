"""Schemathesis over the committed OpenAPI file: no 500, and no reply that breaks the schema."""

import asyncio

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.databases import PROJECT_DIRECTORY
from tests.support.access import collect_access_cases

SCHEMA = schemathesis.openapi.from_path(PROJECT_DIRECTORY / "server" / "openapi.json")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# A random value in one of these would be refused before the route's own logic runs.
REFERENCE_FIELDS = {"qrPayload", "shiftId", "siteId", "siteIds"}


def insert_references(generated_values, valid_values):
    if isinstance(generated_values, dict):
        for name in REFERENCE_FIELDS.intersection(valid_values):
            generated_values[name] = valid_values[name]


def fuzz_route(route, valid_request, base_url, headers):
    method, path = route.split()
    operation = SCHEMA[path][method]
    strategies = [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]
    statuses = []

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=20,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=hypothesis.strategies.one_of(strategies))
    def send_case(case):
        for name, value in valid_request.get("path_params", {}).items():
            case.path_parameters[name] = str(value)
        insert_references(case.body, valid_request.get("json", {}))
        insert_references(case.query, valid_request.get("params", {}))
        response = case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)
        statuses.append(response.status_code)

    send_case()
    return statuses


# The server, in the other thread, calls `random` when it builds a mail.
@pytest.mark.filterwarnings("ignore:Do not use the `random` module")
@pytest.mark.parametrize("case", collect_access_cases(), ids=lambda case: case.route)
async def test_generated_requests_get_documented_replies(start_worker, scope, case):
    worker = await start_worker()
    valid_request = await case.build_request(scope)
    headers = {}
    if case.allowed_roles:
        access_token = scope.users[case.allowed_roles[0]].create_access_token()
        headers["Authorization"] = f"Bearer {access_token}"

    statuses = await asyncio.to_thread(
        fuzz_route, case.route, valid_request, f"http://{worker.address}", headers
    )

    assert max(statuses) < 500
