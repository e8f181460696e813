"""One worker's share of quick talk: its rooms, and the tasks that keep them current."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from itertools import islice
from uuid import UUID

import structlog

from night_patrol.core.context import AppContext, Transaction
from night_patrol.core.errors import DATABASE_ERRORS
from night_patrol.core.notifications import NotificationPublisher, Subscriber
from night_patrol.event_stream.client_socket import READY_FRAME, ClientSocket, CloseCode
from night_patrol.talk import service
from night_patrol.talk.models import TalkChannel, TalkConnection
from night_patrol.talk.room import Participant, Room

logger = structlog.get_logger()

# The rest of the pool stays free for HTTP requests, however many sockets join at once.
MAX_POOLED_CONNECTIONS = 3
RENEWAL_INTERVAL_SECONDS = 5
# Each poll reads the members of every channel that this worker serves.
MEMBER_POLL_INTERVAL_SECONDS = 60
# Reading the members of a thousand channels at once would hold the event loop and a connection.
MAX_CHANNELS_PER_REFRESH = 100


class TalkHub:
    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.publisher = NotificationPublisher(context.settings.database_url)
        self._pool_semaphore = asyncio.Semaphore(MAX_POOLED_CONNECTIONS)
        self._rooms: dict[UUID, Room] = {}
        # The sockets whose connection row is committed, by connection id.
        self._stored_sockets: dict[UUID, ClientSocket] = {}
        # A set that keeps its order, so that the oldest change is refreshed first.
        self._stale_channel_ids: dict[UUID, None] = {}
        self._has_stale_channels = asyncio.Event()

    @asynccontextmanager
    async def run_tasks(self) -> AsyncIterator[None]:
        tasks = [
            asyncio.create_task(self.publisher.publish_forever()),
            asyncio.create_task(self._refresh_presence_forever()),
            asyncio.create_task(self._maintain_connections_forever()),
            asyncio.create_task(self._poll_members_forever()),
        ]
        yield
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        async with self._pool_semaphore, self.context.begin_transaction() as transaction:
            yield transaction

    @asynccontextmanager
    async def join_channel(
        self, site_id: UUID, user_id: UUID, socket: ClientSocket
    ) -> AsyncIterator[Participant]:
        # This frame lasts as long as the socket, so a transaction opened here would stay in memory.
        participant = Participant(await self._get_or_create_channel(site_id), socket)
        connection_id = participant.connection_id
        try:
            with self._enter_room(participant):
                socket.send_frame(READY_FRAME)
                await self._add_connection(participant, user_id)
                self._stored_sockets[connection_id] = socket
                yield participant
        finally:
            self._stored_sockets.pop(connection_id, None)
            # A failed write to the closed socket can cancel this task during the removal.
            await asyncio.shield(self._remove_connection(participant))

    async def maintain_connections(self) -> None:
        """Renew this worker's connections, and remove those that any worker left to expire."""
        sockets = dict(self._stored_sockets)
        async with self.begin_transaction() as transaction:
            expired_ids = await service.renew_connections(transaction, list(sockets))
        for connection_id in expired_ids:
            sockets[connection_id].request_close(CloseCode.RECONNECT)
        async with self.begin_transaction() as transaction:
            await service.remove_expired_connections(transaction)

    def poll_members(self) -> None:
        """A new member who is offline, or a new name, sends no notification."""
        self._invalidate_presence(self._rooms)

    @contextmanager
    def _enter_room(self, participant: Participant) -> Iterator[None]:
        channel = participant.channel
        if channel.id not in self._rooms:
            self._rooms[channel.id] = self._create_room(channel)
        room = self._rooms[channel.id]
        room.participants.add(participant)
        try:
            yield
        finally:
            room.participants.remove(participant)
            if not room.participants:
                self._rooms.pop(channel.id).subscriptions.close()

    def _create_room(self, channel: TalkChannel) -> Room:
        def handle_presence_change(_payload: str) -> None:
            self._invalidate_presence([channel.id])

        room = Room()
        subscribers_by_topic: dict[str, Subscriber] = {
            channel.audio_topic: room.forward_audio,
            channel.speaker_topic: room.forward_speaker,
            channel.presence_topic: handle_presence_change,
        }
        for topic, subscriber in subscribers_by_topic.items():
            room.subscriptions.enter_context(self.context.listener.subscribe(topic, subscriber))
        return room

    async def _get_or_create_channel(self, site_id: UUID) -> TalkChannel:
        async with self.begin_transaction() as transaction:
            return await service.get_or_create_channel(transaction.session, site_id)

    async def _add_connection(self, participant: Participant, user_id: UUID) -> None:
        channel, connection_id = participant.channel, participant.connection_id
        async with self.begin_transaction() as transaction:
            await service.add_connection(transaction, channel, connection_id, user_id)

    async def _remove_connection(self, participant: Participant) -> None:
        is_participant = TalkConnection.id == participant.connection_id
        # After a failure the row expires, because it is no longer renewed.
        with suppress(*DATABASE_ERRORS):
            async with self.begin_transaction() as transaction:
                session = transaction.session
                await service.remove_connections(session, participant.channel, is_participant)

    def _invalidate_presence(self, channel_ids: Iterable[UUID]) -> None:
        self._stale_channel_ids.update(dict.fromkeys(channel_ids))
        if self._stale_channel_ids:
            self._has_stale_channels.set()

    async def _refresh_presence(self) -> None:
        channel_ids = list(islice(self._stale_channel_ids, MAX_CHANNELS_PER_REFRESH))
        for channel_id in channel_ids:
            del self._stale_channel_ids[channel_id]
        if not self._stale_channel_ids:
            self._has_stale_channels.clear()
        async with self.begin_transaction() as transaction:
            members_by_channel = await service.load_members(transaction.session, channel_ids)
        for channel_id, members_json in members_by_channel.items():
            if room := self._rooms.get(channel_id):
                room.send_presence(f'{{"type":"presence","members":{members_json}}}')

    async def _refresh_presence_forever(self) -> None:
        while True:
            await self._has_stale_channels.wait()
            try:
                await self._refresh_presence()
            except Exception:
                logger.exception("talk_presence_failed")

    async def _poll_members_forever(self) -> None:
        while True:
            await asyncio.sleep(MEMBER_POLL_INTERVAL_SECONDS)
            self.poll_members()

    async def _maintain_connections_forever(self) -> None:
        while True:
            await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
            try:
                await self.maintain_connections()
            except Exception:
                logger.exception("talk_maintenance_failed")
