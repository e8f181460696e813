import logging
from contextlib import AsyncExitStack
from types import SimpleNamespace

import httpx
import pytest
from sqlalchemy import text

from dev.databases import DatabaseSetupError, create_temporary_database
from dev.mailbox import run_mailbox
from dev.push_gateway import FakePushGateway
from dev.settings import build_dev_settings
from night_patrol.app import create_app
from night_patrol.core.database import Base
from night_patrol.core.logs import configure_logging
from night_patrol.event_stream.push_gateway import EventStreamPushGateway
from night_patrol.mail.mailer import SmtpMailer
from night_patrol.users.models import Role
from tests.support.clock import FakeClock
from tests.support.factory import Factory
from tests.support.live_server import run_live_server

configure_logging(logging.WARNING)


@pytest.fixture(scope="session")
async def database_url():
    try:
        async with create_temporary_database() as url:
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def mailbox():
    async with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def push_gateway():
    return FakePushGateway()


@pytest.fixture
def settings(database_url, mailbox, tmp_path):
    return build_dev_settings(database_url, mailbox.smtp_url, tmp_path / "media")


@pytest.fixture
async def app(settings, clock, push_gateway):
    """The application on an empty database. It runs no mail loop or job: a test calls those."""
    app = create_app(settings, clock, SmtpMailer(settings.smtp_url), push_gateway)
    engine = app.state.context.engine
    deletions = "".join(f"DELETE FROM {table};" for table in reversed(Base.metadata.sorted_tables))
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    yield app
    await engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    """Sends no token unless a request passes `auth=<a user from the factory>`."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test"
    ) as http:
        yield http


@pytest.fixture
async def start_worker(app, settings, clock, exit_stack):
    """Starts a listening worker with its background tasks and the real push gateway."""

    async def start_live_worker():
        mailer = SmtpMailer(settings.smtp_url)
        worker_app = create_app(settings, clock, mailer, EventStreamPushGateway())
        return await exit_stack.enter_async_context(run_live_server(worker_app))

    return start_live_worker


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def site(factory):
    return await factory.create_site()


@pytest.fixture
async def admin(factory, site):
    return await factory.create_user(Role.ADMIN, site, name="Daniel Reyes")


@pytest.fixture
async def guard(factory, site):
    return await factory.create_user(Role.GUARD, site, name="Amara Okafor")


@pytest.fixture
async def secretary(factory, site):
    return await factory.create_user(Role.SECRETARY, site, name="Mei Chen")


@pytest.fixture
async def checkpoint(factory, site):
    return await factory.create_checkpoint(site)


@pytest.fixture
async def shift(factory, guard, site):
    """The guard's active shift, started at the clock's initial time."""
    return await factory.create_shift(guard, site)


@pytest.fixture
def scope(factory, clock, site, admin, guard, secretary, shift, checkpoint):
    """What an AccessCase builds its request from."""
    return SimpleNamespace(
        factory=factory,
        clock=clock,
        site=site,
        users={Role.ADMIN: admin, Role.GUARD: guard, Role.SECRETARY: secretary},
        shift=shift,
        checkpoint=checkpoint,
    )
