from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.event_stream.schemas import PushMessage


class FakePushGateway:
    """Records each send and delivers nothing."""

    def __init__(self) -> None:
        self.sends: list[tuple[set[UUID], PushMessage]] = []

    async def send(
        self, user_ids: Iterable[UUID], payload: PushMessage, *, session: AsyncSession
    ) -> None:
        self.sends.append((set(user_ids), payload))

    def get_messages(self, user_id: UUID) -> list[PushMessage]:
        return [payload for user_ids, payload in self.sends if user_id in user_ids]
