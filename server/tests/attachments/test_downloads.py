import httpx
import pytest
from sqlalchemy import delete

from night_patrol.auth.models import AuthSession
from tests.attachments.samples import H264_VIDEO


@pytest.fixture
async def media_url(video, secretary):
    """As the secretary gets it."""
    await video.upload_content(H264_VIDEO)
    return httpx.URL((await video.fetch_attachment(secretary))["url"])


async def test_signed_url_serves_the_file_without_a_header(client, media_url):
    response = await client.get(media_url)

    assert (response.headers["Content-Type"], response.content) == ("video/mp4", H264_VIDEO)


async def test_range_request_gets_that_part(client, media_url):
    response = await client.get(media_url, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, H264_VIDEO[100:200])


async def test_pending_file_has_no_url(video):
    assert (await video.fetch_attachment())["url"] is None


async def test_url_is_unchanged_by_a_refetch_soon_after(video, secretary, media_url, clock):
    clock.advance_time(minutes=5)

    assert (await video.fetch_attachment(secretary))["url"] == str(media_url)


async def test_url_issued_at_the_end_of_a_period_lasts_ten_minutes(client, video, clock):
    await video.upload_content(H264_VIDEO)
    clock.advance_time(minutes=9, seconds=59)
    url = (await video.fetch_attachment())["url"]

    clock.advance_time(minutes=10)

    assert (await client.get(url)).status_code == 200


async def test_url_expires_after_twenty_minutes(client, media_url, clock):
    clock.advance_time(minutes=20)

    assert (await client.get(media_url)).status_code == 401


async def test_token_is_refused_for_another_file(client, media_url, declare_file):
    other_video = await declare_file("video")
    await other_video.upload_content(H264_VIDEO)

    response = await client.get(media_url.copy_with(path=f"/attachments/{other_video.id}/content"))

    assert response.status_code == 401


async def test_media_token_is_not_an_access_token(client, media_url):
    headers = {"Authorization": f"Bearer {media_url.params['token']}"}

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_access_token_is_not_a_media_token(client, media_url, secretary):
    response = await client.get(media_url.copy_set_param("token", secretary.create_access_token()))

    assert response.status_code == 401


async def test_url_stops_working_when_its_session_ends(client, media_url, context, secretary):
    async with context.begin_transaction() as transaction:
        await transaction.session.execute(
            delete(AuthSession).where(AuthSession.id == secretary.session_id)
        )

    assert (await client.get(media_url)).status_code == 401


async def test_url_stops_working_when_its_user_is_deactivated(client, media_url, admin, secretary):
    await client.patch(f"/users/{secretary.id}", json={"active": False}, auth=admin)

    assert (await client.get(media_url)).status_code == 401


async def test_url_stops_working_when_its_user_leaves_the_site(client, media_url, admin, secretary):
    await client.patch(f"/users/{secretary.id}", json={"siteIds": []}, auth=admin)

    assert (await client.get(media_url)).status_code == 404
