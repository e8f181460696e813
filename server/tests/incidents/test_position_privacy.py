import pytest

from tests.incidents.requests import build_incident_body


@pytest.mark.parametrize(("position_hours", "expected_lat"), [(1, 51.5), (3, None)])
async def test_secretary_sees_only_a_position_read_during_the_shift(
    client, guard, secretary, site, shift, clock, position_hours, expected_lat
):
    end = {"endedAt": clock.format_time(hours=2)}
    await client.post(f"/shifts/{shift.id}/end", json=end, auth=guard)
    position_at = clock.format_time(hours=position_hours)
    body = build_incident_body(site, shiftId=str(shift.id), positionAt=position_at)
    await client.post("/incidents", json=body, auth=guard)

    response = await client.get(f"/incidents/{body['id']}", auth=secretary)

    assert response.json()["lat"] == expected_lat
