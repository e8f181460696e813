import asyncio
import errno
import hashlib
import os
from dataclasses import replace
from uuid import uuid4

import pytest

from night_patrol.attachments import upload_form
from night_patrol.attachments.jobs import JOBS
from night_patrol.core.jobs import run_job_once
from night_patrol.users.models import Role
from tests.attachments.samples import H264_VIDEO, HEVC_VIDEO, LONG_VIDEO, SIGNATURE
from tests.support.waiting import wait_until


class ObservedBody:
    """A request body that sends `first_chunk`, then waits for `resume` before the rest."""

    def __init__(self, first_chunk=b"", last_chunk=b""):
        self.chunks = (first_chunk, last_chunk)
        self.is_read = False
        self.paused = asyncio.Event()
        self.resume = asyncio.Event()

    async def __aiter__(self):
        self.is_read = True
        yield self.chunks[0]
        self.paused.set()
        await self.resume.wait()
        yield self.chunks[1]


def split_body(body):
    return ObservedBody(body[: len(body) // 2], body[len(body) // 2 :])


async def test_upload_stores_the_file_under_its_key(video, settings):
    body = (await video.upload_content(H264_VIDEO)).json()

    assert body["uploadState"] == "done"
    assert (settings.media_directory / body["fileKey"]).read_bytes() == H264_VIDEO


async def test_upload_stores_the_sha256(video):
    await video.upload_content(H264_VIDEO)

    assert (await video.fetch_attachment())["sha256"] == hashlib.sha256(H264_VIDEO).hexdigest()


async def test_media_is_pending_until_the_file_arrives(video):
    assert (await video.fetch_incident())["mediaPending"]

    await video.upload_content(H264_VIDEO)

    assert not (await video.fetch_incident())["mediaPending"]


@pytest.mark.parametrize("content", [H264_VIDEO, LONG_VIDEO], ids=["stored", "refused"])
async def test_outcome_is_pushed_to_admins(admin, video, push_gateway, content):
    push_gateway.sends.clear()

    await video.upload_content(content)

    [message] = push_gateway.get_messages(admin.id)
    assert (message.record_id, message.is_alert) == (video.incident_id, False)


async def test_refused_file_shows_as_failed_to_admins(video, admin):
    await video.upload_content(LONG_VIDEO)

    incident = await video.fetch_incident(admin)
    assert (incident["mediaPending"], incident["mediaFailed"]) == (False, True)
    assert incident["attachments"][0]["failureCode"] == "video_too_long"


async def test_refused_file_is_not_kept(video, list_media_files):
    await video.upload_content(LONG_VIDEO)

    assert list_media_files() == []


async def test_valid_file_after_a_refused_one_is_stored(video):
    await video.upload_content(H264_VIDEO[:5000])

    body = (await video.upload_content(H264_VIDEO)).json()

    assert (body["uploadState"], body["failureCode"]) == ("done", None)


async def test_replay_of_a_finished_upload_succeeds(video, list_media_files):
    first_response = await video.upload_content(H264_VIDEO)

    second_response = await video.upload_content(H264_VIDEO)

    assert second_response.json() == first_response.json()
    assert len(list_media_files()) == 1


async def test_signature_cannot_be_replaced(declare_file, list_media_files):
    signature = await declare_file("image_signature")
    await signature.upload_content(SIGNATURE)

    response = await signature.upload_content(SIGNATURE + b"\0")

    assert (response.status_code, response.json()["errorCode"]) == (409, "attachment_locked")
    assert [path.read_bytes() for path in list_media_files()] == [SIGNATURE]


async def test_of_two_concurrent_different_files_one_is_stored(video, list_media_files):
    responses = await asyncio.gather(*map(video.upload_content, [H264_VIDEO, HEVC_VIDEO]))

    assert sorted(response.status_code for response in responses) == [200, 409]
    [stored_path] = list_media_files()
    stored_sha256 = hashlib.sha256(stored_path.read_bytes()).hexdigest()
    assert stored_sha256 == (await video.fetch_attachment())["sha256"]


async def test_undeclared_file_is_refused(video):
    response = await replace(video, id=str(uuid4())).upload_content(H264_VIDEO)

    assert response.status_code == 404


async def test_attachment_of_another_report_is_refused(video, declare_file):
    other_video = await declare_file("video")

    response = await replace(video, id=other_video.id).upload_content(H264_VIDEO)

    assert response.status_code == 404


async def test_another_guard_of_the_site_cannot_upload(video, factory, site):
    colleague = await factory.create_user(Role.GUARD, site)

    response = await replace(video, guard=colleague).upload_content(H264_VIDEO)

    assert response.status_code == 404


async def test_file_part_may_precede_the_id_part(video, client, guard):
    parts = [("file", ("clip.mp4", H264_VIDEO)), ("id", (None, video.id))]

    response = await client.post(video.upload_path, files=parts, auth=guard)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "arguments",
    [
        pytest.param({"json": {}}, id="JSON"),
        pytest.param({"files": {"file": H264_VIDEO}}, id="no id"),
        pytest.param({"files": {"id": (None, str(uuid4()))}}, id="no file"),
        pytest.param({"files": {"id": (None, "7"), "file": H264_VIDEO}}, id="id is not a UUID"),
        pytest.param(
            {"content": b"x", "headers": {"Content-Type": "multipart/form-data; boundary=b"}},
            id="no boundary in the body",
        ),
    ],
)
async def test_malformed_form_is_refused(video, client, guard, arguments):
    response = await client.post(video.upload_path, auth=guard, **arguments)

    assert (response.status_code, response.json()["errorCode"]) == (422, "invalid_request")


async def test_body_is_not_read_without_authentication(video):
    headers, body = video.encode_form(H264_VIDEO)
    observed_body = split_body(body)

    response = await replace(video, guard=None).post_body(headers, observed_body)

    assert (response.status_code, observed_body.is_read) == (401, False)


async def post_oversized_body(declared_file):
    """Return the response and the body, whose Content-Length is 1 GB."""
    headers, body = declared_file.encode_form(H264_VIDEO)
    headers["Content-Length"] = str(2**30)
    observed_body = ObservedBody(body[:1000], body[1000:])
    return await declared_file.post_body(headers, observed_body), observed_body


async def test_oversized_body_is_refused_after_its_id(video):
    response, observed_body = await post_oversized_body(video)

    assert (response.status_code, observed_body.paused.is_set()) == (413, False)


async def test_oversized_body_without_an_id_is_refused_after_64_kb(video):
    headers = {"Content-Type": "multipart/form-data; boundary=b", "Content-Length": str(2**30)}
    part_header = b'--b\r\nContent-Disposition: form-data; name="other"\r\n\r\n'
    observed_body = ObservedBody(part_header + bytes(64 * 1024))

    response = await video.post_body(headers, observed_body)

    assert (response.status_code, observed_body.paused.is_set()) == (413, False)


async def test_oversized_body_shows_as_failed_to_admins(video, admin):
    await post_oversized_body(video)

    attachment = await video.fetch_attachment(admin)
    assert (attachment["uploadState"], attachment["failureCode"]) == ("failed", "file_too_large")


async def test_oversized_body_from_another_guard_leaves_the_file_pending(video, factory, site):
    colleague = await factory.create_user(Role.GUARD, site)

    await post_oversized_body(replace(video, guard=colleague))

    assert (await video.fetch_attachment())["uploadState"] == "pending"


async def test_oversized_body_leaves_a_stored_file_done(video):
    await video.upload_content(H264_VIDEO)

    await post_oversized_body(video)

    assert (await video.fetch_attachment())["uploadState"] == "done"


async def test_upload_holds_no_database_connection_while_its_body_arrives(video, context):
    headers, body = video.encode_form(H264_VIDEO)
    observed_body = split_body(body)

    upload = asyncio.create_task(video.post_body(headers, observed_body))
    await observed_body.paused.wait()
    connection_count = context.engine.pool.checkedout()
    observed_body.resume.set()

    assert (connection_count, (await upload).status_code) == (0, 200)


async def test_stalled_upload_times_out_and_leaves_no_file(video, list_media_files, monkeypatch):
    monkeypatch.setattr(upload_form, "CHUNK_TIMEOUT_SECONDS", 0.05)
    headers, body = video.encode_form(H264_VIDEO)

    response = await video.post_body(headers, split_body(body))

    assert (response.status_code, list_media_files()) == (408, [])


async def test_upload_cut_halfway_leaves_no_file_and_the_retry_succeeds(
    video, start_worker, list_media_files
):
    live_video = replace(video, client=(await start_worker()).client)
    headers, body = video.encode_form(H264_VIDEO)
    upload = asyncio.create_task(live_video.post_body(headers, split_body(body)))
    await wait_until(lambda: any(path.stat().st_size for path in list_media_files()))

    upload.cancel()

    await wait_until(lambda: not list_media_files())
    assert (await video.fetch_attachment())["uploadState"] == "pending"
    assert (await live_video.upload_content(H264_VIDEO)).status_code == 200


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
