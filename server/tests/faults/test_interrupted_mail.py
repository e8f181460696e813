import asyncio

import pytest
from pydantic import AnyUrl

from tests.sos.requests import build_sos_body
from tests.support.waiting import wait_until


@pytest.fixture
async def silent_smtp_server():
    """Accepts connections and never greets. Yields its URL and the connections."""
    connections = []
    server = await asyncio.start_server(lambda _, writer: connections.append(writer), "127.0.0.1")
    yield AnyUrl(f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"), connections
    for connection in connections:
        connection.close()
    server.close()


async def test_sos_mail_is_sent_after_a_kill_between_commit_and_send(
    start_process, process_client, silent_smtp_server, mailbox, clock, admin, guard
):
    silent_url, connections = silent_smtp_server
    server = await start_process(smtp_url=silent_url)
    await process_client.post("/sos", json=build_sos_body(clock), auth=guard)
    await wait_until(lambda: connections)

    await server.kill_workers()
    await start_process()

    await wait_until(lambda: mailbox.messages)
    assert [message["To"] for message in mailbox.messages] == [admin.email]
