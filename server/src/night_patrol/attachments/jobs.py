from datetime import timedelta

from anyio import to_thread

from night_patrol.attachments.storage import remove_temporary_files
from night_patrol.core.context import Transaction
from night_patrol.core.jobs import PeriodicJob

STALE_FILE_AGE = timedelta(hours=1)


async def remove_stale_uploads(transaction: Transaction) -> None:
    """Remove the temporary files that a killed worker left."""
    await to_thread.run_sync(
        remove_temporary_files,
        transaction.settings.media_directory,
        transaction.now - STALE_FILE_AGE,
    )


JOBS = [PeriodicJob(remove_stale_uploads, interval_seconds=600)]
