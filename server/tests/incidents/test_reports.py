import asyncio
from uuid import uuid4

import pytest

from night_patrol.attachments.models import Attachment
from night_patrol.users.models import Role
from tests.incidents.requests import build_declaration


async def test_report_needs_no_shift(post_report):
    response = await post_report()

    assert (response.status_code, response.json()["status"]) == (201, "submitted")


async def test_report_keeps_its_shift(post_report, shift):
    response = await post_report(shiftId=str(shift.id))

    assert response.json()["shiftId"] == str(shift.id)


async def test_report_with_an_unknown_shift_is_stored_without_one(post_report):
    response = await post_report(shiftId=str(uuid4()))

    assert (response.status_code, response.json()["shiftId"]) == (201, None)


async def test_report_is_not_linked_to_another_guards_shift(post_report, factory, site):
    other_shift = await factory.create_shift(await factory.create_user(Role.GUARD, site), site)

    response = await post_report(shiftId=str(other_shift.id))

    assert response.json()["shiftId"] is None


async def test_reports_get_consecutive_numbers(post_report):
    first_number = (await post_report()).json()["number"]

    assert (await post_report()).json()["number"] == first_number + 1


async def test_concurrent_replays_store_one_report(post_report, factory):
    fields = {"id": str(uuid4()), "attachments": [build_declaration("photo") for _ in range(2)]}

    responses = await asyncio.gather(*(post_report(**fields) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]
    assert await factory.count_records(Attachment) == 2


async def test_replay_cannot_edit_a_submitted_report(post_report):
    report = (await post_report(title="Broken lock")).json()

    response = await post_report(id=report["id"], title="Nothing happened")

    assert response.json()["title"] == "Broken lock"


@pytest.mark.parametrize(("offset_minutes", "expected_status"), [(-1, 201), (1, 404)])
async def test_report_of_an_unassigned_guard_is_judged_by_when_it_happened(
    post_report, client, clock, admin, guard, offset_minutes, expected_status
):
    clock.advance_time(hours=1)
    occurred_at = clock.format_time(minutes=offset_minutes)
    await client.patch(f"/users/{guard.id}", json={"siteIds": []}, auth=admin)
    clock.advance_time(hours=1)

    assert (await post_report(occurredAt=occurred_at)).status_code == expected_status


async def test_future_time_is_kept_and_flagged(post_report, clock):
    response = await post_report(occurredAt=clock.format_time(hours=3))

    assert response.json()["futureTime"]


@pytest.mark.parametrize(
    ("field_name", "length", "expected_status"),
    [
        ("title", 80, 201),
        ("title", 81, 422),
        ("description", 2000, 201),
        ("description", 2001, 422),
    ],
)
async def test_lengths_count_code_points(post_report, field_name, length, expected_status):
    response = await post_report(**{field_name: "🔥" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("severity", "is_alert"), [("high", True), ("medium", False)])
async def test_only_high_severity_alerts_admins(
    post_report, push_gateway, admin, severity, is_alert
):
    await post_report(severity=severity)

    assert [message.is_alert for message in push_gateway.get_messages(admin.id)] == [is_alert]


async def test_secretary_gets_a_push_without_an_alert(post_report, push_gateway, secretary):
    await post_report(severity="high")

    assert [message.is_alert for message in push_gateway.get_messages(secretary.id)] == [False]
