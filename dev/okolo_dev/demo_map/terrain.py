"""Fields and the elevation model."""

import math
from collections.abc import Iterator
from random import Random

import shapely
from shapely import Geometry, MultiPoint, Polygon

from okolo_dev.demo.sources import Record
from okolo_dev.demo_map.curves import Position

VALLEY_ELEVATION_M = 410
FIELD_COUNT = 330
MIN_FIELD_AREA_M2 = 12_000


def create_fields(extent: Polygon, occupied_area: Geometry, random: Random) -> Iterator[Polygon]:
    """Divide what `occupied_area` leaves of `extent` into parcels with a margin between them."""
    west, south, east, north = extent.bounds
    seeds = [(random.uniform(west, east), random.uniform(south, north)) for _ in range(FIELD_COUNT)]
    open_land = extent.difference(occupied_area)
    for cell in shapely.voronoi_polygons(MultiPoint(seeds)).geoms:
        for parcel in shapely.get_parts(cell.intersection(open_land).buffer(-6)):
            if parcel.area > MIN_FIELD_AREA_M2 and not parcel.interiors:
                yield parcel.simplify(2)


def compute_elevation(position: Position, peaks: list[Record]) -> float:
    """Return the elevation in metres, with each peak modelled as a Gaussian hill."""
    heights_m = [
        (peak["elevation_m"] - VALLEY_ELEVATION_M)
        * math.exp(-0.5 * (math.dist(position, peak["position"]) / peak["radius_m"]) ** 2)
        for peak in peaks
    ]
    return round(VALLEY_ELEVATION_M + math.hypot(*heights_m), 1)
