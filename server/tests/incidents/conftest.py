from functools import partial

import pytest

from tests.incidents.requests import build_incident_body, insert_incident


@pytest.fixture
def insert_report(context, guard, site):
    return partial(insert_incident, context, guard, site)


@pytest.fixture
def post_report(client, guard, site):
    async def send_report(**fields):
        return await client.post("/incidents", json=build_incident_body(site, **fields), auth=guard)

    return send_report
