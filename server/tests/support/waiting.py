import asyncio
import inspect


async def wait_until(condition, timeout_seconds=20):
    """Poll `condition`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.01)
