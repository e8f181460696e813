"""What a request or a job works with: the worker's context and one transaction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from night_patrol.core.clock import Clock
from night_patrol.core.notifications import NotificationListener
from night_patrol.core.priority import PriorityGate
from night_patrol.core.settings import Settings
from night_patrol.event_stream.push_gateway import PushGateway
from night_patrol.mail.mailer import Mailer


@dataclass(frozen=True)
class Transaction:
    session: AsyncSession
    now: datetime
    settings: Settings
    push_gateway: PushGateway
    # For reads that run in parallel, after `session` has released its connection.
    engine: AsyncEngine


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    mailer: Mailer
    push_gateway: PushGateway
    engine: AsyncEngine
    listener: NotificationListener
    priority_gate: PriorityGate

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """Commit on exit, or roll back on an exception. The first query takes the connection."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            yield Transaction(session, self.clock(), self.settings, self.push_gateway, self.engine)
            await session.commit()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def begin_request_transaction(context: Context) -> AsyncIterator[Transaction]:
    async with context.begin_transaction() as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a 2xx means that the record is stored.
RequestTransaction = Annotated[Transaction, Depends(begin_request_transaction, scope="function")]
