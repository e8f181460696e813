import asyncio
import hashlib
import re

from night_patrol.checkpoints.models import Checkpoint
from night_patrol.checkpoints.qr_payloads import format_qr_payload


async def list_checkpoints(client, site, user):
    return (await client.get(f"/sites/{site.id}/checkpoints", auth=user)).json()


async def test_admin_gets_the_payload(client, admin, site, checkpoint):
    [item] = await list_checkpoints(client, site, admin)

    assert re.fullmatch(rf"chk:{site.id}:{checkpoint.id}:\w{{6}}", item["qrPayload"])


async def test_guard_gets_only_the_hash(client, guard, site, checkpoint):
    expected_hash = hashlib.sha256(format_qr_payload(checkpoint).encode()).hexdigest()

    [item] = await list_checkpoints(client, site, guard)

    assert (item["qrPayload"], item["qrPayloadSha256"]) == (None, expected_hash)


async def test_secretary_gets_neither_payload_nor_hash(client, secretary, site, checkpoint):
    [item] = await list_checkpoints(client, site, secretary)

    assert (item["qrPayload"], item["qrPayloadSha256"]) == (None, None)


async def test_new_order_moves_the_other_checkpoints(client, factory, admin, site):
    checkpoints = [await factory.create_checkpoint(site, name=name) for name in "ABC"]

    await client.patch(f"/checkpoints/{checkpoints[2].id}", json={"order": 1}, auth=admin)

    items = await list_checkpoints(client, site, admin)
    assert [(item["order"], item["name"]) for item in items] == [(1, "C"), (2, "A"), (3, "B")]


async def test_deleted_checkpoint_leaves_the_list(client, admin, site, checkpoint):
    await client.delete(f"/checkpoints/{checkpoint.id}", auth=admin)

    assert await list_checkpoints(client, site, admin) == []


async def test_checkpoint_past_the_limit_is_refused_with_the_limit(client, admin, site, context):
    columns = {"site_id": site.id, "name": "A", "secret": "", "active": True}
    async with context.begin_transaction() as transaction:
        transaction.session.add_all(
            Checkpoint(order=order, created_at=transaction.now, **columns) for order in range(500)
        )

    response = await client.post(f"/sites/{site.id}/checkpoints", json={"name": "B"}, auth=admin)

    assert response.json() == {
        "errorCode": "too_many_checkpoints",
        "message": "a site holds at most 500 checkpoints",
    }


async def test_concurrent_reorders_both_succeed(client, factory, admin, site):
    first, second = [await factory.create_checkpoint(site) for _ in range(2)]

    responses = await asyncio.gather(
        client.patch(f"/checkpoints/{first.id}", json={"order": 2}, auth=admin),
        client.patch(f"/checkpoints/{second.id}", json={"order": 1}, auth=admin),
    )

    assert [response.status_code for response in responses] == [200, 200]
