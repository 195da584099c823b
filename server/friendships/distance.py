from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_000


def compute_distance_m(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Returns the great-circle distance between two coordinates given in degrees."""
    haversine = (
        sin(radians(lat_b - lat_a) / 2) ** 2
        + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lng_b - lng_a) / 2) ** 2
    )
    # Rounding can push antipodal points past the domain of asin.
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))
