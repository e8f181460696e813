import asyncio
from functools import partial
from uuid import uuid4

import pytest

from night_patrol.checkpoints.qr_payloads import format_qr_payload
from night_patrol.scans.models import PatrolScan
from night_patrol.users.models import Role
from tests.scans.requests import build_scan_body


@pytest.fixture
async def post_colleague_scan(client, factory, site, checkpoint):
    colleague = await factory.create_user(Role.GUARD, site)
    body = build_scan_body(await factory.create_shift(colleague, site), checkpoint)
    return partial(client.post, "/scans", json=body, auth=colleague)


async def test_valid_scan_is_stored_with_its_position(post_scan, factory, checkpoint):
    await post_scan(lat=51.5, lng=0.02)

    [scan] = await factory.fetch_records(PatrolScan)
    assert (scan.checkpoint_id, scan.lat, scan.lng) == (checkpoint.id, 51.5, 0.02)


async def test_scan_without_a_position_is_stored(post_scan):
    response = await post_scan(lat=None, lng=None, accuracyM=None)

    assert response.status_code == 201


async def test_concurrent_replays_store_one_scan(post_scan, factory):
    scan_id = str(uuid4())

    responses = await asyncio.gather(*(post_scan(id=scan_id) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert await factory.count_records(PatrolScan) == 1


async def test_two_minute_rule_holds_for_concurrent_scans(post_scan, factory):
    responses = await asyncio.gather(*(post_scan() for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert await factory.count_records(PatrolScan) == 1


async def test_scan_within_two_minutes_is_rejected(post_scan, clock):
    await post_scan()

    response = await post_scan(scannedAt=clock.format_time(seconds=119))

    assert response.json()["errorCode"] == "duplicate_scan"


async def test_scan_after_two_minutes_is_stored(post_scan, clock):
    await post_scan()

    response = await post_scan(scannedAt=clock.format_time(seconds=120))

    assert response.status_code == 201


async def test_two_minute_rule_is_per_guard(post_scan, post_colleague_scan):
    await post_scan()

    assert (await post_colleague_scan()).status_code == 201


async def test_id_of_another_guards_scan_is_a_conflict(post_scan, post_colleague_scan):
    colleague_scan = (await post_colleague_scan()).json()

    response = await post_scan(id=colleague_scan["id"])

    assert response.json()["errorCode"] == "id_conflict"


async def test_wrong_secret_is_rejected(post_scan, checkpoint):
    response = await post_scan(qrPayload=format_qr_payload(checkpoint)[:-6] + "Wrong1")

    assert response.json()["errorCode"] == "unknown_checkpoint"


async def test_inactive_checkpoint_is_rejected(post_scan, factory, site):
    inactive_checkpoint = await factory.create_checkpoint(site, active=False)

    response = await post_scan(qrPayload=format_qr_payload(inactive_checkpoint))

    assert response.json()["errorCode"] == "unknown_checkpoint"


async def test_code_of_another_site_is_rejected(post_scan, factory):
    foreign_checkpoint = await factory.create_checkpoint(await factory.create_site())

    response = await post_scan(qrPayload=format_qr_payload(foreign_checkpoint))

    assert response.json()["errorCode"] == "unknown_checkpoint"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", "not-a-uuid"),
        ("lat", 91),
        ("lng", -181),
        ("lat", None),
        ("accuracyM", -1),
        ("scannedAt", "2027-01-08T22:00:00"),
        ("scannedAt", "9999-12-31T23:59:59-10:00"),
        ("qrPayload", "chk:\x00"),
    ],
)
async def test_malformed_field_is_named(post_scan, field_name, value):
    response = await post_scan(**{field_name: value})

    assert response.status_code == 422
    assert field_name in response.json()["message"]
