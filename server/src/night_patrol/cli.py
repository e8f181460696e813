"""The `night-patrol` console script, for operators."""

import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn

import typer
import uvicorn
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from night_patrol.auth.passwords import hash_password
from night_patrol.auth.schemas import NewPassword
from night_patrol.core.clock import get_system_time
from night_patrol.core.database import open_connection
from night_patrol.core.errors import DATABASE_ERRORS, ApiError
from night_patrol.core.logs import configure_logging
from night_patrol.core.settings import DatabaseSettings, Settings
from night_patrol.core.uvicorn_options import UVICORN_OPTIONS
from night_patrol.migrations.runner import is_schema_current, upgrade_database
from night_patrol.users.models import Role
from night_patrol.users.schemas import UserName, ValidEmail
from night_patrol.users.service import insert_user

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


class NewAdmin(BaseModel):
    email: ValidEmail
    name: UserName
    password: NewPassword


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn a mistake that the operator can fix into one line, without a traceback."""
    try:
        yield
    except ValidationError as error:
        exit_with_error(
            "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )
    except ApiError as error:
        exit_with_error(error.detail)
    except DATABASE_ERRORS as error:
        exit_with_error(f"cannot use the database at DATABASE_URL: {error}")


def require_current_schema(database_url: str) -> None:
    if not asyncio.run(is_schema_current(database_url)):
        exit_with_error("the database schema is not current; run `night-patrol migrate`")


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the schema in DATABASE_URL."""
    with report_errors():
        asyncio.run(upgrade_database(DatabaseSettings().database_url))
    typer.echo("The database schema is current.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the HTTP API and its WebSockets."""
    with report_errors():
        require_current_schema(Settings().database_url)
    configure_logging()
    uvicorn.run(
        "night_patrol.app:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **UVICORN_OPTIONS,
    )


@cli.command("create-admin")
def create_admin(
    email: Annotated[str, typer.Option()],
    name: Annotated[str, typer.Option()],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create an admin, who then invites everyone else from the app."""
    with report_errors():
        database_url = DatabaseSettings().database_url
        require_current_schema(database_url)
        if password_stdin:
            password = sys.stdin.readline().rstrip("\r\n")
        else:
            password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
        admin = NewAdmin(email=email, name=name, password=password)
        asyncio.run(insert_admin(database_url, admin))
    typer.echo(f"Created the admin {admin.email}.")


async def insert_admin(database_url: str, admin: NewAdmin) -> None:
    async with open_connection(database_url) as connection, AsyncSession(connection) as session:
        await insert_user(
            session,
            admin.email,
            admin.name,
            Role.ADMIN,
            password_hash=await hash_password(admin.password),
            created_at=get_system_time(),
        )
        await session.commit()
