import asyncio
from uuid import uuid4

from sqlalchemy import delete, select

from night_patrol.event_stream.client_socket import CloseCode
from night_patrol.talk import service
from night_patrol.talk.hub import MAX_POOLED_CONNECTIONS
from night_patrol.talk.models import TalkChannel, TalkConnection
from night_patrol.users.models import Role
from tests.support.live_server import wait_for_close_code
from tests.support.waiting import wait_until


async def add_unrenewed_speaker(context, site, user):
    """The row that a worker leaves when it crashes."""
    connection_id = uuid4()
    async with context.begin_transaction() as transaction:
        channel = await service.get_or_create_channel(transaction.session, site.id)
        await service.add_connection(transaction, channel, connection_id, user.id)
        await service.acquire_channel(transaction.session, channel, connection_id)


async def test_members_are_listed_by_name_with_presence(admin, guard, speaker):
    assert speaker.members == [
        {"id": str(guard.id), "name": "Amara Okafor", "role": "guard", "isOnline": True},
        {"id": str(admin.id), "name": "Daniel Reyes", "role": "admin", "isOnline": False},
    ]


async def test_order_of_members_ignores_case(join_channel, worker, factory, site, secretary):
    await factory.create_user(Role.GUARD, site, name="de Vries")

    client = await join_channel(worker, secretary)

    assert [member["name"] for member in client.members] == ["de Vries", "Mei Chen"]


async def test_users_who_cannot_sign_in_are_not_listed(join_channel, worker, factory, site, guard):
    await factory.create_user(Role.GUARD, site, active=False)
    await factory.create_user(Role.GUARD, site, password_hash=None)

    client = await join_channel(worker, guard)

    assert [member["name"] for member in client.members] == ["Amara Okafor"]


async def test_joining_shows_on_another_worker(speaker, listener):
    await wait_until(lambda: speaker.online_names == ["Amara Okafor", "Mei Chen"])


async def test_leaving_shows_on_another_worker(speaker, listener):
    await speaker.socket.close()

    await wait_until(lambda: listener.online_names == ["Mei Chen"])


async def test_new_member_is_listed_after_a_poll(worker, speaker, factory, site):
    await factory.create_user(Role.GUARD, site)

    worker.app.state.talk_hub.poll_members()

    await wait_until(lambda: len(speaker.members) == 2)


async def test_simultaneous_first_joins_create_one_channel(
    join_channel, worker, second_worker, guard, secretary, factory
):
    await asyncio.gather(join_channel(worker, guard), join_channel(second_worker, secretary))

    assert await factory.count_records(TalkChannel) == 1


async def test_crashed_workers_speaker_expires(
    second_worker, listener, context, clock, site, guard
):
    await add_unrenewed_speaker(context, site, guard)
    await wait_until(lambda: listener.speaker and "Amara Okafor" in listener.online_names)

    clock.advance_time(seconds=15)
    await second_worker.app.state.talk_hub.maintain_connections()

    await wait_until(lambda: listener.speaker is None and listener.online_names == ["Mei Chen"])


async def test_socket_whose_row_expired_is_told_to_reconnect(worker, speaker, context):
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(delete(TalkConnection))

    await worker.app.state.talk_hub.maintain_connections()

    assert await wait_for_close_code(speaker.socket) == CloseCode.RECONNECT


async def test_user_of_another_site_cannot_join(worker, factory, site):
    outsider = await factory.create_user(Role.ADMIN, await factory.create_site())

    async with worker.open_socket(f"/talk/{site.id}", outsider.create_access_token()) as socket:
        assert await wait_for_close_code(socket) == CloseCode.FORBIDDEN


async def test_invalid_token_cannot_join(worker, site):
    async with worker.open_socket(f"/talk/{site.id}", "not-a-token") as socket:
        assert await wait_for_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_removal_from_the_site_closes_the_socket(speaker, client, admin, guard):
    await client.patch(f"/users/{guard.id}", json={"siteIds": []}, auth=admin)

    assert await wait_for_close_code(speaker.socket) == CloseCode.RECONNECT


async def test_waiting_sockets_hold_no_pooled_connection(worker, speaker):
    await speaker.start_transmission()

    await wait_until(lambda: worker.app.state.context.engine.pool.checkedout() == 0)


async def test_blocked_commands_do_not_exhaust_the_connection_pool(
    join_channel, worker, guard, context
):
    pool = worker.app.state.context.engine.pool
    clients = [await join_channel(worker, guard) for _ in range(16)]

    async with context.begin_transaction() as transaction:
        await transaction.session.execute(select(TalkChannel).with_for_update())
        for client in clients:
            await client.socket.send('{"type":"start_transmission"}')
        await wait_until(lambda: pool.checkedout() >= MAX_POOLED_CONNECTIONS)
        response = await worker.client.get("/me", auth=guard)

    assert response.status_code == 200
