from functools import partial

import pytest

from tests.attachments.declared_file import create_declared_file


@pytest.fixture
def declare_file(client, context, guard, site):
    return partial(create_declared_file, client, context, guard, site)


@pytest.fixture
async def video(declare_file):
    return await declare_file("video", durationS=30)


@pytest.fixture
def list_media_files(settings):
    """Stored and temporary files alike."""
    return lambda: [path for path in settings.media_directory.rglob("*") if path.is_file()]
