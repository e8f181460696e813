import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import text

from dev.databases import create_temporary_database
from night_patrol.core.database import Base, open_connection
from night_patrol.migrations.runner import upgrade_database

# In the columns of revision 0001, which the models may no longer match.
WITH_RELEASED_SHIFT = """
    WITH guard AS (
        INSERT INTO users (id, name, role, active, created_at)
        VALUES (gen_random_uuid(), 'Amara Okafor', 'guard', true, now()) RETURNING id
    ), site AS (
        INSERT INTO sites (id, name, timezone, created_at)
        VALUES (gen_random_uuid(), 'Mill Court', 'UTC', now()) RETURNING id
    ), shift AS (
        INSERT INTO shifts (id, guard_id, site_id, status, offline, started_at, received_at)
        SELECT gen_random_uuid(), guard.id, site.id, 'active', false, now(), now()
        FROM guard, site RETURNING id, guard_id, site_id
    )
"""
INSERT_RELEASED_PINGS = text(f"""
    {WITH_RELEASED_SHIFT}
    INSERT INTO location_pings (id, guard_id, shift_id, offline, at, received_at, lat, lng)
    SELECT gen_random_uuid(), guard_id, id, false, now(), now(), lat, lng
    FROM shift, (VALUES (51.5, 0.02), (NULL, NULL)) AS position (lat, lng)
""")
INSERT_RELEASED_RESPONSE = text(f"""
    {WITH_RELEASED_SHIFT}
    INSERT INTO emergency_responses
        (id, guard_id, shift_id, site_id, offline, sent_at, received_at, preset, lat, lng)
    SELECT gen_random_uuid(), guard_id, id, site_id, false, now(), now(), 'fire', 51.5, 0.02
    FROM shift
""")


@pytest.fixture
async def released_database_url():
    async with create_temporary_database(revision="0001") as database_url:
        yield database_url


async def run_statement(database_url, statement):
    async with open_connection(database_url) as connection:
        result = await connection.execute(statement)
        await connection.commit()
        return result


async def list_schema_differences(database_url):
    def compare_with_models(connection):
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)

    async with open_connection(database_url) as connection:
        return await connection.run_sync(compare_with_models)


async def test_migrations_match_the_models(database_url):
    assert await list_schema_differences(database_url) == []


async def test_upgrade_from_0001_keeps_the_pings(released_database_url):
    await run_statement(released_database_url, INSERT_RELEASED_PINGS)

    await upgrade_database(released_database_url)

    query = text("SELECT lat, lng FROM location_pings ORDER BY lat")
    rows = await run_statement(released_database_url, query)
    assert rows.all() == [(51.5, 0.02), (None, None)]


async def test_upgrade_from_0001_keeps_a_quick_response(released_database_url):
    await run_statement(released_database_url, INSERT_RELEASED_RESPONSE)

    await upgrade_database(released_database_url)

    query = text("SELECT preset, lat, lng, position_at FROM emergency_responses")
    rows = await run_statement(released_database_url, query)
    assert rows.all() == [("fire", 51.5, 0.02, None)]


async def test_upgrade_replaces_the_index_of_an_interrupted_run(released_database_url):
    statement = text("CREATE INDEX ix_location_pings_trail ON location_pings (at)")
    await run_statement(released_database_url, statement)

    await upgrade_database(released_database_url)

    assert await list_schema_differences(released_database_url) == []
