import math

EARTH_RADIUS_METERS = 6_371_000

Coordinates = tuple[float, float]


def compute_distance_meters(start: Coordinates, end: Coordinates) -> float:
    """The great-circle distance between two (lat, lng) pairs in degrees."""
    start_lat, start_lng, end_lat, end_lng = map(math.radians, (*start, *end))
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin((end_lng - start_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine)))
