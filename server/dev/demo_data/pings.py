"""A trail for each demo shift."""

import random
from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import pairwise
from typing import Any

from sqlalchemy import insert

from dev.demo_data.nights import DemoShift
from night_patrol.core.context import Transaction
from night_patrol.pings.models import LocationPing

PING_INTERVAL = timedelta(minutes=1)
# A guard waits at the last checkpoint, then walks to the next in at most this time.
MAX_WALK_DURATION = timedelta(minutes=5)
BATTERY_LIFETIME = timedelta(hours=16)
GPS_NOISE_DEGREES = 0.00001


async def seed_pings(transaction: Transaction, demo_shifts: list[DemoShift]) -> None:
    generator = random.Random(2)
    rows = [
        row
        for demo_shift in demo_shifts
        for row in generate_pings(demo_shift, transaction.now, generator)
    ]
    await transaction.session.execute(insert(LocationPing), rows)


def generate_pings(
    demo_shift: DemoShift, now: datetime, generator: random.Random
) -> Iterator[dict[str, Any]]:
    shift = demo_shift.shift
    waypoints = [(scan.scanned_at, scan.lat or 0, scan.lng or 0) for scan in demo_shift.scans]
    at = shift.started_at
    while at <= (shift.ended_at or now):
        lat, lng = interpolate_position(waypoints, at)
        yield {
            "guard_id": shift.guard_id,
            "shift_id": shift.id,
            "at": at,
            "received_at": at,
            "lat": generator.gauss(lat, GPS_NOISE_DEGREES),
            "lng": generator.gauss(lng, GPS_NOISE_DEGREES),
            "accuracy_m": generator.randint(5, 15),
            "battery": round(1 - (at - shift.started_at) / BATTERY_LIFETIME, 2),
        }
        at += PING_INTERVAL


def interpolate_position(
    waypoints: list[tuple[datetime, float, float]], at: datetime
) -> tuple[float, float]:
    for (left_at, from_lat, from_lng), (arrived_at, to_lat, to_lng) in pairwise(waypoints):
        if at < arrived_at:
            walk_duration = min(arrived_at - left_at, MAX_WALK_DURATION)
            fraction = max(0, 1 - (arrived_at - at) / walk_duration)
            lat = from_lat + (to_lat - from_lat) * fraction
            lng = from_lng + (to_lng - from_lng) * fraction
            return lat, lng
    return waypoints[-1][1:]
