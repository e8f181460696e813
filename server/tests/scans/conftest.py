import pytest

from tests.scans.requests import build_scan_body


@pytest.fixture
def post_scan(client, guard, shift, checkpoint):
    async def send_scan(**fields):
        body = build_scan_body(shift, checkpoint, **fields)
        return await client.post("/scans", json=body, auth=guard)

    return send_scan
