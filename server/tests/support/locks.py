from sqlalchemy import text

COUNT_BLOCKED_STATEMENTS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def count_blocked_statements(context):
    async with context.engine.connect() as connection:
        return await connection.scalar(COUNT_BLOCKED_STATEMENTS)
