"""Building footprints along the streets."""

import math
from collections.abc import Iterator
from random import Random

import shapely
from shapely import Geometry, LineString, Point, Polygon, affinity

from okolo_dev.demo_map.streets import Street

OLD_TOWN = Point(0, 0).buffer(275)
STREET_CLEARANCE_M = 5.0


def create_footprint(center: Point, width_m: float, depth_m: float, angle_deg: float) -> Polygon:
    rectangle = shapely.box(-width_m / 2, -depth_m / 2, width_m / 2, depth_m / 2)
    return affinity.translate(affinity.rotate(rectangle, angle_deg), center.x, center.y)


def create_houses(
    streets: list[Street], residential_area: Geometry, reserved_area: Geometry, random: Random
) -> list[Polygon]:
    """Line the streets in `residential_area` with houses that overlap nothing."""
    roadway = shapely.union_all([street.line.buffer(STREET_CLEARANCE_M) for street in streets])
    free_area = shapely.difference(residential_area, shapely.union(roadway, reserved_area))
    shapely.prepare(free_area)
    houses: list[Polygon] = []
    for street in streets:
        if street.tags["highway"] in {"footway", "path", "track"}:
            continue
        for side in (1, -1):
            for house in propose_houses(street.line, side, random):
                if free_area.contains(house) and not shapely.intersects(houses, house).any():
                    houses.append(house)
    return houses


def propose_houses(line: LineString, side: int, random: Random) -> Iterator[Polygon]:
    """Yield terraced houses in the old town and detached ones elsewhere. `side` 1 is the left."""
    distance_m = 4.0
    while distance_m < line.length:
        if OLD_TOWN.contains(line.interpolate(distance_m)):
            width_m, depth_m = random.uniform(9, 15), random.uniform(14, 23)
            setback_m, gap_m = STREET_CLEARANCE_M + 1, 1.0
        else:
            width_m, depth_m = random.uniform(11, 19), random.uniform(9, 15)
            setback_m, gap_m = random.uniform(8, 14), random.uniform(5, 16)
        start, end = line.interpolate(distance_m), line.interpolate(distance_m + width_m)
        angle = math.atan2(end.y - start.y, end.x - start.x)
        offset_m = side * (setback_m + depth_m / 2)
        center = Point(
            (start.x + end.x) / 2 - math.sin(angle) * offset_m,
            (start.y + end.y) / 2 + math.cos(angle) * offset_m,
        )
        yield create_footprint(center, width_m, depth_m, math.degrees(angle))
        distance_m += width_m + gap_m
