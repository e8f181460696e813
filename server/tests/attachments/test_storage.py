import errno
import os

from night_patrol.attachments.jobs import JOBS
from night_patrol.core.jobs import run_job_once
from tests.attachments.samples import H264_VIDEO


async def test_unwritable_media_directory_keeps_the_file_pending(video, settings):
    settings.media_directory.write_text("a file where the directory should be")

    response = await video.upload_content(H264_VIDEO)

    assert response.status_code == 503
    assert "MEDIA_DIRECTORY" in response.json()["message"]
    assert (await video.fetch_attachment())["uploadState"] == "pending"


async def test_full_disk_keeps_the_file_pending(video, list_media_files, monkeypatch):
    def fail_with_no_space(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_with_no_space)

    response = await video.upload_content(H264_VIDEO)

    assert response.status_code == 507
    assert (await video.fetch_attachment())["uploadState"] == "pending"
    assert list_media_files() == []


async def test_job_removes_only_stale_temporary_files(context, settings, clock, list_media_files):
    for name, age_seconds in [("tmp/stale", 3601), ("tmp/active", 60), ("ab/stored", 86400)]:
        path = settings.media_directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        os.utime(path, (clock.now.timestamp() - age_seconds,) * 2)

    await run_job_once(context, *JOBS)

    assert sorted(path.name for path in list_media_files()) == ["active", "stored"]
