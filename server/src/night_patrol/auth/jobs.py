from sqlalchemy import delete

from night_patrol.auth.models import AttemptCounter, AuthSession, VerificationCode
from night_patrol.core.context import Transaction
from night_patrol.core.jobs import PeriodicJob


async def delete_expired_credentials(transaction: Transaction) -> None:
    for model in (AttemptCounter, AuthSession, VerificationCode):
        await transaction.session.execute(delete(model).where(model.expires_at <= transaction.now))


JOBS = [PeriodicJob(delete_expired_credentials, interval_seconds=900)]
