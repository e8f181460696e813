"""PostgreSQL LISTEN/NOTIFY, which carries messages between workers and machines."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager, suppress

import asyncpg
import structlog
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.core.database import CONNECT_TIMEOUT_SECONDS
from night_patrol.core.errors import DATABASE_ERRORS

logger = structlog.get_logger()

CHANNEL = "night_patrol"
PROBE_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5

# Dispatched inside a worker when its connection is lost: its subscribers may miss messages.
LISTENER_DISCONNECTED_TOPIC = "listener_disconnected"

NOTIFY_QUERY = select(
    func.pg_notify(CHANNEL, func.unnest(bindparam("messages", type_=ARRAY(Text))).column_valued())
)

Subscriber = Callable[[str], None]


async def publish_notification(
    session: AsyncSession, topics: Iterable[str], payload: str = ""
) -> None:
    """Deliver `payload` to every worker's subscribers of `topics` when `session` commits.

    A topic has no space. One topic and the payload together must be under 8,000 bytes.
    """
    messages = [f"{topic} {payload}" for topic in topics]
    await session.execute(NOTIFY_QUERY, {"messages": messages})


class NotificationPublisher:
    """Publishes a stream of notifications in order, on one connection outside the pool.

    Whatever is enqueued during one round trip goes in the next. A batch that fails is dropped.
    """

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._connection: asyncpg.Connection[asyncpg.Record] | None = None
        self._messages: list[str] = []
        self._has_messages = asyncio.Event()
        self._batch_finished = asyncio.Event()

    def enqueue_notification(self, topic: str, payload: str) -> asyncio.Event:
        """Return an event that is set once the notification has been committed or dropped."""
        self._messages.append(f"{topic} {payload}")
        self._has_messages.set()
        return self._batch_finished

    async def publish_forever(self) -> None:
        try:
            while True:
                await self._has_messages.wait()
                self._has_messages.clear()
                messages, self._messages = self._messages, []
                batch_finished, self._batch_finished = self._batch_finished, asyncio.Event()
                await self._publish_batch(messages)
                batch_finished.set()
        finally:
            self._close_connection()

    async def _publish_batch(self, messages: list[str]) -> None:
        try:
            if self._connection is None or self._connection.is_closed():
                self._connection = await asyncpg.connect(
                    self._database_url, timeout=CONNECT_TIMEOUT_SECONDS
                )
            await self._connection.execute(
                "SELECT pg_notify($1, message) FROM unnest($2::text[]) AS message",
                CHANNEL,
                messages,
                timeout=CONNECT_TIMEOUT_SECONDS,
            )
        except (*DATABASE_ERRORS, asyncpg.InterfaceError) as error:
            logger.warning("publisher_failed", error_type=type(error).__name__)
            self._close_connection()

    def _close_connection(self) -> None:
        if self._connection is not None:
            self._connection.terminate()


class NotificationListener:
    """Holds one connection outside the pool and dispatches notifications by topic."""

    def __init__(self, database_url: str) -> None:
        self.connected = asyncio.Event()
        self._database_url = database_url
        self._subscribers: defaultdict[str, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def subscribe(self, topic: str, subscriber: Subscriber) -> Iterator[None]:
        self._subscribers[topic].add(subscriber)
        try:
            yield
        finally:
            self._subscribers[topic].remove(subscriber)
            if not self._subscribers[topic]:
                del self._subscribers[topic]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (*DATABASE_ERRORS, asyncpg.InterfaceError) as error:
                logger.warning("listener_failed", error_type=type(error).__name__)
            self.connected.clear()
            self._dispatch_message(LISTENER_DISCONNECTED_TOPIC)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._database_url, timeout=CONNECT_TIMEOUT_SECONDS)
        terminated = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _connection: terminated.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            self.connected.set()
            while not terminated.is_set():
                # A query detects a connection that the network dropped without a reset.
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), PROBE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, message: object
    ) -> None:
        self._dispatch_message(str(message))

    def _dispatch_message(self, message: str) -> None:
        topic, _, payload = message.partition(" ")
        for subscriber in tuple(self._subscribers.get(topic, ())):
            subscriber(payload)
