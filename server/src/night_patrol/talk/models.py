from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from night_patrol.core.database import Base, PrimaryKey


class TalkChannel(Base):
    """Created when the first member joins. Its row lock serializes changes to its connections."""

    __tablename__ = "talk_channels"

    id: Mapped[PrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), unique=True)
    # The prefix of the channel's notification topics.
    room_name: Mapped[str]

    @property
    def audio_topic(self) -> str:
        return f"{self.room_name}:audio"

    @property
    def presence_topic(self) -> str:
        return f"{self.room_name}:presence"

    @property
    def speaker_topic(self) -> str:
        return f"{self.room_name}:speaker"


class TalkConnection(Base):
    """One open socket. Its worker renews `expires_at`, so a crashed worker's rows expire."""

    __tablename__ = "talk_connections"
    __table_args__ = (
        Index(
            "uq_talk_connections_speaker",
            "channel_id",
            unique=True,
            postgresql_where=text("is_speaking"),
        ),
    )

    id: Mapped[PrimaryKey]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("talk_channels.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_speaking: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]
