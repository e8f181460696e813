"""An authenticated WebSocket, shared by the event stream and quick talk."""

import asyncio
import enum
from collections.abc import Awaitable, Callable
from contextlib import ExitStack, suppress

import structlog
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from night_patrol.auth.caller import Caller, build_access_topic, load_caller
from night_patrol.auth.tokens import decode_access_token
from night_patrol.core.context import AppContext
from night_patrol.core.errors import DATABASE_ERRORS, ApiError
from night_patrol.core.notifications import LISTENER_DISCONNECTED_TOPIC
from night_patrol.event_stream.schemas import AuthenticateFrame

logger = structlog.get_logger()

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 25
MAX_BUFFERED_FRAMES = 128
READY_FRAME = '{"type":"ready"}'
HEARTBEAT_FRAME = '{"type":"heartbeat"}'

Frame = str | bytes


class CloseCode(enum.IntEnum):
    NORMAL = 1000
    INVALID_FRAME = 1007
    # The client may have missed frames, or its access changed. It reconnects and refetches.
    RECONNECT = 1012
    UNAUTHENTICATED = 4401
    FORBIDDEN = 4403


class ClientSocket:
    """Buffers outgoing frames, so a client that stops reading delays nobody else."""

    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket
        self._outgoing_frames: asyncio.Queue[Frame] = asyncio.Queue(MAX_BUFFERED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def send_frame(self, frame: Frame) -> None:
        if self._outgoing_frames.full():
            self.request_close(CloseCode.RECONNECT)
        else:
            self._outgoing_frames.put_nowait(frame)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)

    async def receive_frame(self) -> Frame:
        """Raise WebSocketDisconnect when the client has gone."""
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        frame: Frame = message["text"] if message.get("bytes") is None else message["bytes"]
        return frame

    async def send_heartbeats_forever(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            self.send_frame(HEARTBEAT_FRAME)

    async def write_frames_forever(self) -> None:
        while True:
            frame = await self._outgoing_frames.get()
            if isinstance(frame, bytes):
                await self._websocket.send_bytes(frame)
            else:
                await self._websocket.send_text(frame)


SocketHandler = Callable[[ClientSocket, Caller], Awaitable[None]]


async def serve_socket(websocket: WebSocket, context: AppContext, handler: SocketHandler) -> None:
    """Authenticate the first frame, then run `handler` until either side closes.

    `handler` sends READY_FRAME once it has subscribed, or raises ApiError to refuse the caller.
    """
    await websocket.accept()
    socket = ClientSocket(websocket)
    try:
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(socket.write_frames_forever()),
                task_group.create_task(socket.send_heartbeats_forever()),
                task_group.create_task(authenticate_and_handle(socket, context, handler)),
            ]
            await socket.close_code
            for task in tasks:
                task.cancel()
    except* WebSocketDisconnect:
        pass
    else:
        # A client that stopped reading never takes the close frame.
        with suppress(TimeoutError, WebSocketDisconnect):
            await asyncio.wait_for(
                websocket.close(socket.close_code.result()), CLOSE_TIMEOUT_SECONDS
            )


async def authenticate_and_handle(
    socket: ClientSocket, context: AppContext, handler: SocketHandler
) -> None:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = AuthenticateFrame.model_validate_json(await socket.receive_frame())
        claims = decode_access_token(frame.access_token, context.settings, context.clock())
    except (ApiError, TimeoutError, ValidationError):
        socket.request_close(CloseCode.UNAUTHENTICATED)
        return

    def request_reconnect(_payload: str) -> None:
        socket.request_close(CloseCode.RECONNECT)

    with ExitStack() as subscriptions:
        # Subscribing before access is read leaves no moment in which a change is missed.
        for topic in (build_access_topic(claims.user_id), LISTENER_DISCONNECTED_TOPIC):
            subscriptions.enter_context(context.listener.subscribe(topic, request_reconnect))
        await context.listener.connected.wait()
        try:
            async with context.begin_transaction() as transaction:
                caller = await load_caller(transaction, claims)
            await handler(socket, caller)
        except ApiError as error:
            is_unauthenticated = error.status_code == 401
            socket.request_close(
                CloseCode.UNAUTHENTICATED if is_unauthenticated else CloseCode.FORBIDDEN
            )
        except DATABASE_ERRORS as error:
            logger.warning("socket_query_failed", error_type=type(error).__name__)
            socket.request_close(CloseCode.RECONNECT)
    socket.request_close(CloseCode.NORMAL)
