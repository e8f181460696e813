import pytest


@pytest.mark.parametrize("path", ["/health", "/missing"])
async def test_reply_carries_the_server_time(client, clock, path):
    response = await client.get(path)

    assert int(response.headers["X-Server-Time"]) == clock.now.timestamp() * 1000


async def test_unknown_path_has_the_error_shape(client):
    assert (await client.get("/missing")).json()["errorCode"] == "not_found"


async def test_body_past_the_limit_is_refused_with_the_limit(client):
    response = await client.post("/auth/login", json={"email": "x" * 1024 * 1024})

    assert (response.status_code, response.json()["message"]) == (413, "body exceeds 1048576 bytes")


async def test_body_with_no_declared_length_is_refused_at_the_limit(client):
    async def generate_endless_body():
        while True:
            yield bytes(64 * 1024)

    response = await client.post("/auth/login", content=generate_endless_body())

    assert (response.status_code, response.json()["message"]) == (413, "body exceeds 1048576 bytes")


async def test_invalid_json_is_refused(client):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/login", content="{", headers=headers)

    assert response.status_code == 422
