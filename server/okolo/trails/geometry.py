"""Distances and projections for [lat, lon] polylines."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise

Position = tuple[float, float]
"""Latitude and longitude in degrees."""

PlanarPoint = tuple[float, float]
"""Metres east and north of a projection's origin."""

EARTH_RADIUS_M = 6_371_000
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
# Six decimals resolve 11 cm; more would only enlarge the content package.
COORDINATE_DECIMALS = 6


def compute_distance_m(start: Position, end: Position) -> float:
    """Return the haversine distance."""
    start_lat, end_lat = math.radians(start[0]), math.radians(end[0])
    lon_delta = math.radians(end[1] - start[1])
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lon_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))


def compute_offsets_m(geometry: Sequence[Position]) -> list[float]:
    """Return the distance along `geometry` from its start to each of its positions."""
    return list(accumulate((compute_distance_m(*pair) for pair in pairwise(geometry)), initial=0.0))


def compute_length_m(geometry: Sequence[Position]) -> float:
    return compute_offsets_m(geometry)[-1]


def round_position(position: Sequence[float]) -> Position:
    return round(position[0], COORDINATE_DECIMALS), round(position[1], COORDINATE_DECIMALS)


def interpolate_position(start: Position, end: Position, fraction: float) -> Position:
    return start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction


@dataclass(frozen=True)
class LocalProjection:
    """An equirectangular projection, accurate over the extent of a town's surroundings."""

    origin: Position

    def project_position(self, position: Position) -> PlanarPoint:
        lon_scale = METRES_PER_DEGREE * math.cos(math.radians(self.origin[0]))
        return (
            (position[1] - self.origin[1]) * lon_scale,
            (position[0] - self.origin[0]) * METRES_PER_DEGREE,
        )

    def project_geometry(self, geometry: Sequence[Position]) -> list[PlanarPoint]:
        return [self.project_position(position) for position in geometry]
