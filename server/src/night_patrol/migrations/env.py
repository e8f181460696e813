import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import night_patrol
from night_patrol.core.database import Base, open_connection
from night_patrol.core.settings import DatabaseSettings

# Importing a feature's models registers them with Base.metadata.
for models_path in Path(night_patrol.__file__).parent.glob("*/models.py"):
    import_module(f"night_patrol.{models_path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    async with open_connection(DatabaseSettings().database_url) as connection:
        await connection.run_sync(run_migrations)


# runner.py hands in its connection; the `alembic` command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
