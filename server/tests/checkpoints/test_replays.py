import asyncio
from uuid import uuid4

import pytest

from night_patrol.checkpoints.models import Checkpoint


@pytest.fixture
def post_checkpoint(client, admin, site):
    """Every call sends the same id, unless `fields` has another."""
    body = {"id": str(uuid4()), "name": "Dock"}

    async def send_checkpoint(**fields):
        return await client.post(f"/sites/{site.id}/checkpoints", json=body | fields, auth=admin)

    return send_checkpoint


async def test_replay_answers_200_with_the_stored_checkpoint(post_checkpoint):
    first, replay = await post_checkpoint(), await post_checkpoint()

    assert (first.status_code, replay.status_code, replay.json()) == (201, 200, first.json())


async def test_concurrent_replays_store_one_checkpoint(post_checkpoint, factory):
    await asyncio.gather(*(post_checkpoint() for _ in range(3)))

    assert await factory.count_records(Checkpoint) == 1


async def test_replay_stores_edited_fields(post_checkpoint, factory):
    await post_checkpoint(instructions="Check the padlock")

    await post_checkpoint(name="Loading dock", instructions=None, order=4)

    [stored] = await factory.fetch_records(Checkpoint)
    assert (stored.name, stored.instructions, stored.order) == ("Loading dock", None, 4)


async def test_replay_does_not_restore_a_deleted_checkpoint(post_checkpoint, client, admin):
    checkpoint = (await post_checkpoint()).json()
    await client.delete(f"/checkpoints/{checkpoint['id']}", auth=admin)

    assert (await post_checkpoint()).json()["errorCode"] == "not_found"


async def test_id_of_another_sites_checkpoint_is_refused(post_checkpoint, factory):
    other_checkpoint = await factory.create_checkpoint(await factory.create_site())

    response = await post_checkpoint(id=str(other_checkpoint.id))

    assert response.json()["errorCode"] == "id_conflict"
