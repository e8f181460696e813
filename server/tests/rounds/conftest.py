import pytest


@pytest.fixture
async def shift(factory, guard, site):
    """Started at 22:00, with one round every hour."""
    return await factory.create_shift(guard, site, round_interval_minutes=60)


@pytest.fixture
async def second_checkpoint(factory, site, checkpoint):
    return await factory.create_checkpoint(site, name="Roof access")
