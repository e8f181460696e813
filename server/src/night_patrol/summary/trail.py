"""Turns a shift's pings into polylines. A line joins two pings only if the path is known."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from night_patrol.core.geometry import Coordinates
from night_patrol.summary.local_plane import LocalPlane
from night_patrol.summary.nights import TimeWindow

# A phone pings every 60 s and after every 50 m, so a much longer step means that fixes are missing.
MAX_STEP_SECONDS = 150
MAX_STEP_METERS = 250
MAX_ACCURACY_METERS = 50

TOLERANCE_METERS = 8
# Douglas-Peucker is quadratic in the worst case, so it runs on spans of at most this many steps.
MAX_SPAN_STEP_COUNT = 32


@dataclass(frozen=True)
class ShiftPings:
    """One shift's pings, oldest first, as parallel columns: an object for each is much slower."""

    unix_times: Sequence[float]
    lats: Sequence[float | None]
    lngs: Sequence[float | None]
    accuracies_m: Sequence[float | None]


def build_polylines(pings: ShiftPings, window: TimeWindow) -> list[list[Coordinates]]:
    return [
        [points[index] for index in find_significant_indexes(positions)]
        for points, positions in split_at_gaps(pings, window)
        if len(points) > 1
    ]


def split_at_gaps(
    pings: ShiftPings, window: TimeWindow
) -> Iterator[tuple[list[Coordinates], list[complex]]]:
    """Yield each unbroken run in `window`, as coordinates and as positions on a LocalPlane.

    A run ends at a heartbeat, at poor or unknown accuracy, and at a step that is too long.
    """
    in_window = slice(
        bisect_left(pings.unix_times, window.start.timestamp()),
        bisect_left(pings.unix_times, window.end.timestamp()),
    )
    columns = (pings.unix_times, pings.lats, pings.lngs, pings.accuracies_m)
    plane = LocalPlane(next((lat for lat in pings.lats if lat is not None), 0))
    points: list[Coordinates] = []
    positions: list[complex] = []
    previous_time = None
    for unix_time, lat, lng, accuracy_m in zip(
        *(column[in_window] for column in columns), strict=True
    ):
        if lat is None or lng is None or accuracy_m is None or accuracy_m > MAX_ACCURACY_METERS:
            previous_time = None
            continue
        position = plane.project_coordinates(lat, lng)
        is_continuous = (
            previous_time is not None
            and unix_time - previous_time <= MAX_STEP_SECONDS
            and abs(position - positions[-1]) <= MAX_STEP_METERS
        )
        if points and not is_continuous:
            yield points, positions
            points, positions = [], []
        points.append((lat, lng))
        positions.append(position)
        previous_time = unix_time
    yield points, positions


def find_significant_indexes(positions: Sequence[complex]) -> list[int]:
    """Douglas-Peucker: a dropped position is within TOLERANCE_METERS of the kept line."""
    kept_indexes = [*range(0, len(positions) - 1, MAX_SPAN_STEP_COUNT), len(positions) - 1]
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
    return sorted(kept_indexes)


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
