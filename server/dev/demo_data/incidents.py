from dev.demo_data.nights import DemoShift
from dev.demo_data.sites import DemoFirm
from night_patrol.core.context import Transaction


async def seed_incidents(
    transaction: Transaction, firm: DemoFirm, demo_shifts: list[DemoShift]
) -> None:
    """Add this feature's demo records."""
