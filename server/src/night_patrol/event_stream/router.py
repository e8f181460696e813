from fastapi import APIRouter, WebSocket

from night_patrol.auth.caller import Caller
from night_patrol.core.context import Context
from night_patrol.event_stream.client_socket import READY_FRAME, ClientSocket, serve_socket
from night_patrol.event_stream.push_gateway import build_push_topic
from night_patrol.event_stream.schemas import PushMessage

router = APIRouter()
# OpenAPI cannot describe a WebSocket. As webhooks, its frames still reach the app's types.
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
