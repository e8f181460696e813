"""Turns a shift's pings into polylines. A line joins two pings only if the path is known."""

import math
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from night_patrol.core.geometry import EARTH_RADIUS_METERS, Coordinates, compute_distance_meters

# A phone pings every 60 s and after every 50 m, so a much longer step means that fixes are missing.
MAX_STEP_DURATION = timedelta(seconds=150)
MAX_STEP_METERS = 250
MAX_ACCURACY_METERS = 50

TOLERANCE_METERS = 8
# Douglas-Peucker is quadratic in the worst case, so it runs on spans of at most this many steps.
MAX_SPAN_STEP_COUNT = 32
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)


class TrailPing(NamedTuple):
    at: datetime
    lat: float | None
    lng: float | None
    accuracy_m: float | None


def build_polylines(pings: Iterable[TrailPing]) -> list[list[Coordinates]]:
    """`pings` are one shift's, oldest first."""
    return [simplify_polyline(points) for points in split_at_gaps(pings) if len(points) > 1]


def split_at_gaps(pings: Iterable[TrailPing]) -> Iterator[list[Coordinates]]:
    """Break at a heartbeat, at poor or unknown accuracy, and at a step that is too long."""
    points: list[Coordinates] = []
    previous_time = None
    for at, lat, lng, accuracy_m in pings:
        if lat is None or lng is None or accuracy_m is None or accuracy_m > MAX_ACCURACY_METERS:
            previous_time = None
            continue
        is_continuous = (
            previous_time is not None
            and at - previous_time <= MAX_STEP_DURATION
            and compute_distance_meters(points[-1], (lat, lng)) <= MAX_STEP_METERS
        )
        if points and not is_continuous:
            yield points
            points = []
        points.append((lat, lng))
        previous_time = at
    yield points


def simplify_polyline(points: Sequence[Coordinates]) -> list[Coordinates]:
    """Douglas-Peucker: every dropped point is within TOLERANCE_METERS of the result."""
    lng_scale = METERS_PER_DEGREE * math.cos(math.radians(points[0][0]))
    # Meters on a local plane, with east as the real part and north as the imaginary part.
    positions = [complex(lng * lng_scale, lat * METERS_PER_DEGREE) for lat, lng in points]

    kept_indexes = [*range(0, len(points) - 1, MAX_SPAN_STEP_COUNT), len(points) - 1]
    spans = list(pairwise(kept_indexes))
    while spans:
        first_index, last_index = spans.pop()
        if last_index - first_index < 2:
            continue
        distances = compute_segment_distances(
            positions[first_index + 1 : last_index], positions[first_index], positions[last_index]
        )
        max_distance = max(distances)
        if max_distance > TOLERANCE_METERS:
            farthest_index = first_index + 1 + distances.index(max_distance)
            kept_indexes.append(farthest_index)
            spans += [(first_index, farthest_index), (farthest_index, last_index)]
    return [points[index] for index in sorted(kept_indexes)]


def compute_segment_distances(
    positions: Sequence[complex], start: complex, end: complex
) -> list[float]:
    """Measured to the segment, not to its infinite line, so an out-and-back path is kept."""
    length = abs(end - start)
    # Multiplying by `rotation` lays the segment on the real axis, from 0 to `length`.
    rotation = length / (end - start) if length else 1
    distances = []
    for position in positions:
        offset = (position - start) * rotation
        if offset.real < 0:
            distances.append(abs(offset))
        elif offset.real > length:
            distances.append(abs(offset - length))
        else:
            distances.append(abs(offset.imag))
    return distances
