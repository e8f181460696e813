import asyncio
import hashlib
from dataclasses import replace
from uuid import uuid4

import pytest

from night_patrol.users.models import Role
from tests.attachments.samples import H264_VIDEO, HEVC_VIDEO, LONG_VIDEO, SIGNATURE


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
