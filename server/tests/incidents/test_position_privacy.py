import pytest

from tests.shifts.requests import post_shift_end


@pytest.mark.parametrize(("position_hours", "expected_lat"), [(1, 51.5), (3, None)])
async def test_secretary_sees_only_a_position_read_during_the_shift(
    insert_report, client, guard, secretary, shift, clock, position_hours, expected_lat
):
    await post_shift_end(client, guard, shift, clock.format_time(hours=2))
    position_at = clock.format_time(hours=position_hours)
    incident = await insert_report(shiftId=str(shift.id), positionAt=position_at)

    response = await client.get(f"/incidents/{incident.id}", auth=secretary)

    assert response.json()["lat"] == expected_lat


async def test_secretary_sees_the_position_of_a_report_made_on_shift(
    client, secretary, shift, insert_report
):
    incident = await insert_report(shiftId=str(shift.id))

    assert (await client.get(f"/incidents/{incident.id}", auth=secretary)).json()["lat"] == 51.5


async def test_secretary_sees_no_position_of_a_report_made_after_its_shift(
    client, secretary, shift, insert_report, clock
):
    clock.advance_time(hours=15)
    incident = await insert_report(shiftId=str(shift.id), occurredAt=clock.format_time())

    body = (await client.get(f"/incidents/{incident.id}", auth=secretary)).json()

    assert (body["lat"], body["lng"]) == (None, None)
