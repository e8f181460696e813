"""The development server: the API with a local mailbox and demo data."""

import asyncio
import logging
import signal
import sys
from contextlib import AsyncExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from dev.databases import (
    DatabaseSetupError,
    DevDatabaseSettings,
    create_temporary_database,
    prepare_database,
)
from dev.demo_data.seed import seed_demo_data
from dev.mailbox import Mailbox, get_message_body, run_mailbox
from dev.settings import build_dev_settings
from night_patrol.app import create_default_app
from night_patrol.core.logs import configure_logging
from night_patrol.core.uvicorn_options import UVICORN_OPTIONS

MEDIA_DIRECTORY = Path(__file__).parents[1] / ".media"

cli = typer.Typer(pretty_exceptions_enable=False)


def add_mailbox_route(app: FastAPI, mailbox: Mailbox) -> None:
    @app.get("/dev/mailbox", include_in_schema=False)
    async def list_mail() -> list[dict[str, str]]:
        return [
            {"to": message["To"], "subject": message["Subject"], "text": get_message_body(message)}
            for message in reversed(mailbox.messages)
        ]


async def run_server(port: int, *, is_temporary: bool) -> None:
    async with AsyncExitStack() as resources:
        if is_temporary:
            database_url = await resources.enter_async_context(create_temporary_database())
            media_directory = Path(resources.enter_context(TemporaryDirectory()))
        else:
            database_url, media_directory = DevDatabaseSettings().database_url, MEDIA_DIRECTORY
        mailbox = await resources.enter_async_context(run_mailbox())
        settings = build_dev_settings(database_url, mailbox.smtp_url, media_directory)
        app = create_default_app(settings)
        add_mailbox_route(app, mailbox)
        await seed_demo_data(app.state.context)
        # uvicorn raises the signal again after its shutdown, which would skip the cleanup above.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, signal.SIG_IGN)
        await uvicorn.Server(uvicorn.Config(app, port=port, **UVICORN_OPTIONS)).serve()


@cli.command("prepare")
def prepare_dev_database() -> None:
    """Create and migrate the development database."""
    asyncio.run(prepare_database(DevDatabaseSettings().database_url))


@cli.command("serve")
def serve_api(
    port: int,
    temporary: Annotated[bool, typer.Option(help="Use a new database, dropped on exit.")] = False,
) -> None:
    configure_logging(logging.WARNING)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(port, is_temporary=temporary))


try:
    cli()
except DatabaseSetupError as error:
    sys.exit(str(error))
