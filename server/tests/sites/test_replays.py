import asyncio
from uuid import uuid4

import pytest

from night_patrol.sites.models import Site
from tests.sites.requests import SITE_BODY


@pytest.fixture
def post_site(client, admin):
    """Every call sends the same id, unless `fields` has another."""
    body = SITE_BODY | {"id": str(uuid4())}

    async def send_site(**fields):
        return await client.post("/sites", json=body | fields, auth=admin)

    return send_site


async def test_replay_answers_200_with_the_stored_site(post_site):
    first, replay = await post_site(), await post_site()

    assert (first.status_code, replay.status_code, replay.json()) == (201, 200, first.json())


async def test_concurrent_replays_create_one_site(post_site):
    responses = await asyncio.gather(*(post_site() for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


async def test_replay_stores_edited_fields(post_site, factory):
    site = (await post_site(roundIntervalMinutes=60)).json()

    await post_site(name="Mill Yard", roundIntervalMinutes=None)

    [stored] = await factory.fetch_records(Site, Site.id == site["id"])
    assert (stored.name, stored.round_interval_minutes) == ("Mill Yard", None)


async def test_id_of_another_admins_site_is_refused(post_site, factory):
    other_site = await factory.create_site()

    response = await post_site(id=str(other_site.id))

    assert response.json()["errorCode"] == "id_conflict"
