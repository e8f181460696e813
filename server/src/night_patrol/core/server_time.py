from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from night_patrol.core.clock import Clock


class ServerTimeMiddleware:
    """Adds `X-Server-Time`, in Unix milliseconds, to every reply but a 500.

    The app corrects its clock with it, and tells this API's replies from a Wi-Fi login page's.
    """

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                milliseconds = int(self.clock().timestamp() * 1000)
                MutableHeaders(scope=message).append("X-Server-Time", str(milliseconds))
            await send(message)

        await self.app(scope, receive, send_with_time if scope["type"] == "http" else send)
