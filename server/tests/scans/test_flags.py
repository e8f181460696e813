import pytest

from tests.scans.requests import build_scan_body

LAT, LNG = 51.5, 0.02
METERS_PER_DEGREE = 111_195


@pytest.fixture
async def fetch_flags(client, factory, guard, site, shift):
    checkpoint = await factory.create_checkpoint(site, lat=LAT, lng=LNG)

    async def send_scan(**fields):
        body = build_scan_body(shift, checkpoint, **{"lat": LAT, "lng": LNG} | fields)
        return (await client.post("/scans", json=body, auth=guard)).json()["flags"]

    return send_scan


async def test_mocked_position_is_flagged(fetch_flags):
    assert await fetch_flags(mocked=True) == ["mocked_position"]


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected_flags"),
    [
        (99, None, []),
        (101, None, ["distant_position"]),
        (139, 40, []),
        (141, 40, ["distant_position"]),
    ],
)
async def test_distance_over_100_m_plus_accuracy_is_flagged(
    fetch_flags, distance_m, accuracy_m, expected_flags
):
    flags = await fetch_flags(lat=LAT + distance_m / METERS_PER_DEGREE, accuracyM=accuracy_m)

    assert flags == expected_flags


async def test_scan_without_a_position_is_not_flagged(fetch_flags):
    assert await fetch_flags(lat=None, lng=None) == []


async def test_checkpoint_without_a_position_flags_no_distance(post_scan):
    assert (await post_scan(lat=10, lng=10)).json()["flags"] == []


async def test_future_time_is_flagged(fetch_flags, clock):
    assert await fetch_flags(scannedAt=clock.format_time(hours=3)) == ["future_time"]


async def test_scan_after_the_14_hour_end_is_flagged(fetch_flags, clock):
    clock.advance_time(hours=15)

    assert await fetch_flags(scannedAt=clock.format_time()) == ["after_shift_end"]
