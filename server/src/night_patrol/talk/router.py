from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket

from night_patrol.auth.caller import Caller
from night_patrol.event_stream.client_socket import ClientSocket, serve_socket
from night_patrol.talk.hub import TalkHub
from night_patrol.talk.schemas import TalkCommand, TalkServerFrame
from night_patrol.talk.transmission import TransmissionHandler


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.talk_hub = TalkHub(app.state.context)
    async with hub.run_tasks():
        yield


router = APIRouter(lifespan=run_hub)
webhooks = APIRouter()


@router.websocket("/talk/{site_id}")
async def serve_talk(websocket: WebSocket, site_id: UUID) -> None:
    hub: TalkHub = websocket.app.state.talk_hub

    async def join_and_handle(socket: ClientSocket, caller: Caller) -> None:
        caller.require_site(site_id)
        async with hub.join_channel(site_id, caller.id, socket) as participant:
            await TransmissionHandler(hub, participant).handle_frames()

    await serve_socket(websocket, hub.context, join_and_handle)


@webhooks.post("talk_server_frame")
def describe_talk_server_frame(frame: TalkServerFrame) -> None:
    """A control frame that the server sends on the `/talk/{siteId}` WebSocket."""


@webhooks.post("talk_command")
def describe_talk_command(command: TalkCommand) -> None:
    """A control frame that the app sends on the `/talk/{siteId}` WebSocket."""
