import asyncio

import pytest

from night_patrol.incidents.models import IncidentStatusChange
from night_patrol.users.models import Role


@pytest.fixture
async def post_status(client, admin, insert_report):
    incident = await insert_report()

    async def send_status(status, note=None, user=admin):
        body = {"status": status, "note": note}
        return await client.post(f"/incidents/{incident.id}/status", json=body, auth=user)

    return send_status


async def test_timeline_names_who_made_each_change_and_when(post_status, clock):
    clock.advance_time(minutes=10)
    await post_status("under_review")
    clock.advance_time(minutes=10)

    timeline = (await post_status("closed", "Lock replaced")).json()["timeline"]

    assert [(row["status"], row["actorName"], row["changedAt"]) for row in timeline] == [
        ("submitted", "Amara Okafor", "2027-01-08T22:00:00Z"),
        ("under_review", "Daniel Reyes", "2027-01-08T22:10:00Z"),
        ("closed", "Daniel Reyes", "2027-01-08T22:20:00Z"),
    ]


async def test_closing_stores_the_note(post_status):
    await post_status("under_review")

    body = (await post_status("closed", " Lock replaced\n")).json()

    assert (body["status"], body["closedNote"]) == ("closed", "Lock replaced")


@pytest.mark.parametrize("note", [None, "", " \n "])
async def test_closing_without_a_note_is_refused(post_status, note):
    await post_status("under_review")

    response = await post_status("closed", note)

    assert (response.status_code, response.json()["errorCode"]) == (422, "closing_note_required")


async def test_skipped_status_is_refused(post_status):
    response = await post_status("closed", "Lock replaced")

    assert response.status_code == 409
    assert response.json()["message"] == "status cannot change from submitted to closed"


async def test_reversed_status_is_refused(post_status):
    await post_status("under_review")

    response = await post_status("submitted")

    assert (response.status_code, response.json()["errorCode"]) == (409, "invalid_status_change")


async def test_closing_note_cannot_be_rewritten(post_status):
    await post_status("under_review")
    await post_status("closed", "Lock replaced")

    assert (await post_status("closed", "Nothing happened")).status_code == 409


async def test_retry_after_a_lost_reply_succeeds_without_a_new_row(post_status):
    await post_status("under_review")

    response = await post_status("under_review")

    assert len(response.json()["timeline"]) == 2


async def test_admins_changing_the_status_at_once_give_one_timeline_row(post_status, factory, site):
    admins = [await factory.create_user(Role.ADMIN, site) for _ in range(5)]

    responses = await asyncio.gather(*(post_status("under_review", user=user) for user in admins))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 4
    is_review = IncidentStatusChange.status == "under_review"
    assert len(await factory.fetch_records(IncidentStatusChange, is_review)) == 1


async def test_change_is_pushed_to_everyone_who_sees_the_incident(
    post_status, push_gateway, factory, site, admin, guard, secretary
):
    await factory.create_user(Role.GUARD, site)
    push_gateway.sends.clear()

    await post_status("under_review")

    recipient_ids = {user_id for user_ids, _ in push_gateway.sends for user_id in user_ids}
    assert recipient_ids == {admin.id, guard.id, secretary.id}
