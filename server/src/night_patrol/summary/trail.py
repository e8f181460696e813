"""Turns a shift's pings into polylines. A line joins two pings only if the path is known."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray

from night_patrol.core.geometry import Coordinates
from night_patrol.summary.local_plane import LocalPlane
from night_patrol.summary.nights import TimeWindow
from night_patrol.summary.pings import ShiftPings

# A phone pings every 60 s and after every 50 m, so a much longer step means that fixes are missing.
MAX_STEP_SECONDS = 150
MAX_STEP_METERS = 250
MAX_ACCURACY_METERS = 50

TOLERANCE_METERS = 8
# Douglas-Peucker is quadratic in the worst case, so it runs on spans of at most this many steps.
MAX_SPAN_STEP_COUNT = 256


def build_polylines(pings: ShiftPings, window: TimeWindow) -> list[list[Coordinates]]:
    is_usable = (
        (pings.unix_times >= window.start.timestamp())
        & (pings.unix_times < window.end.timestamp())
        & (pings.accuracies_m <= MAX_ACCURACY_METERS)
        & ~np.isnan(pings.lats + pings.lngs)
    )
    if not is_usable.any():
        return []
    positions = LocalPlane(pings.lats[is_usable][0]).project_arrays(pings.lats, pings.lngs)
    is_step_known = (
        is_usable[:-1]
        & is_usable[1:]
        & (np.diff(pings.unix_times) <= MAX_STEP_SECONDS)
        & (np.abs(np.diff(positions)) <= MAX_STEP_METERS)
    )
    runs = find_unbroken_runs(is_step_known)
    if not runs:
        return []
    significant_indexes = find_significant_indexes(positions, runs)
    lats, lngs = pings.lats.tolist(), pings.lngs.tolist()
    return [
        [(lats[index], lngs[index]) for index in run if index in significant_indexes]
        for run in runs
    ]


def find_unbroken_runs(is_step_known: NDArray[np.bool_]) -> list[range]:
    """The indexes of the pings in each run. Step N leads from ping N to ping N + 1."""
    transitions = np.flatnonzero(np.diff(is_step_known, prepend=False, append=False))
    return [range(first, last + 1) for first, last in transitions.reshape(-1, 2).tolist()]


def find_significant_indexes(positions: NDArray[np.complex128], runs: Sequence[range]) -> set[int]:
    """Douglas-Peucker: a dropped position is within TOLERANCE_METERS of the kept line."""
    spans = [
        run[offset : offset + MAX_SPAN_STEP_COUNT + 1]
        for run in runs
        for offset in range(0, len(run) - 1, MAX_SPAN_STEP_COUNT)
    ]
    indexes = np.concatenate([np.arange(span.start, span.stop) for span in spans])
    span_numbers = np.repeat(np.arange(len(spans)), [len(span) for span in spans])
    # Simplification ignores and keeps the z coordinate, so z carries each vertex's index.
    vertices = np.column_stack([positions.real[indexes], positions.imag[indexes], indexes])
    lines = shapely.linestrings(vertices, indices=span_numbers)
    simplified_lines = shapely.simplify(lines, TOLERANCE_METERS, preserve_topology=False)
    kept_vertices = shapely.get_coordinates(simplified_lines, include_z=True)
    return set(kept_vertices[:, 2].astype(int).tolist())
