import asyncio
from contextlib import asynccontextmanager


@asynccontextmanager
async def run_in_background(coroutine):
    """Run `coroutine` as a task, and cancel it when the block exits."""
    task = asyncio.create_task(coroutine)
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
