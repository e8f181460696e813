"""A batch that is in flight while its guard is erased."""

import asyncio

from sqlalchemy import select

from night_patrol.pings.models import LocationPing
from night_patrol.shifts.models import Shift
from night_patrol.users.erasure import erase_user
from night_patrol.users.models import User
from tests.pings.requests import build_ping
from tests.support.locks import count_blocked_statements
from tests.support.patrol_records import create_ended_shift
from tests.support.waiting import wait_until


async def erase_guard(context, guard):
    async with context.begin_transaction() as transaction:
        await erase_user(transaction, await transaction.session.get_one(User, guard.id))


async def test_batch_that_starts_during_the_erasure_is_not_stored(
    post_pings, context, factory, guard, shift
):
    async with context.begin_transaction() as transaction:
        await erase_user(transaction, await transaction.session.get_one(User, guard.id))
        batch = asyncio.create_task(post_pings(build_ping(shift)))
        await wait_until(lambda: count_blocked_statements(context))

    assert (await batch).status_code == 401
    assert await factory.count_records(LocationPing) == 0


async def test_batch_that_starts_before_the_erasure_is_erased(
    post_pings, context, factory, guard, site, clock
):
    shift = await create_ended_shift(factory, guard, site, clock.now, clock.now)
    ping = build_ping(shift)

    async def is_erasure_finished_or_blocked():
        return erasure.done() or await count_blocked_statements(context) == 2

    async with context.begin_transaction() as transaction:
        # The batch's foreign key check waits for this lock. The erasure does not need it.
        await transaction.session.execute(select(Shift).with_for_update())
        batch = asyncio.create_task(post_pings(ping))
        await wait_until(lambda: count_blocked_statements(context))
        erasure = asyncio.create_task(erase_guard(context, guard))
        await wait_until(is_erasure_finished_or_blocked)
    await asyncio.gather(batch, erasure)

    assert await factory.count_records(LocationPing) == 0
