import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import structlog
from sqlalchemy import func, select

from night_patrol.core.context import AppContext, Transaction

logger = structlog.get_logger()


@dataclass(frozen=True)
class PeriodicJob:
    """`run` must be idempotent: it does whatever is due at `transaction.now`."""

    run: Callable[[Transaction], Awaitable[None]]
    interval_seconds: float
    # How long to wait after the worker starts or the job fails, which may follow an outage.
    recovery_seconds: float = 0


async def run_job_once(context: AppContext, job: PeriodicJob) -> None:
    """Run `job`, unless another worker is running it."""
    async with context.begin_transaction() as transaction:
        lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(job.run.__name__)))
        if await transaction.session.scalar(lock_query):
            await job.run(transaction)


async def run_job_forever(context: AppContext, job: PeriodicJob) -> None:
    await asyncio.sleep(job.recovery_seconds)
    while True:
        try:
            await run_job_once(context, job)
        except Exception:
            logger.exception("job_failed", job=job.run.__name__)
            await asyncio.sleep(job.recovery_seconds)
        await asyncio.sleep(job.interval_seconds)
