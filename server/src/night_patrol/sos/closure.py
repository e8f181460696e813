from uuid import UUID

from night_patrol.core.context import Transaction


async def close_acknowledged_alerts(transaction: Transaction, guard_id: UUID) -> None:
    """Called when the guard is deactivated or deleted."""
