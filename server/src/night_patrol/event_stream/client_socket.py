"""An authenticated WebSocket, shared by the event stream and quick talk."""

import asyncio
import enum
from collections.abc import Awaitable, Callable
from contextlib import suppress

import structlog
from fastapi import WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from night_patrol.auth.caller import Caller, build_access_topic, load_caller
from night_patrol.auth.tokens import AccessClaims, UnauthenticatedError, decode_access_token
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

    async def write_frames_until_disconnected(self) -> None:
        with suppress(WebSocketDisconnect):
            while True:
                frame = await self._outgoing_frames.get()
                if isinstance(frame, bytes):
                    await self._websocket.send_bytes(frame)
                else:
                    await self._websocket.send_text(frame)
        self.request_close(CloseCode.NORMAL)

    async def send_close_frame(self) -> None:
        websocket = self._websocket
        if WebSocketState.DISCONNECTED in (websocket.client_state, websocket.application_state):
            return
        # A client that stopped reading never takes the close frame.
        with suppress(TimeoutError, WebSocketDisconnect):
            await asyncio.wait_for(websocket.close(self.close_code.result()), CLOSE_TIMEOUT_SECONDS)


SocketHandler = Callable[[ClientSocket, Caller], Awaitable[None]]


async def serve_socket(websocket: WebSocket, context: AppContext, handler: SocketHandler) -> None:
    """Authenticate the first frame, then run `handler` until either side closes.

    `handler` sends READY_FRAME once it has subscribed, or raises ApiError to refuse the caller.
    """
    await websocket.accept()
    socket = ClientSocket(websocket)
    # No task raises for a disconnect. On Python 3.11 the group's exception is in a reference cycle,
    # which would keep the whole socket in memory until the next full garbage collection.
    async with asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(socket.write_frames_until_disconnected()),
            task_group.create_task(socket.send_heartbeats_forever()),
            task_group.create_task(authenticate_and_handle(socket, context, handler)),
        ]
        await socket.close_code
        for task in tasks:
            task.cancel()
    await socket.send_close_frame()


async def authenticate_and_handle(
    socket: ClientSocket, context: AppContext, handler: SocketHandler
) -> None:
    def request_reconnect(_payload: str) -> None:
        socket.request_close(CloseCode.RECONNECT)

    subscribe = context.listener.subscribe
    try:
        claims = await receive_claims(socket, context)
        # Subscribing before access is read leaves no moment in which a change is missed.
        with (
            subscribe(build_access_topic(claims.user_id), request_reconnect),
            subscribe(LISTENER_DISCONNECTED_TOPIC, request_reconnect),
        ):
            await context.listener.connected.wait()
            await handler(socket, await fetch_caller(context, claims))
    except WebSocketDisconnect:
        pass
    except UnauthenticatedError:
        socket.request_close(CloseCode.UNAUTHENTICATED)
    except ApiError:
        socket.request_close(CloseCode.FORBIDDEN)
    except DATABASE_ERRORS as error:
        logger.warning("socket_query_failed", error_type=type(error).__name__)
        socket.request_close(CloseCode.RECONNECT)
    socket.request_close(CloseCode.NORMAL)


async def receive_claims(socket: ClientSocket, context: AppContext) -> AccessClaims:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = AuthenticateFrame.model_validate_json(await socket.receive_frame())
    except (TimeoutError, ValidationError) as error:
        raise UnauthenticatedError("the first frame is missing or is not `authenticate`") from error
    return decode_access_token(frame.access_token, context.settings, context.clock())


async def fetch_caller(context: AppContext, claims: AccessClaims) -> Caller:
    """In its own function, so that the database session is freed while the socket stays open."""
    async with context.begin_transaction() as transaction:
        return await load_caller(transaction, claims)
