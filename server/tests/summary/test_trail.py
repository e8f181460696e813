from datetime import UTC, datetime, timedelta
from itertools import pairwise

import numpy as np
import pytest

from night_patrol.core.geometry import compute_distance_meters
from night_patrol.summary.local_plane import METERS_PER_DEGREE
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.pings import ShiftPings
from night_patrol.summary.trail import (
    MAX_SPAN_STEP_COUNT,
    TOLERANCE_METERS,
    build_polylines,
)

START_TIME = datetime(2027, 1, 8, 22, tzinfo=UTC)
WINDOW = TimeWindow(START_TIME - timedelta(hours=4), START_TIME + timedelta(hours=10))


def build_point(north_meters, east_meters=0):
    """Near the equator, where a degree has the same length both ways."""
    return north_meters / METERS_PER_DEGREE, east_meters / METERS_PER_DEGREE


def build_ping(minutes, north_meters, accuracy_m=8):
    lat, lng = (None, None) if north_meters is None else build_point(north_meters)
    return START_TIME.timestamp() + minutes * 60, lat, lng, accuracy_m


def build_trail(pings):
    return build_polylines(ShiftPings(*np.array(pings, dtype=float).T), WINDOW)


def simplify_path(points):
    start = START_TIME.timestamp()
    [polyline] = build_trail([(start + index, *point, 8) for index, point in enumerate(points)])
    return polyline


def test_straight_path_keeps_only_its_ends():
    pings = [build_ping(index, index * 40) for index in range(10)]

    assert build_trail(pings) == [[build_point(0), build_point(360)]]


def test_corner_is_kept():
    points = [build_point(0), build_point(40), build_point(80), build_point(80, 40)]

    assert simplify_path(points) == [points[0], points[2], points[3]]


def test_out_and_back_path_keeps_its_turning_point():
    points = [build_point(north_meters) for north_meters in (0, 50, 100, 50, 20)]

    assert simplify_path(points) == [points[0], points[2], points[4]]


def test_closed_lap_keeps_its_corners():
    points = [build_point(*corner) for corner in ((0, 0), (90, 0), (90, 90), (0, 90), (0, 0))]

    assert simplify_path(points) == points


def test_dropped_points_of_a_long_curve_stay_within_the_tolerance():
    points = [build_point(index * 4, (index % 60 - 30) ** 2 / 10) for index in range(200)]

    polyline = simplify_path(points)

    samples = [
        (start[0] + (end[0] - start[0]) * step / 200, start[1] + (end[1] - start[1]) * step / 200)
        for start, end in pairwise(polyline)
        for step in range(201)
    ]
    deviations = [
        min(compute_distance_meters(point, sample) for sample in samples) for point in points[::5]
    ]
    assert len(polyline) < len(points) / 4
    assert max(deviations) <= TOLERANCE_METERS + 0.5


@pytest.mark.parametrize(
    "gap_ping",
    [
        pytest.param(build_ping(1.5, None), id="heartbeat"),
        pytest.param(build_ping(1.5, 60, accuracy_m=51), id="poor accuracy"),
        pytest.param(build_ping(1.5, 60, accuracy_m=None), id="unknown accuracy"),
        pytest.param(build_ping(1.5, 900), id="position jump"),
    ],
)
def test_trail_breaks_at_an_unreliable_ping(gap_ping):
    pings = [build_ping(0, 0), build_ping(1, 40), gap_ping, build_ping(2, 80), build_ping(3, 120)]

    assert build_trail(pings) == [
        [build_point(0), build_point(40)],
        [build_point(80), build_point(120)],
    ]


@pytest.mark.parametrize(("gap_minutes", "expected_count"), [(2.5, 1), (2.6, 2)])
def test_trail_breaks_after_150_seconds_without_a_ping(gap_minutes, expected_count):
    ping_minutes = (-1, 0, gap_minutes, gap_minutes + 1)
    pings = [build_ping(minutes, index * 40) for index, minutes in enumerate(ping_minutes)]

    assert len(build_trail(pings)) == expected_count


def test_single_ping_draws_nothing():
    assert build_trail([build_ping(0, 0)]) == []


def test_stationary_guard_draws_a_line_of_no_length():
    pings = [build_ping(minutes, 0) for minutes in range(5)]

    assert build_trail(pings) == [[build_point(0), build_point(0)]]


def test_isolated_pings_draw_nothing():
    assert build_trail([build_ping(0, 0), build_ping(10, 40)]) == []


def test_pings_outside_the_window_are_left_out():
    pings = [build_ping(598 + index, index * 40) for index in range(4)]

    assert build_trail(pings) == [[build_point(0), build_point(40)]]


def test_run_longer_than_a_span_stays_one_polyline():
    points = [build_point(index * 10) for index in range(MAX_SPAN_STEP_COUNT + 2)]

    assert simplify_path(points) == [points[0], points[-2], points[-1]]
