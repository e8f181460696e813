"""A scan is judged by when it was made, not by when it arrives."""

import pytest

from tests.shifts.requests import post_shift_end

CHECKPOINT_CHANGES = {
    "deactivation": ("PATCH", "/checkpoints/{id}", {"active": False}),
    "deletion": ("DELETE", "/checkpoints/{id}", None),
    "code replacement": ("POST", "/checkpoints/{id}/replace-code", None),
}


@pytest.fixture(params=CHECKPOINT_CHANGES)
def change_checkpoint(request, client, admin, checkpoint):
    method, path, body = CHECKPOINT_CHANGES[request.param]

    async def send_change():
        url = path.format(id=checkpoint.id)
        (await client.request(method, url, json=body, auth=admin)).raise_for_status()

    return send_change


async def test_scan_made_before_a_checkpoint_change_is_stored(post_scan, change_checkpoint, clock):
    clock.advance_time(minutes=10)
    await change_checkpoint()

    response = await post_scan(scannedAt=clock.format_time(minutes=-1))

    assert response.status_code == 201


async def test_scan_made_after_a_checkpoint_change_is_rejected(post_scan, change_checkpoint, clock):
    await change_checkpoint()

    response = await post_scan(scannedAt=clock.format_time(minutes=1))

    assert response.json()["errorCode"] == "unknown_checkpoint"


async def test_scan_made_during_a_shift_is_stored_after_its_end(
    post_scan, client, guard, shift, clock
):
    clock.advance_time(hours=1)
    await post_shift_end(client, guard, shift, clock.format_time())

    response = await post_scan(scannedAt=clock.format_time(minutes=-5))

    assert response.status_code == 201


async def test_scan_made_after_the_guards_own_end_is_rejected(
    post_scan, client, guard, shift, clock
):
    await post_shift_end(client, guard, shift, clock.format_time())

    response = await post_scan(scannedAt=clock.format_time(minutes=5))

    assert response.json()["errorCode"] == "outside_shift"
