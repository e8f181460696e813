"""Runs `night-patrol serve` as its own process, for fault tests and benchmarks."""

import asyncio
import os
import signal
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from night_patrol.core.settings import Settings

START_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    address: str
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://{self.address}"

    async def kill_workers(self) -> None:
        """SIGKILL to the server and every worker."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        await self.process.wait()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


async def wait_until_healthy(url: str) -> None:
    async with httpx.AsyncClient(trust_env=False) as client, asyncio.timeout(START_TIMEOUT_SECONDS):
        while True:
            with suppress(httpx.TransportError):
                if (await client.get(f"{url}/health")).is_success:
                    return
            await asyncio.sleep(0.05)


@asynccontextmanager
async def run_server_process(
    settings: Settings, log_path: Path, worker_count: int = 1, port: int | None = None
) -> AsyncIterator[ServerProcess]:
    port = port or find_free_port()
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": settings.mail_from,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    with log_path.open("ab") as log_file:
        process = await asyncio.create_subprocess_exec(
            Path(sys.executable).with_name("night-patrol"),
            *("serve", "--port", str(port), "--workers", str(worker_count)),
            env=environment,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    server = ServerProcess(process, f"127.0.0.1:{port}", log_path)
    try:
        await wait_until_healthy(server.url)
        yield server
    finally:
        await server.kill_workers()
