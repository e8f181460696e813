import enum
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from functools import partial
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import DateTime, Double, Enum, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
# Without it, a query on a connection that the network dropped would wait about 15 minutes.
QUERY_TIMEOUT_SECONDS = 30

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        # Text with a CHECK constraint, which a migration can change inside its transaction.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            create_constraint=True,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_engine(
    database_url: str, query_timeout_seconds: float | None = QUERY_TIMEOUT_SECONDS
) -> AsyncEngine:
    # asyncpg parses database_url itself, so libpq parameters such as sslmode work.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(
            asyncpg.connect,
            database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=query_timeout_seconds,
            # Compiling a short query whose row count is overestimated takes up to 400 ms.
            server_settings={"jit": "off"},
        ),
        hide_parameters=True,
        pool_size=15,
        # An overflow connection is closed after each use, so a burst would reconnect constantly.
        max_overflow=0,
        # The most recently used connection already holds the prepared statements.
        pool_use_lifo=True,
    )


@asynccontextmanager
async def connect_in_autocommit(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    """For statements that are each atomic, to which BEGIN and COMMIT would add two round trips."""
    async with engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[AsyncConnection]:
    """A connection for a command that runs outside the application. The caller commits."""
    engine = create_engine(database_url, query_timeout_seconds=None)
    try:
        async with engine.connect() as connection:
            yield connection
    finally:
        await engine.dispose()
