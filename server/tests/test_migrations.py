from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from night_patrol.core.database import Base, open_connection


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_match_the_models(database_url):
    async with open_connection(database_url) as connection:
        assert await connection.run_sync(list_schema_differences) == []
