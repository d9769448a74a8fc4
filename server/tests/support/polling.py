import asyncio

TIMEOUT_SECONDS = 300
INTERVAL_SECONDS = 0.05


async def wait_until(check_condition):
    """Poll an async function, for state in another process that sets no event."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await check_condition():
                return
            await asyncio.sleep(INTERVAL_SECONDS)
