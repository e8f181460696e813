import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from night_patrol.auth.router import router as auth_router
from night_patrol.checkpoints.router import router as checkpoints_router
from night_patrol.core.body_limit import BodyLimitMiddleware
from night_patrol.core.clock import Clock, get_system_time
from night_patrol.core.context import AppContext
from night_patrol.core.database import create_engine
from night_patrol.core.errors import ErrorResponse, add_error_handlers
from night_patrol.core.jobs import PeriodicJob, run_job_forever
from night_patrol.core.logs import RequestLogMiddleware, configure_logging
from night_patrol.core.notifications import NotificationListener
from night_patrol.core.server_time import ServerTimeMiddleware
from night_patrol.core.settings import Settings
from night_patrol.event_stream.push_gateway import EventStreamPushGateway, PushGateway
from night_patrol.event_stream.router import router as event_stream_router
from night_patrol.event_stream.router import webhooks
from night_patrol.health.router import router as health_router
from night_patrol.mail.delivery import deliver_mail_forever
from night_patrol.mail.mailer import Mailer, SmtpMailer
from night_patrol.scans.router import router as scans_router
from night_patrol.shifts.router import router as shifts_router
from night_patrol.shifts.service import end_expired_shifts
from night_patrol.sites.router import router as sites_router
from night_patrol.summary.router import router as summary_router
from night_patrol.users.router import router as users_router

ROUTERS = [
    scans_router,
    shifts_router,
    auth_router,
    users_router,
    sites_router,
    checkpoints_router,
    summary_router,
    event_stream_router,
    health_router,
]

PERIODIC_JOBS = [
    PeriodicJob(end_expired_shifts, interval_seconds=30),
]


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    coroutines = [
        context.listener.listen_forever(),
        deliver_mail_forever(context, is_urgent=True),
        deliver_mail_forever(context, is_urgent=False),
        *(run_job_forever(context, job) for job in PERIODIC_JOBS),
    ]
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    await context.engine.dispose()


def create_app(
    settings: Settings, clock: Clock, mailer: Mailer, push_gateway: PushGateway
) -> FastAPI:
    app = FastAPI(
        title="Night Patrol Guard",
        version=version("night-patrol"),
        lifespan=run_background_tasks,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = AppContext(
        settings=settings,
        clock=clock,
        mailer=mailer,
        push_gateway=push_gateway,
        engine=create_engine(settings.database_url),
        listener=NotificationListener(settings.database_url),
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ServerTimeMiddleware, clock=clock)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    app.webhooks.include_router(webhooks)
    return app


def create_default_app(settings: Settings) -> FastAPI:
    """The application with the system clock, SMTP and the event stream."""
    mailer = SmtpMailer(settings.smtp_url)
    return create_app(settings, get_system_time, mailer, EventStreamPushGateway())


def create_worker_app() -> FastAPI:
    """Called by uvicorn in each worker process of `night-patrol serve`."""
    configure_logging()
    return create_default_app(Settings())
