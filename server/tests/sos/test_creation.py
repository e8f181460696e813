import asyncio
from uuid import uuid4

import pytest

from night_patrol.mail.models import OutboxMail
from night_patrol.sos.models import SosAlert


async def test_sos_needs_no_shift(raise_sos):
    alert = await raise_sos()

    assert (alert["state"], alert["shiftId"]) == ("active", None)


async def test_concurrent_replays_store_one_alert_and_one_mail(raise_sos, admin, factory):
    alert_id = str(uuid4())

    await asyncio.gather(*(raise_sos(id=alert_id) for _ in range(3)))

    assert await factory.count_records(SosAlert) == 1
    assert await factory.count_records(OutboxMail) == 1


@pytest.mark.parametrize("position", [{"lat": 91}, {"lng": None}, {"lat": "north"}])
async def test_invalid_position_is_stored_as_null(raise_sos, position):
    alert = await raise_sos(**position)

    assert (alert["lat"], alert["lng"], alert["positionAt"]) == (None, None, None)


@pytest.mark.parametrize("shift_id", ["7d0c4f0e-5a43-4f6b-9d55-0f6f0e4a1c11", "not-a-uuid"])
async def test_unknown_shift_is_stored_as_null(raise_sos, shift_id):
    assert (await raise_sos(shiftId=shift_id))["shiftId"] is None


async def test_invalid_start_time_becomes_the_arrival_time(raise_sos):
    alert = await raise_sos(startedAt="0001-01-01T00:00:00Z")

    assert alert["startedAt"] == alert["receivedAt"]
