import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from night_patrol.emergency_responses.models import EmergencyResponse
from night_patrol.shifts.models import ShiftStatus
from night_patrol.sos.models import SosAlert, SosState
from night_patrol.users.models import Role
from tests.emergency_responses.requests import build_response_body
from tests.sos.requests import insert_alert
from tests.support.patrol_records import create_emergency_response


@pytest.fixture
def post_response(client, guard, shift):
    async def send_response(**fields):
        body = build_response_body(shift, **fields)
        return await client.post("/responses", json=body, auth=guard)

    return send_response


@pytest.fixture
def post_after_shift_end(client, factory, guard, site, clock):
    async def send_late_response(status):
        shift = await factory.create_shift(guard, site, status=status, ended_at=clock.now)
        body = build_response_body(shift, sentAt=clock.format_time(minutes=5))
        return await client.post("/responses", json=body, auth=guard)

    return send_late_response


@pytest.fixture
async def stored_response(factory, shift):
    return await create_emergency_response(factory, shift, factory.now)


async def fetch_responses(client, user, **params):
    return (await client.get("/responses", params=params, auth=user)).json()["items"]


async def test_admin_sees_the_response_with_its_guard_and_position(post_response, client, admin):
    await post_response(note="Two people at the east fence")

    [item] = await fetch_responses(client, admin, isOpen=True)
    expected = {
        "guardName": "Amara Okafor",
        "siteName": "Harbour Yard",
        "note": "Two people at the east fence",
        "lat": 51.5,
        "ackByName": None,
    }
    assert expected.items() <= item.items()


async def test_admin_sees_when_the_position_was_taken(post_response, client, admin, clock):
    await post_response(positionAt=clock.format_time(hours=-20))

    [item] = await fetch_responses(client, admin)
    assert datetime.fromisoformat(item["positionAt"]) == clock.now - timedelta(hours=20)


async def test_omitted_position_time_stays_unknown(post_response):
    assert (await post_response()).json()["positionAt"] is None


async def test_response_alerts_only_the_admins(post_response, push_gateway, admin, secretary):
    await post_response()

    [(user_ids, message)] = push_gateway.sends
    assert (user_ids, message.topic, message.is_alert) == ({admin.id}, "emergency_response", True)


async def test_concurrent_replays_store_and_push_once(post_response, factory, push_gateway):
    response_id = str(uuid4())

    replies = await asyncio.gather(*(post_response(id=response_id) for _ in range(5)))

    assert sorted(reply.status_code for reply in replies) == [200] * 4 + [201]
    assert await factory.count_records(EmergencyResponse) == len(push_gateway.sends) == 1


async def test_response_without_a_position_is_stored(post_response):
    assert (await post_response(lat=None, lng=None)).status_code == 201


@pytest.mark.parametrize(("length", "expected_status"), [(140, 201), (141, 422)])
async def test_note_limit_counts_code_points(post_response, length, expected_status):
    assert (await post_response(note="🔥" * length)).status_code == expected_status


async def test_blank_note_is_stored_as_null(post_response):
    assert (await post_response(note="  ")).json()["note"] is None


async def test_response_after_an_imposed_end_is_kept_and_flagged(post_after_shift_end):
    reply = await post_after_shift_end(ShiftStatus.AUTO_ENDED)

    assert (reply.status_code, reply.json()["afterShiftEnd"]) == (201, True)


async def test_response_after_the_guards_own_end_is_rejected(post_after_shift_end):
    reply = await post_after_shift_end(ShiftStatus.ENDED)

    assert reply.json()["errorCode"] == "outside_shift"


async def test_all_clear_leaves_an_sos_active(post_response, factory, guard, site):
    await insert_alert(factory, guard, site)

    await post_response(preset="all_clear")

    [alert] = await factory.fetch_records(SosAlert)
    assert alert.state == SosState.ACTIVE


async def test_acknowledged_response_is_no_longer_open(client, admin, stored_response):
    await client.post(f"/responses/{stored_response.id}/acknowledge", auth=admin)

    assert await fetch_responses(client, admin, isOpen=True) == []


async def test_acknowledgement_is_pushed_to_the_guard(
    client, admin, guard, stored_response, push_gateway
):
    await client.post(f"/responses/{stored_response.id}/acknowledge", auth=admin)

    [message] = push_gateway.get_messages(guard.id)
    assert message.record_id == stored_response.id


async def test_guard_sees_the_first_admin_who_acknowledged(
    client, factory, site, shift, admin, guard, stored_response
):
    for user in (admin, await factory.create_user(Role.ADMIN, site)):
        await client.post(f"/responses/{stored_response.id}/acknowledge", auth=user)

    [item] = await fetch_responses(client, guard, shiftId=str(shift.id))
    assert item["ackByName"] == "Daniel Reyes"


async def test_shift_filter_omits_other_shifts(client, guard, stored_response):
    assert await fetch_responses(client, guard, shiftId=str(uuid4())) == []


async def test_guard_does_not_see_a_colleagues_response(client, factory, site, stored_response):
    assert await fetch_responses(client, await factory.create_user(Role.GUARD, site)) == []


async def test_admin_of_another_site_sees_no_response(client, factory, stored_response):
    outsider = await factory.create_user(Role.ADMIN, await factory.create_site())

    assert await fetch_responses(client, outsider) == []
