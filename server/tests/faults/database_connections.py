from sqlalchemy import text

from night_patrol.core.database import open_connection


async def drop_database_connections(context):
    await context.engine.dispose()
    async with open_connection(context.settings.database_url) as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid() "
                "AND backend_type = 'client backend'"
            )
        )
