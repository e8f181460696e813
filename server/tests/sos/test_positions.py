import pytest

from tests.shifts.requests import post_shift_end


@pytest.fixture
def post_position(client, clock, guard):
    async def send_position(alert, lat, **offset):
        body = {"at": clock.format_time(**offset), "lat": lat, "lng": 0.02}
        return (await client.post(f"/sos/{alert['id']}/positions", json=body, auth=guard)).json()

    return send_position


async def test_newest_position_wins(raise_sos, post_position, clock):
    alert = await raise_sos()
    clock.advance_time(minutes=1)
    await post_position(alert, 51.6)

    assert (await post_position(alert, 51.7, seconds=-30))["lat"] == 51.6


async def test_future_position_does_not_hide_later_ones(raise_sos, post_position, clock):
    alert = await raise_sos(positionAt=clock.format_time(hours=3))
    clock.advance_time(seconds=10)

    assert (await post_position(alert, 51.6))["lat"] == 51.6


async def test_resolved_alert_ignores_a_position(raise_sos, post_position, client, guard):
    alert = await raise_sos()
    await client.post(f"/sos/{alert['id']}/resolve", auth=guard)

    assert (await post_position(alert, 51.6))["lat"] == 51.5


@pytest.mark.parametrize(("lat", "expected_name"), [(51.5009, "Loading dock"), (51.51, None)])
async def test_nearest_checkpoint_is_named_when_close(raise_sos, factory, site, lat, expected_name):
    await factory.create_checkpoint(site, name="Main gate", lat=51.5, lng=0.02)
    await factory.create_checkpoint(site, name="Loading dock", lat=51.501, lng=0.02)

    assert (await raise_sos(lat=lat))["nearestCheckpointName"] == expected_name


async def test_secretary_sees_a_position_taken_on_shift(raise_sos, fetch_alert, secretary, shift):
    alert = await raise_sos(shiftId=str(shift.id))

    assert (await fetch_alert(alert, secretary))["lat"] == 51.5


async def test_secretary_sees_no_position_of_an_off_shift_sos(
    raise_sos, fetch_alert, factory, secretary, site
):
    await factory.create_checkpoint(site, lat=51.5, lng=0.02)

    alert = await fetch_alert(await raise_sos(), secretary)

    assert (alert["lat"], alert["lng"], alert["nearestCheckpointName"]) == (None, None, None)


async def test_secretary_sees_no_position_taken_after_the_shift(
    raise_sos, post_position, fetch_alert, client, clock, guard, secretary, shift
):
    alert = await raise_sos(shiftId=str(shift.id))
    await post_shift_end(client, guard, shift, clock.format_time())
    clock.advance_time(minutes=5)

    await post_position(alert, 51.6)

    assert (await fetch_alert(alert, secretary))["lat"] is None
