import pytest

from tests.sos.requests import build_sos_body


@pytest.fixture
def raise_sos(client, clock, guard, site):
    """Posts an SOS that names `site`, and returns the reply's body."""

    async def post_sos(auth=guard, **fields):
        body = build_sos_body(clock, **{"siteId": str(site.id)} | fields)
        response = await client.post("/sos", json=body, auth=auth)
        assert response.is_success, response.text
        return response.json()

    return post_sos


@pytest.fixture
def fetch_alert(client, admin):
    async def get_alert(alert, auth=admin):
        return (await client.get(f"/sos/{alert['id']}", auth=auth)).json()

    return get_alert
