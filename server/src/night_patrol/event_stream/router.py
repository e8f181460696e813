from fastapi import APIRouter, WebSocket

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Context
from night_patrol.event_stream.client_socket import READY_FRAME, ClientSocket, serve_socket
from night_patrol.event_stream.push_gateway import build_push_topic
from night_patrol.event_stream.schemas import PushMessage
from night_patrol.talk.schemas import TalkCommand, TalkServerFrame

router = APIRouter()
webhooks = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    async def forward_pushes(socket: ClientSocket, caller: Caller) -> None:
        with context.listener.subscribe(build_push_topic(caller.id), socket.send_frame):
            socket.send_frame(READY_FRAME)
            while True:
                await socket.receive_frame()

    await serve_socket(websocket, context, forward_pushes)


@webhooks.post("push")
def describe_push(message: PushMessage) -> None:
    """A frame that the server sends on the `/events` WebSocket."""


@webhooks.post("talk_server_frame")
def describe_talk_server_frame(frame: TalkServerFrame) -> None:
    """A control frame that the server sends on the `/talk/{siteId}` WebSocket."""


@webhooks.post("talk_command")
def describe_talk_command(command: TalkCommand) -> None:
    """A control frame that the app sends on the `/talk/{siteId}` WebSocket."""
