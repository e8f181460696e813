import httpx
import pytest

from dev.server_process import find_free_port, run_server_process
from night_patrol.core.clock import get_system_time
from tests.support.clock import FakeClock


@pytest.fixture
def clock():
    """A server process runs on the system clock, so these tests start from it."""
    clock = FakeClock()
    clock.now = get_system_time()
    return clock


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def start_process(app, settings, log_path, port, exit_stack):
    """Starts `night-patrol serve`. A restart listens on the same port."""

    async def start_server_process(**changed_settings):
        process_settings = settings.model_copy(update=changed_settings)
        server_context = run_server_process(process_settings, log_path, port=port)
        return await exit_stack.enter_async_context(server_context)

    return start_server_process


@pytest.fixture
async def process_client(port):
    base_url = f"http://127.0.0.1:{port}"
    async with httpx.AsyncClient(base_url=base_url, timeout=30, trust_env=False) as client:
        yield client
