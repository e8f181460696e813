import pytest


@pytest.fixture
def post_pings(client, guard):
    async def send_pings(*pings):
        return await client.post("/pings", json={"pings": pings}, auth=guard)

    return send_pings
