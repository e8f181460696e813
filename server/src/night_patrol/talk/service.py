"""Presence and the active speaker. They live in PostgreSQL, so that all workers agree."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    delete,
    exists,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.core.context import Transaction
from night_patrol.core.notifications import publish_notification
from night_patrol.sites.models import SiteMembership
from night_patrol.talk.models import TalkChannel, TalkConnection
from night_patrol.talk.schemas import TalkSpeaker, TalkSpeakerFrame
from night_patrol.users.models import CAN_SIGN_IN, NAME_ORDER, User

CONNECTION_TTL = timedelta(seconds=15)


async def get_or_create_channel(session: AsyncSession, site_id: UUID) -> TalkChannel:
    await session.execute(
        insert(TalkChannel)
        .values(site_id=site_id, room_name=f"talk:{site_id}")
        .on_conflict_do_nothing()
    )
    return (await session.scalars(select(TalkChannel).filter_by(site_id=site_id))).one()


async def add_connection(
    transaction: Transaction, channel: TalkChannel, connection_id: UUID, user_id: UUID
) -> None:
    session = transaction.session
    await lock_channel(session, channel)
    session.add(
        TalkConnection(
            id=connection_id,
            channel_id=channel.id,
            user_id=user_id,
            expires_at=transaction.now + CONNECTION_TTL,
        )
    )
    await publish_notification(session, [channel.presence_topic])
    # The new socket learns the speaker from a notification, in order with later changes.
    await publish_speaker(session, channel)


async def remove_connections(
    session: AsyncSession, channel: TalkChannel, condition: ColumnElement[bool]
) -> None:
    await lock_channel(session, channel)
    speaking_flags = await session.scalars(
        delete(TalkConnection)
        .where(TalkConnection.channel_id == channel.id, condition)
        .returning(TalkConnection.is_speaking)
    )
    if any(speaking_flags):
        await publish_speaker(session, channel)
    await publish_notification(session, [channel.presence_topic])


async def renew_connections(transaction: Transaction, connection_ids: list[UUID]) -> Sequence[UUID]:
    """Return the ids that no longer have a row."""
    # One array in and usually no row out, because a worker holds thousands of connections.
    requested_ids = select(func.unnest(literal(connection_ids, ARRAY(Uuid))))
    renewed = (
        update(TalkConnection)
        .where(TalkConnection.id.in_(requested_ids))
        .values(expires_at=transaction.now + CONNECTION_TTL)
        .returning(TalkConnection.id)
        .cte()
    )
    return (await transaction.session.scalars(requested_ids.except_(select(renewed.c.id)))).all()


async def remove_expired_connections(transaction: Transaction) -> None:
    is_expired = TalkConnection.expires_at <= transaction.now
    channels = await transaction.session.scalars(
        select(TalkChannel)
        .where(exists().where(TalkConnection.channel_id == TalkChannel.id, is_expired))
        # Every worker locks in this order.
        .order_by(TalkChannel.id)
    )
    for channel in channels.all():
        await remove_connections(transaction.session, channel, is_expired)


async def acquire_channel(session: AsyncSession, channel: TalkChannel, connection_id: UUID) -> bool:
    """Make the connection the speaker, unless the channel has one."""
    await lock_channel(session, channel)
    has_speaker = exists().where(
        TalkConnection.channel_id == channel.id, TalkConnection.is_speaking
    )
    if await session.scalar(select(has_speaker)):
        return False
    return await set_speaking(session, channel, connection_id, is_speaking=True)


async def release_channel(session: AsyncSession, channel: TalkChannel, connection_id: UUID) -> None:
    await lock_channel(session, channel)
    await set_speaking(session, channel, connection_id, is_speaking=False)


async def set_speaking(
    session: AsyncSession, channel: TalkChannel, connection_id: UUID, *, is_speaking: bool
) -> bool:
    """Return False if the connection has expired."""
    updated_id = await session.scalar(
        update(TalkConnection)
        .where(TalkConnection.id == connection_id)
        .values(is_speaking=is_speaking)
        .returning(TalkConnection.id)
    )
    await publish_speaker(session, channel)
    return updated_id is not None


async def publish_speaker(session: AsyncSession, channel: TalkChannel) -> None:
    """The payload is the speaker's connection id, which may be empty, a space and the frame."""
    result = await session.execute(
        select(TalkConnection.id, User.id, User.name)
        .join(User)
        .where(TalkConnection.channel_id == channel.id, TalkConnection.is_speaking)
    )
    if row := result.first():
        connection_id, user_id, name = row
        frame = TalkSpeakerFrame(speaker=TalkSpeaker(id=user_id, name=name))
        payload = f"{connection_id} {frame.model_dump_json()}"
    else:
        payload = f" {TalkSpeakerFrame(speaker=None).model_dump_json()}"
    await publish_notification(session, [channel.speaker_topic], payload)


async def lock_channel(session: AsyncSession, channel: TalkChannel) -> None:
    await session.execute(
        select(TalkChannel.id).filter_by(id=channel.id).with_for_update(key_share=True)
    )


async def load_members(session: AsyncSession, channel_ids: Sequence[UUID]) -> dict[UUID, str]:
    """Each channel's current members who can sign in, as a JSON array of TalkMember.

    PostgreSQL builds the text, so an unchanged channel costs the worker one string comparison.
    """
    is_online = exists().where(
        TalkConnection.channel_id == TalkChannel.id, TalkConnection.user_id == User.id
    )
    member = func.json_build_object(
        "id", User.id, "name", User.name, "role", User.role, "isOnline", is_online
    )
    members_json = func.json_agg(aggregate_order_by(member, *NAME_ORDER)).cast(Text)
    rows = await session.execute(
        select(TalkChannel.id, members_json)
        .join(SiteMembership, SiteMembership.site_id == TalkChannel.site_id)
        .join(User, User.id == SiteMembership.user_id)
        .where(TalkChannel.id.in_(channel_ids), SiteMembership.is_current, CAN_SIGN_IN)
        .group_by(TalkChannel.id)
    )
    return dict(rows.all())
