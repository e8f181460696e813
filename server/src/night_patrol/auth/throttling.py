"""Limits guessing, per e-mail address and per client IP, across workers."""

import asyncio
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert

from night_patrol.auth.keyed_hash import compute_keyed_hash
from night_patrol.auth.models import AttemptCounter
from night_patrol.auth.passwords import MAX_CONCURRENT_HASHES
from night_patrol.core.context import AppContext, Transaction
from night_patrol.core.errors import ApiError

WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_ADDRESS = 10
# Higher, because a site's guards share its Wi-Fi.
MAX_ATTEMPTS_PER_IP = 100

# Attempts wait here before they are checked, so a concurrent burst cannot outrun its counter.
attempt_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HASHES)


@dataclass(frozen=True)
class Attempt:
    # Each action has its own counters, so that a locked sign-in still allows a password reset.
    action: str
    email: str
    client_ip: str


def build_address_key(transaction: Transaction, action: str, email: str) -> str:
    return compute_keyed_hash(f"{action}:address:{email}", transaction.settings)


def build_limits(transaction: Transaction, attempt: Attempt) -> dict[str, int]:
    ip_key = compute_keyed_hash(f"{attempt.action}:ip:{attempt.client_ip}", transaction.settings)
    return {
        build_address_key(transaction, attempt.action, attempt.email): MAX_ATTEMPTS_PER_ADDRESS,
        ip_key: MAX_ATTEMPTS_PER_IP,
    }


async def enforce_attempt_limit(transaction: Transaction, attempt: Attempt) -> None:
    limits = build_limits(transaction, attempt)
    counters = await transaction.session.scalars(
        select(AttemptCounter).where(
            AttemptCounter.key_hash.in_(limits), AttemptCounter.expires_at > transaction.now
        )
    )
    for counter in counters:
        limit = limits[counter.key_hash]
        if counter.attempt_count >= limit:
            seconds = math.ceil((counter.expires_at - transaction.now).total_seconds())
            message = f"the limit of {limit} attempts is reached; retry in {seconds} s"
            raise ApiError(429, "too_many_attempts", message, {"Retry-After": str(seconds)})


async def count_attempt(transaction: Transaction, attempt: Attempt) -> None:
    expires_at = transaction.now + WINDOW
    is_expired = AttemptCounter.expires_at <= transaction.now
    rows = [
        {"key_hash": key, "attempt_count": 1, "expires_at": expires_at}
        for key in build_limits(transaction, attempt)
    ]
    await transaction.session.execute(
        insert(AttemptCounter)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=AttemptCounter.expires_at),
            },
        )
    )


async def clear_attempts(transaction: Transaction, action: str, email: str) -> None:
    key = build_address_key(transaction, action, email)
    await transaction.session.execute(delete(AttemptCounter).where(AttemptCounter.key_hash == key))


@asynccontextmanager
async def throttle_failures(context: AppContext, attempt: Attempt) -> AsyncIterator[None]:
    """Refuse with 429 past a limit. An ApiError raised by the block counts as a failure."""
    async with attempt_semaphore:
        async with context.begin_transaction() as transaction:
            await enforce_attempt_limit(transaction, attempt)
        try:
            yield
        except ApiError:
            async with context.begin_transaction() as transaction:
                await count_attempt(transaction, attempt)
            raise
