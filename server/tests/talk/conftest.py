import pytest

from night_patrol.talk import transmission
from tests.support.waiting import wait_until
from tests.talk.client import TalkClient


@pytest.fixture(autouse=True)
def long_audio_timeout(monkeypatch):
    """A slow machine must not end a transmission that a test holds open."""
    monkeypatch.setattr(transmission, "AUDIO_TIMEOUT_SECONDS", 600)


@pytest.fixture
async def worker(start_worker):
    return await start_worker()


@pytest.fixture
async def second_worker(start_worker):
    return await start_worker()


@pytest.fixture
def join_channel(exit_stack, site):
    async def connect_client(worker, user, site_id=site.id):
        socket = await exit_stack.enter_async_context(
            worker.open_ready_socket(f"/talk/{site_id}", user)
        )
        client = TalkClient(socket)
        exit_stack.push_async_callback(client.stop_reading)
        await wait_until(
            lambda: (
                user.record.name in client.online_names and client.get_values("speaker", "speaker")
            )
        )
        return client

    return connect_client


@pytest.fixture
async def speaker(join_channel, worker, guard):
    return await join_channel(worker, guard)


@pytest.fixture
async def listener(join_channel, second_worker, secretary):
    """On another worker than `speaker`."""
    return await join_channel(second_worker, secretary)
