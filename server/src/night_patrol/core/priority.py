"""Gives an SOS priority. On a busy worker, each of its queries would wait for other requests."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from starlette.types import ASGIApp, Receive, Scope, Send

# An SOS that waits for a lock or for the database delays a routine request by at most this.
MAX_DELAY_SECONDS = 0.1
URGENT_PATH_PREFIX = "/sos"


class PriorityGate:
    """Closed while any urgent work runs in this worker."""

    def __init__(self) -> None:
        self._urgent_count = 0
        self._is_open = asyncio.Event()
        self._is_open.set()

    @contextmanager
    def delay_routine_requests(self) -> Iterator[None]:
        self._urgent_count += 1
        self._is_open.clear()
        try:
            yield
        finally:
            self._urgent_count -= 1
            if not self._urgent_count:
                self._is_open.set()

    async def wait_until_open(self) -> None:
        if self._urgent_count:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._is_open.wait(), MAX_DELAY_SECONDS)


class PriorityMiddleware:
    def __init__(self, app: ASGIApp, gate: PriorityGate) -> None:
        self.app = app
        self.gate = gate

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan" and not scope["path"].startswith(URGENT_PATH_PREFIX):
            await self.gate.wait_until_open()
        await self.app(scope, receive, send)
