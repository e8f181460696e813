from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select

from dev.demo_data.emergency_responses import seed_emergency_responses
from dev.demo_data.incidents import seed_incidents
from dev.demo_data.nights import seed_active_shift, seed_past_nights
from dev.demo_data.pings import seed_pings
from dev.demo_data.sites import seed_firm
from dev.demo_data.sos import seed_sos
from night_patrol.core.context import AppContext
from night_patrol.users.models import User

FIRM_AGE = timedelta(days=30)


async def seed_demo_data(context: AppContext) -> None:
    """Fill a database that has no user. Any other is left as it is."""
    async with context.begin_transaction() as transaction:
        if await transaction.session.scalar(select(select(User).exists())):
            return
        firm = await seed_firm(replace(transaction, now=transaction.now - FIRM_AGE))
        past_shifts = await seed_past_nights(transaction, firm)
        active_shift = await seed_active_shift(transaction, firm)
        await seed_pings(transaction, [*past_shifts, active_shift])
        await seed_sos(transaction, firm, past_shifts)
        await seed_emergency_responses(transaction, firm, past_shifts)
        await seed_incidents(transaction, firm, past_shifts)
