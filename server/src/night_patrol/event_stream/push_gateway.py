from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.core.notifications import publish_notification
from night_patrol.event_stream.schemas import PushMessage


class PushGateway(Protocol):
    async def send(
        self, user_ids: Iterable[UUID], payload: PushMessage, *, session: AsyncSession
    ) -> None:
        """Deliver `payload` to the connected phones of `user_ids` when `session` commits."""


def build_push_topic(user_id: UUID) -> str:
    return f"push:{user_id}"


class EventStreamPushGateway:
    """Reaches each user's `/events` sockets, on whichever worker holds them."""

    async def send(
        self, user_ids: Iterable[UUID], payload: PushMessage, *, session: AsyncSession
    ) -> None:
        topics = [build_push_topic(user_id) for user_id in user_ids]
        await publish_notification(session, topics, payload.model_dump_json())
