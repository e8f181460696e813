import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from night_patrol.attachments import upload_form
from night_patrol.users.models import Role
from tests.attachments.samples import H264_VIDEO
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


async def post_oversized_body(declared_file):
    """Return the response and the body, whose Content-Length is 1 GB."""
    headers, body = declared_file.encode_form(H264_VIDEO)
    headers["Content-Length"] = str(2**30)
    observed_body = ObservedBody(body[:1000], body[1000:])
    return await declared_file.post_body(headers, observed_body), observed_body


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


@pytest.fixture
async def interrupted_video(video, start_worker, list_media_files):
    """Its first upload was disconnected halfway."""
    live_video = replace(video, client=(await start_worker()).client)
    headers, body = video.encode_form(H264_VIDEO)
    upload = asyncio.create_task(live_video.post_body(headers, split_body(body)))
    await wait_until(lambda: any(path.stat().st_size for path in list_media_files()))
    upload.cancel()
    return live_video


async def test_interrupted_upload_leaves_no_file_and_stays_pending(
    interrupted_video, list_media_files
):
    await wait_until(lambda: not list_media_files())

    assert (await interrupted_video.fetch_attachment())["uploadState"] == "pending"


async def test_retry_of_an_interrupted_upload_succeeds(interrupted_video):
    assert (await interrupted_video.upload_content(H264_VIDEO)).status_code == 200
