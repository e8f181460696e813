from sqlalchemy import event


async def count_queries(engine, awaitable):
    """The number of SQL statements that `engine` runs while `awaitable` completes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        await awaitable
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)
