import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx
import uvicorn
from websockets.asyncio.client import connect

from night_patrol.core.uvicorn_options import UVICORN_OPTIONS
from tests.support.waiting import wait_until


@dataclass
class LiveServer:
    app: object
    address: str
    client: httpx.AsyncClient

    @asynccontextmanager
    async def open_socket(self, path, access_token):
        """Connect and send the first frame. The server's reply is left to be read."""
        async with connect(f"ws://{self.address}{path}", proxy=None) as socket:
            await socket.send(json.dumps({"type": "authenticate", "accessToken": access_token}))
            yield socket

    @asynccontextmanager
    async def open_ready_socket(self, path, user):
        async with self.open_socket(path, user.create_access_token()) as socket:
            assert await receive_json(socket) == {"type": "ready"}
            yield socket


async def receive_json(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), 10))


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), 10)
    return socket.close_code


@asynccontextmanager
async def run_live_server(app):
    server = uvicorn.Server(uvicorn.Config(app, port=0, **UVICORN_OPTIONS))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    await app.state.context.listener.connected.wait()
    address = f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    try:
        async with httpx.AsyncClient(base_url=f"http://{address}", trust_env=False) as client:
            yield LiveServer(app, address, client)
    finally:
        server.should_exit = True
        await task
