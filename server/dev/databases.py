"""Creates databases on the developer's PostgreSQL, for the dev server, tests and benchmarks."""

import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from pydantic_settings import BaseSettings, SettingsConfigDict

from night_patrol.migrations.runner import upgrade_database

PROJECT_DIRECTORY = Path(__file__).parents[2]


class DevDatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=PROJECT_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://127.0.0.1:5432/night_patrol_dev"


class DatabaseSetupError(Exception):
    """Its message is one line that says what to do."""


def replace_database_name(database_url: str, database_name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}".removesuffix("?")


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(
            replace_database_name(database_url, "postgres"), timeout=5
        )
    except OSError as error:
        raise DatabaseSetupError(
            "PostgreSQL did not answer: start it, or set DATABASE_URL in .env to its address."
        ) from error
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise DatabaseSetupError(
            f"PostgreSQL refused the login ({error}): "
            "set DATABASE_URL in .env to postgresql://USER:PASSWORD@HOST/night_patrol_dev."
        ) from error
    try:
        yield connection
    except asyncpg.InsufficientPrivilegeError as error:
        raise DatabaseSetupError(
            "The role in DATABASE_URL cannot create databases: run ALTER ROLE <role> CREATEDB."
        ) from error
    finally:
        await connection.close()


async def run_database_statement(connection: asyncpg.Connection, template: str, name: str) -> None:
    """DDL takes no parameters, so PostgreSQL quotes `name` into the %I of `template`."""
    await connection.execute(
        await connection.fetchval("SELECT format($1, $2::text)", template, name)
    )


async def prepare_database(database_url: str, revision: str = "head") -> None:
    """Create the database if it is absent, and migrate it."""
    name = urlsplit(database_url).path.removeprefix("/")
    async with connect_to_maintenance_database(database_url) as connection:
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await run_database_statement(connection, "CREATE DATABASE %I", name)
    await upgrade_database(database_url, revision)


@asynccontextmanager
async def create_temporary_database(revision: str = "head") -> AsyncIterator[str]:
    """Yield the URL of a new database that is migrated to `revision`, and drop it afterwards."""
    name = f"night_patrol_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(DevDatabaseSettings().database_url, name)
    await prepare_database(database_url, revision)
    try:
        yield database_url
    finally:
        async with connect_to_maintenance_database(database_url) as connection:
            await run_database_statement(connection, "DROP DATABASE %I WITH (FORCE)", name)
