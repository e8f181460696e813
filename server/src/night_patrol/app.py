import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from night_patrol.attachments import jobs as attachments_jobs
from night_patrol.attachments.router import router as attachments_router
from night_patrol.auth import jobs as auth_jobs
from night_patrol.auth.router import router as auth_router
from night_patrol.checkpoints.router import router as checkpoints_router
from night_patrol.core.body_limit import BodyLimitMiddleware
from night_patrol.core.clock import Clock, get_system_time
from night_patrol.core.context import AppContext
from night_patrol.core.database import create_engine
from night_patrol.core.errors import ErrorResponse, add_error_handlers
from night_patrol.core.jobs import run_job_forever
from night_patrol.core.logs import RequestLogMiddleware, configure_logging
from night_patrol.core.notifications import NotificationListener
from night_patrol.core.priority import PriorityGate, PriorityMiddleware
from night_patrol.core.server_time import ServerTimeMiddleware
from night_patrol.core.settings import Settings
from night_patrol.deletion_requests import jobs as deletion_requests_jobs
from night_patrol.deletion_requests.router import router as deletion_requests_router
from night_patrol.documents.router import router as documents_router
from night_patrol.emergency_responses.router import router as emergency_responses_router
from night_patrol.event_stream.push_gateway import EventStreamPushGateway, PushGateway
from night_patrol.event_stream.router import router as event_stream_router
from night_patrol.event_stream.router import webhooks as event_stream_webhooks
from night_patrol.health.router import router as health_router
from night_patrol.history.router import router as history_router
from night_patrol.incidents.router import router as incidents_router
from night_patrol.mail.delivery import deliver_mail_forever
from night_patrol.mail.mailer import Mailer, SmtpMailer
from night_patrol.patrol_alerts import jobs as patrol_alerts_jobs
from night_patrol.patrol_alerts.router import router as patrol_alerts_router
from night_patrol.pings.router import router as pings_router
from night_patrol.scans.router import router as scans_router
from night_patrol.shifts import jobs as shifts_jobs
from night_patrol.shifts.router import router as shifts_router
from night_patrol.sites.router import router as sites_router
from night_patrol.sos import jobs as sos_jobs
from night_patrol.sos.pushes import push_email_state_changes
from night_patrol.sos.router import router as sos_router
from night_patrol.summary.router import router as summary_router
from night_patrol.talk.router import router as talk_router
from night_patrol.talk.router import webhooks as talk_webhooks
from night_patrol.users.router import router as users_router

# Routers are matched in order, so the busiest come first.
ROUTERS = [
    pings_router,
    sos_router,
    scans_router,
    shifts_router,
    emergency_responses_router,
    patrol_alerts_router,
    incidents_router,
    attachments_router,
    auth_router,
    users_router,
    sites_router,
    checkpoints_router,
    summary_router,
    history_router,
    documents_router,
    deletion_requests_router,
    talk_router,
    event_stream_router,
    health_router,
]

# With 10,000 sockets open, a full collection stalls a worker for over a second, and a middle one
# grows with every timer made since the last. These make the first rare and the second small.
GC_THRESHOLDS = (1500, 1, 5000)

PERIODIC_JOBS = [
    *attachments_jobs.JOBS,
    *auth_jobs.JOBS,
    *deletion_requests_jobs.JOBS,
    *patrol_alerts_jobs.JOBS,
    *shifts_jobs.JOBS,
    *sos_jobs.JOBS,
]


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    coroutines = [
        context.listener.listen_forever(),
        deliver_mail_forever(context, is_urgent=True, on_finish=push_email_state_changes),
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
        priority_gate=PriorityGate(),
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ServerTimeMiddleware, clock=clock)
    app.add_middleware(PriorityMiddleware, gate=app.state.context.priority_gate)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    app.webhooks.include_router(event_stream_webhooks)
    app.webhooks.include_router(talk_webhooks)
    return app


def create_default_app(settings: Settings) -> FastAPI:
    """The application with the system clock, SMTP and the event stream."""
    mailer = SmtpMailer(settings.smtp_url)
    return create_app(settings, get_system_time, mailer, EventStreamPushGateway())


def create_worker_app() -> FastAPI:
    """Called by uvicorn in each worker process of `night-patrol serve`."""
    configure_logging()
    app = create_default_app(Settings())
    # Otherwise each full collection traverses every object made at import and stalls the worker.
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    return app
