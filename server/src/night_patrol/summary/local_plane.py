import math

import numpy as np
from numpy.typing import NDArray

from night_patrol.core.geometry import EARTH_RADIUS_METERS

METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)


class LocalPlane:
    """A flat approximation of the ground near one latitude, for thousands of short distances.

    A position is a complex number of meters east (real) and north (imaginary), so that
    `abs(a - b)` is a distance.
    """

    def __init__(self, reference_lat: float) -> None:
        self.meters_per_lng_degree = METERS_PER_DEGREE * math.cos(math.radians(reference_lat))

    def project_coordinates(self, lat: float, lng: float) -> complex:
        return complex(lng * self.meters_per_lng_degree, lat * METERS_PER_DEGREE)

    def project_arrays(
        self, lats: NDArray[np.float64], lngs: NDArray[np.float64]
    ) -> NDArray[np.complex128]:
        return lngs * self.meters_per_lng_degree + lats * METERS_PER_DEGREE * 1j
