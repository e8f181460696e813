from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from night_patrol.core.database import open_connection


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "night_patrol:migrations")
    return config


async def upgrade_database(database_url: str, revision: str = "head") -> None:
    def run_upgrade(connection: Connection) -> None:
        command.upgrade(build_alembic_config(connection), revision)

    async with open_connection(database_url) as connection:
        await connection.run_sync(run_upgrade)


async def is_schema_current(database_url: str) -> bool:
    def compare_revisions(connection: Connection) -> bool:
        head = ScriptDirectory.from_config(build_alembic_config(connection)).get_current_head()
        return MigrationContext.configure(connection).get_current_revision() == head

    async with open_connection(database_url) as connection:
        return await connection.run_sync(compare_revisions)
